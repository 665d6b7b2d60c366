import { getMonthStart } from "../domain/dates";
import { validateOffice } from "../domain/offices";
import { validatePolicy } from "../domain/policy";
import { refreshDeviceStatus } from "./deviceStatus";
import { insertOffice } from "./offices";
import { commitChange } from "./transactions";

/** `office` is absent when the user skipped that step. A repeated call changes nothing. */
export function completeOnboarding(context, input) {
  const policy = validatePolicy(input.policy);
  const office = input.office && validateOffice(input.office);
  const { policies, settings } = context.repositories;
  commitChange(context, () => {
    if (settings.get().onboarded) return;
    policies.save({ ...policy, effectiveFrom: getMonthStart(context.getCurrentMonth()) });
    if (office) insertOffice(context, office);
    settings.update({ onboarded: true, trackingStartDate: context.getToday() });
  });
  refreshDeviceStatus(context);
}
