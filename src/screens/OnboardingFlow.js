import { useState } from "react";

import { createOfficeFormValues } from "../components/offices/officeFormValues";
import OfficeStep from "../components/onboarding/OfficeStep";
import PermissionStep from "../components/onboarding/PermissionStep";
import PolicyStep from "../components/onboarding/PolicyStep";
import { createPolicyFormValues, toPolicyInput } from "../components/policy/policyFormValues";
import { validateOffice } from "../domain/offices";
import { DEFAULT_POLICY, validatePolicy } from "../domain/policy";
import { useServices } from "../store/useAppStore";
import useBackButton from "../store/useBackButton";
import useForm from "../store/useForm";

/** Nothing is stored until the last step, which commits the policy and office together. */
export default function OnboardingFlow() {
  const services = useServices();
  const policyForm = useForm(() => createPolicyFormValues(DEFAULT_POLICY));
  const officeForm = useForm(() => createOfficeFormValues(null));
  const [stepNumber, setStepNumber] = useState(1);
  const [hasOffice, setHasOffice] = useState(false);
  const policy = toPolicyInput(policyForm.values);
  const goBack = () => setStepNumber(stepNumber - 1);
  useBackButton(stepNumber > 1 ? goBack : null);

  function leaveOfficeStep(isOfficeEntered) {
    setHasOffice(isOfficeEntered);
    setStepNumber(3);
  }

  if (stepNumber === 1) {
    return (
      <PolicyStep
        form={policyForm}
        onContinue={() => policyForm.submit(() => validatePolicy(policy)) && setStepNumber(2)}
      />
    );
  }
  if (stepNumber === 2) {
    return (
      <OfficeStep
        form={officeForm}
        onContinue={() => officeForm.submit(validateOffice) && leaveOfficeStep(true)}
        onSkip={() => leaveOfficeStep(false)}
        onBack={goBack}
      />
    );
  }
  return (
    <PermissionStep
      onFinish={() =>
        services.completeOnboarding({ policy, office: hasOffice ? officeForm.values : null })
      }
      onBack={goBack}
    />
  );
}
