import { createFraction, roundFraction } from "./fractions";

export const RATE_SCALE = 10_000;

/**
 * Returns the unrounded target as a fraction. `available` counts the working days; `scheduled`
 * counts them with no holiday or PTO subtracted.
 */
export function calculateRawTarget(policy, { available, scheduled }) {
  const hundredths = Math.round(policy.value * 100);
  if (policy.type === "percent") return createFraction(hundredths * available, 100 * 100);
  if (policy.type === "per_week") {
    return createFraction(hundredths * available, 100 * policy.workdays.length);
  }
  if (policy.prorateForLeave) return createFraction(hundredths * available, 100 * scheduled);
  return createFraction(hundredths, 100);
}

/** Returns the days a week that `policy` asks for, in units of 1/RATE_SCALE; null for days a month. */
export function getWeeklyRate({ type, value, workdays }) {
  if (type === "per_month") return null;
  return Math.round(value * 100) * (type === "percent" ? workdays.length : 100);
}

export function roundTarget(rawTarget, rounding, available) {
  return Math.min(roundFraction(rawTarget, rounding), available);
}
