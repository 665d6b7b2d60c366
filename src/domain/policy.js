import { ValidationError } from "./ValidationError";
import { isIntegerBetween, parseNumber } from "./fieldValues";

const POLICY_TYPES = ["per_week", "per_month", "percent"];
const ROUNDING_MODES = ["up", "down", "nearest"];
const MAX_MIN_MINUTES = 1440;
const MAX_WEEK_COUNT = 52;

export const DEFAULT_POLICY = {
  type: "per_week",
  value: 3,
  workdays: [1, 2, 3, 4, 5],
  rounding: "up",
  minMinutes: 60,
  prorateForLeave: true,
  evaluationPeriod: { type: "month" },
  requiredWeekdays: [],
};

export function getMaxPolicyValue(type, workdayCount) {
  return { per_week: workdayCount, per_month: 31, percent: 100 }[type];
}

const sortWeekdays = (weekdays) => [...new Set(weekdays)].sort();

function validateWorkdays(workdays) {
  if (workdays.length === 0 || !workdays.every((weekday) => isIntegerBetween(weekday, 0, 6))) {
    throw new ValidationError("workdays", "Choose at least one workday.");
  }
  return sortWeekdays(workdays);
}

function validateValue(input, type, workdayCount) {
  const value = parseNumber(input);
  if (!(value > 0)) throw new ValidationError("value", "Enter a number above 0, such as 2.5.");
  if (value > getMaxPolicyValue(type, workdayCount)) {
    const messages = {
      per_week: `That’s more days than the ${workdayCount} in your workweek.`,
      per_month: "A month has at most 31 days.",
      percent: "The percentage can be at most 100.",
    };
    throw new ValidationError("value", messages[type]);
  }
  if (Math.round(value * 100) / 100 !== value) {
    throw new ValidationError("value", "Use at most two decimal places.");
  }
  return value;
}

function validateMinMinutes(input) {
  const minMinutes = parseNumber(input);
  if (!isIntegerBetween(minMinutes, 1, MAX_MIN_MINUTES)) {
    throw new ValidationError("minMinutes", `Enter whole minutes from 1 to ${MAX_MIN_MINUTES}.`);
  }
  return minMinutes;
}

function validateRollingPeriod(period, policyType) {
  if (policyType === "per_month") {
    throw new ValidationError(
      "evaluationPeriod",
      "Rolling weeks need a policy in days a week or a percentage.",
    );
  }
  const weekCount = parseNumber(period.weekCount);
  if (!isIntegerBetween(weekCount, 1, MAX_WEEK_COUNT)) {
    throw new ValidationError("weekCount", `Enter whole weeks from 1 to ${MAX_WEEK_COUNT}.`);
  }
  const bestWeekCount = parseNumber(period.bestWeekCount);
  if (!isIntegerBetween(bestWeekCount, 1, weekCount)) {
    throw new ValidationError(
      "bestWeekCount",
      `Enter 1 to ${weekCount}: no more weeks can count than are checked.`,
    );
  }
  return { type: "rolling", weekCount, bestWeekCount };
}

function validateEvaluationPeriod(period, policyType) {
  if (period.type === "month") return { type: "month" };
  if (period.type === "rolling") return validateRollingPeriod(period, policyType);
  if (period.type !== "quarter") {
    throw new ValidationError("evaluationPeriod", "Choose how your employer checks.");
  }
  if (!isIntegerBetween(period.startMonth, 1, 12)) {
    throw new ValidationError("startMonth", "Choose the month in which the year starts.");
  }
  return { type: "quarter", startMonth: period.startMonth };
}

function validateRequiredWeekdays(requiredWeekdays, workdays) {
  if (!requiredWeekdays.every((weekday) => workdays.includes(weekday))) {
    throw new ValidationError("requiredWeekdays", "A required day must be part of your workweek.");
  }
  return sortWeekdays(requiredWeekdays);
}

/** Returns the policy with defaults filled in and typed numbers parsed. */
export function validatePolicy(input) {
  const policy = { ...DEFAULT_POLICY, ...input };
  const { type, rounding, prorateForLeave } = policy;
  if (!POLICY_TYPES.includes(type)) throw new ValidationError("type", "Choose a policy type.");
  if (!ROUNDING_MODES.includes(rounding)) {
    throw new ValidationError("rounding", "Choose how the target is rounded.");
  }
  const workdays = validateWorkdays(policy.workdays);
  return {
    type,
    value: validateValue(policy.value, type, workdays.length),
    workdays,
    rounding,
    minMinutes: validateMinMinutes(policy.minMinutes),
    prorateForLeave,
    evaluationPeriod: validateEvaluationPeriod(policy.evaluationPeriod, type),
    requiredWeekdays: validateRequiredWeekdays(policy.requiredWeekdays, workdays),
  };
}
