// The app does not run while time passes, so widgets are given their future states in advance.

import { splitIntoRuns } from "./collections";
import { MINUTE_MS, addDays, getMonth, getMonthStart } from "./dates";
import { buildDays } from "./days";
import { MAX_UNREVIEWED_OVERNIGHT_MS, applyTimeLimits } from "./geofence/closing";
import { addMilliseconds, createMoment, getLocalDate, resolveLocalTime } from "./moments";
import { summarizeMonthAt } from "./monthSummary";
import { MAX_OPEN_VISIT_MS, findOpenVisit } from "./visits";

function findOpenVisitAt(records, moment) {
  return findOpenVisit(applyTimeLimits({ visits: records.visits, presence: [] }, moment).visits);
}

function buildDayAt(records, date, moment) {
  return buildDays({ ...records, dates: [date] }, moment)[0];
}

/** Returns when the open visit will make the date of `moment` count, or null if it will not. */
export function findCountingMoment(records, moment) {
  if (!findOpenVisitAt(records, moment)) return null;
  const date = getLocalDate(moment);
  const day = buildDayAt(records, date, moment);
  if (day.isAttended) return null;
  const countingMoment = addMilliseconds(moment, day.minMinutes * MINUTE_MS - day.durationMs);
  return buildDayAt(records, date, countingMoment).isAttended ? countingMoment : null;
}

/** Returns the times at which an open visit is treated as flagged, and at which it is closed. */
function listLimitTimes(records) {
  const openVisit = findOpenVisit(records.visits);
  return [openVisit?.startMoment, openVisit?.repeatedEnterMoment]
    .filter(Boolean)
    .flatMap(({ epochMs }) => [
      epochMs + MAX_UNREVIEWED_OVERNIGHT_MS + 1,
      epochMs + MAX_OPEN_VISIT_MS + 1,
    ]);
}

function listChangeTimes(records, now, getUtcOffsetMinutes) {
  const monthStarts = [...records.policiesByMonth.keys()].map(getMonthStart);
  const midnightTimes = [addDays(getLocalDate(now), 1), ...monthStarts].map(
    (date) => resolveLocalTime(date, "00:00", getUtcOffsetMinutes).epochMs,
  );
  const boundaryTimes = [now.epochMs, ...midnightTimes, ...listLimitTimes(records)].filter(
    (epochMs) => epochMs >= now.epochMs,
  );
  // Each boundary can change the minutes that the open visit gives its day.
  const countingTimes = boundaryTimes
    .map((epochMs) => findCountingMoment(records, createMoment(epochMs, getUtcOffsetMinutes)))
    .filter(Boolean)
    .map(({ epochMs }) => epochMs);
  return [...new Set([...boundaryTimes, ...countingTimes])].sort((first, second) => first - second);
}

function isSameState(first, second) {
  return (
    first.summary.month === second.summary.month &&
    first.summary.attended === second.summary.attended &&
    first.openVisit?.startMoment.epochMs === second.openVisit?.startMoment.epochMs
  );
}

/**
 * Returns `{ moment, summary, openVisit }` for now and for each later time at which they
 * change. `records` (see buildDays) cover the current month and at least the next.
 */
export function buildWidgetTimeline(records, now, getUtcOffsetMinutes) {
  const entries = listChangeTimes(records, now, getUtcOffsetMinutes).map((epochMs) => {
    const moment = createMoment(epochMs, getUtcOffsetMinutes);
    const summary = summarizeMonthAt(records, getMonth(getLocalDate(moment)), moment);
    return { moment, summary, openVisit: findOpenVisitAt(records, moment) ?? null };
  });
  return splitIntoRuns(entries, isSameState).map((run) => run[0]);
}
