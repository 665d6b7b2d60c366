import { sumBy } from "./collections";
import { addMonths, getMonthNumber } from "./dates";
import { addFractions } from "./fractions";
import { roundTarget } from "./target";

/** Returns the three months of the quarter holding `month`, in a year that begins in `startMonth`. */
export function listQuarterMonths(month, startMonth) {
  const indexInQuarter = (getMonthNumber(month) - startMonth + 12) % 3;
  return [0, 1, 2].map((index) => addMonths(month, index - indexInQuarter));
}

/** Sums the unrounded targets of three month summaries or snapshots and rounds once. */
export function evaluateQuarter(months, rounding) {
  const rawTarget = months.map((month) => month.rawTarget).reduce(addFractions);
  const available = sumBy(months, (month) => month.available);
  const target = roundTarget(rawTarget, rounding, available);
  const attended = sumBy(months, (month) => month.attended);
  return {
    firstMonth: months[0].month,
    lastMonth: months.at(-1).month,
    target,
    attended,
    met: attended >= target,
  };
}
