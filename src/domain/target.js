import { createFraction, roundFraction } from "./fractions";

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

export function roundTarget(rawTarget, rounding, available) {
  return Math.min(roundFraction(rawTarget, rounding), available);
}
