import { getMonth, getMonthStart } from "../domain/dates";
import { summarizeMonths } from "../domain/monthSummary";
import { validatePolicy } from "../domain/policy";
import { findFirstTrackedDate, loadMonthRecords } from "./records";
import { commitChange } from "./transactions";

export function getCurrentPolicy(context) {
  return context.repositories.policies.findForMonth(context.getCurrentMonth());
}

/** Returns this month's summary as it would be under `input`, without saving it. */
export function previewPolicy(context, input) {
  const month = context.getCurrentMonth();
  const policiesByMonth = new Map([[month, validatePolicy(input)]]);
  const records = { ...loadMonthRecords(context, month), policiesByMonth };
  return summarizeMonths(records, context.getNow())[0];
}

export function savePolicy(context, input) {
  const policy = validatePolicy(input);
  const { policies } = context.repositories;
  commitChange(context, () => {
    const month = context.getCurrentMonth();
    // Ended months before the first policy borrow it. Moving it back to the first of them keeps
    // it from being replaced.
    const firstMonth = getMonth(findFirstTrackedDate(context));
    const firstPolicy = policies.findForMonth(firstMonth);
    if (firstMonth < month && getMonth(firstPolicy.effectiveFrom) >= month) {
      policies.setEffectiveFrom(firstPolicy.id, getMonthStart(firstMonth));
    }
    policies.save({ ...policy, effectiveFrom: getMonthStart(month) });
  });
}
