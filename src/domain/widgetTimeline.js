// The app does not run while time passes, so widgets are given their future states in advance.

import { MINUTE_MS, addDays, getMonth, getMonthStart } from "./dates";
import { buildDays } from "./days";
import { MAX_UNREVIEWED_OVERNIGHT_MS, applyTimeLimits } from "./geofence/closing";
import { addMilliseconds, getLocalDate, resolveLocalTime } from "./moments";
import { summarizeMonths } from "./monthSummary";
import { MAX_OPEN_VISIT_MS, findOpenVisit } from "./visits";

function findOpenVisitAt(records, moment) {
  return findOpenVisit(applyTimeLimits({ visits: records.visits, presence: [] }, moment).visits);
}

/** Returns when the open visit will make the date of `moment` count, or null if it will not. */
export function findCountingMoment(records, moment) {
  if (!findOpenVisitAt(records, moment)) return null;
  const date = getLocalDate(moment);
  const [day] = buildDays({ ...records, dates: [date] }, moment);
  if (day.isAttended || day.forceCounted === false) return null;
  const countingMoment = addMilliseconds(moment, day.minMinutes * MINUTE_MS - day.durationMs);
  return getLocalDate(countingMoment) === date ? countingMoment : null;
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
  const getMidnight = (date) => resolveLocalTime(date, "00:00", getUtcOffsetMinutes);
  const midnight = getMidnight(addDays(getLocalDate(now), 1));
  const moments = [
    findCountingMoment(records, now),
    midnight,
    findCountingMoment(records, midnight),
    ...[...records.policiesByMonth.keys()].map((month) => getMidnight(getMonthStart(month))),
  ];
  const times = [
    ...moments.filter(Boolean).map(({ epochMs }) => epochMs),
    ...listLimitTimes(records),
  ];
  const futureTimes = [...new Set(times)].filter((epochMs) => epochMs > now.epochMs);
  return [now.epochMs, ...futureTimes.sort((first, second) => first - second)];
}

/**
 * Returns `{ moment, summary, openVisit }` for now and for each later time at which they can
 * change. `records` (see buildDays) cover the current month and at least the next.
 */
export function buildWidgetTimeline(records, now, getUtcOffsetMinutes) {
  return listChangeTimes(records, now, getUtcOffsetMinutes).map((epochMs) => {
    const moment = { epochMs, utcOffsetMinutes: getUtcOffsetMinutes(epochMs) };
    const month = getMonth(getLocalDate(moment));
    const dates = records.dates.filter((date) => date.startsWith(month));
    const [summary] = summarizeMonths({ ...records, dates }, moment);
    return { moment, summary, openVisit: findOpenVisitAt(records, moment) ?? null };
  });
}
