import { useState } from "react";

import useAction from "../../store/useAction";
import { useServices } from "../../store/useAppStore";
import { formatMonthName } from "../../utils/formatDate";
import { formatCount } from "../../utils/formatText";
import RestoreSheet from "../backup/RestoreSheet";
import { PICK_BACKUP_FAILURE } from "../backup/restoreMessages";
import PolicyFields from "../policy/PolicyFields";
import { previewFormPolicy } from "../policy/policyFormValues";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import OnboardingStep from "./OnboardingStep";

export default function PolicyStep({ form, onContinue }) {
  const services = useServices();
  const { runAction, isBusy } = useAction();
  const [backup, setBackup] = useState(null);
  const preview = previewFormPolicy(services, form.values);
  const pickBackup = () =>
    runAction(async () => setBackup(await services.pickBackup()), PICK_BACKUP_FAILURE);

  return (
    <OnboardingStep
      stepNumber={1}
      title="What’s your policy?"
      introduction="Tell us once and we’ll work out each month’s target."
      errors={form.errors}
      actions={
        <>
          <Button label="Continue" onPress={onContinue} />
          <Button
            variant="plain"
            label="Restore from a backup"
            isBusy={isBusy}
            onPress={pickBackup}
          />
        </>
      }
    >
      <PolicyFields form={form} />
      {preview && (
        <Banner
          tone="success"
          icon="calculator"
          title={`That’s ${formatCount(preview.target, "office day")} in ${formatMonthName(preview.month)}`}
          message={`${formatCount(preview.available, "working day")}, before holidays and PTO.`}
        />
      )}
      {backup && <RestoreSheet backup={backup} onClose={() => setBackup(null)} />}
    </OnboardingStep>
  );
}
