// Targets are fractions of integers: in floating point, 22 * (15 / 22) is below 15.

export function createFraction(numerator, denominator) {
  return denominator === 0 ? { numerator: 0, denominator: 1 } : { numerator, denominator };
}

export function addFractions(left, right) {
  return createFraction(
    left.numerator * right.denominator + right.numerator * left.denominator,
    left.denominator * right.denominator,
  );
}

export function toDecimal({ numerator, denominator }) {
  return numerator / denominator;
}

/** Rounds a non-negative fraction "up", "down" or to the "nearest" integer, halves up. */
export function roundFraction({ numerator, denominator }, rounding) {
  const remainder = numerator % denominator;
  const quotient = (numerator - remainder) / denominator;
  if (rounding === "down") return quotient;
  if (rounding === "up") return remainder > 0 ? quotient + 1 : quotient;
  return remainder * 2 >= denominator ? quotient + 1 : quotient;
}
