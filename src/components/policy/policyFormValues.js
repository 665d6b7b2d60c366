import { ValidationError } from "../../domain/ValidationError";

const DEFAULT_PERIOD_FIELDS = { startMonth: 1, weekCount: 12, bestWeekCount: 8 };

/** Typed numbers stay text in the form; validatePolicy parses them. */
export function createPolicyFormValues({ id, effectiveFrom, evaluationPeriod, ...policy }) {
  const period = { ...DEFAULT_PERIOD_FIELDS, ...evaluationPeriod };
  return {
    ...policy,
    value: String(policy.value),
    minMinutes: String(policy.minMinutes),
    periodType: period.type,
    startMonth: period.startMonth,
    weekCount: String(period.weekCount),
    bestWeekCount: String(period.bestWeekCount),
  };
}

export function toPolicyInput({ periodType, startMonth, weekCount, bestWeekCount, ...policy }) {
  return {
    ...policy,
    evaluationPeriod: { type: periodType, startMonth, weekCount, bestWeekCount },
  };
}

/** Returns this month's summary under the form's policy, or null while the policy is invalid. */
export function previewFormPolicy(services, values) {
  try {
    return services.previewPolicy(toPolicyInput(values));
  } catch (error) {
    if (error instanceof ValidationError) return null;
    throw error;
  }
}
