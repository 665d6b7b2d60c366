import OfficeFields from "../offices/OfficeFields";
import Button from "../ui/Button";
import OnboardingStep from "./OnboardingStep";
import SecondaryActions from "./SecondaryActions";

export default function OfficeStep({ form, onContinue, onSkip, onBack }) {
  return (
    <OnboardingStep
      stepNumber={2}
      title="Where’s your office?"
      introduction="Tap the building, or drag the pin."
      errors={form.errors}
      actions={
        <>
          <Button label="Continue" onPress={onContinue} />
          <SecondaryActions skipLabel="Skip for now" onBack={onBack} onSkip={onSkip} />
        </>
      }
    >
      <OfficeFields form={form} />
    </OnboardingStep>
  );
}
