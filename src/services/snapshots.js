// MonthSnapshot holds one row for each ended month from the first tracked or corrected one.

import { sumBy } from "../domain/collections";
import { addMonths, getMonth } from "../domain/dates";
import { getLocalDate } from "../domain/moments";
import { summarizeMonths } from "../domain/monthSummary";
import { findFirstTrackedDate, loadMonthRecords } from "./records";

function storeSnapshots(context, firstMonth, lastMonth) {
  if (firstMonth > lastMonth) return;
  const records = loadMonthRecords(context, firstMonth, lastMonth);
  // The length of a flagged visit is unknown, so its date stays out of the average.
  const flaggedDates = new Set(
    records.visits
      .filter((visit) => visit.needsReview)
      .map((visit) => getLocalDate(visit.startMoment)),
  );
  for (const summary of summarizeMonths(records, context.getNow())) {
    const { month, policy, available, target, attended, met, rawTarget, days } = summary;
    const timedDays = days.filter(
      (day) => day.isAttended && day.minutes > 0 && !flaggedDates.has(day.date),
    );
    context.repositories.snapshots.save({
      month,
      policyId: policy.id,
      available,
      target,
      attended,
      met,
      rawTarget,
      timedDayCount: timedDays.length,
      timedMinutes: sumBy(timedDays, (day) => day.minutes),
    });
  }
}

/** Recalculates the stored snapshots of the months that hold `dates`. */
export function recalculateSnapshots(context, dates) {
  const { firstMonth, lastMonth } = context.repositories.snapshots.getRange();
  if (firstMonth === null) return;
  for (const month of new Set(dates.map(getMonth))) {
    if (month >= firstMonth && month <= lastMonth) storeSnapshots(context, month, month);
  }
}

/** Adds the snapshots that are missing at either end, and removes those outside the range. */
export function completeSnapshots(context) {
  const { snapshots } = context.repositories;
  const firstTrackedDate = findFirstTrackedDate(context);
  if (firstTrackedDate === null) return;
  const firstMonth = getMonth(firstTrackedDate);
  const lastMonth = addMonths(context.getCurrentMonth(), -1);

  let stored = snapshots.getRange();
  if (
    stored.firstMonth !== null &&
    (stored.firstMonth < firstMonth || stored.lastMonth > lastMonth)
  ) {
    snapshots.removeOutside(firstMonth, lastMonth);
    stored = snapshots.getRange();
  }
  if (stored.firstMonth === null) {
    storeSnapshots(context, firstMonth, lastMonth);
  } else {
    storeSnapshots(context, firstMonth, addMonths(stored.firstMonth, -1));
    storeSnapshots(context, addMonths(stored.lastMonth, 1), lastMonth);
  }
}
