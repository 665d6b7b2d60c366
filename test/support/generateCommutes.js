import { DAY_MS, MINUTE_MS, getWeekday, listDates } from "../../src/domain/dates";
import { resolveLocalTime } from "../../src/domain/moments";
import { DISTANT_OFFICE, MAIN_OFFICE, OVERLAPPING_OFFICE } from "./createTestApp";

/** Returns a seeded linear congruential generator. */
export function createRandom(seed) {
  let state = seed;
  function getFraction() {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  }
  return {
    getBoolean: (probability) => getFraction() < probability,
    getInteger: (min, max) => min + Math.floor(getFraction() * (max - min + 1)),
  };
}

// Inside MAIN_OFFICE's region only. MAIN_OFFICE's centre is inside OVERLAPPING_OFFICE's too.
const SOUTH_ENTRANCE = { lat: MAIN_OFFICE.lat - 0.0015, lng: MAIN_OFFICE.lng };
const POSITIONS = [SOUTH_ENTRANCE, MAIN_OFFICE, OVERLAPPING_OFFICE, DISTANT_OFFICE];

/** Returns the `[earliest start time, [min, max] minutes]` of each of a day's stays. */
function chooseStayRanges(random) {
  if (random.getBoolean(0.15)) return [["09:00", [20, 90]]];
  if (random.getBoolean(0.15)) return [["17:30", [30, 240]]];
  if (random.getBoolean(0.1)) return [["21:00", [120, 540]]];
  if (random.getBoolean(0.7)) return [["08:00", [360, 600]]];
  return [
    ["08:00", [20, 200]],
    ["13:00", [20, 240]],
  ];
}

/**
 * Returns `{ startMs, endMs, position }` for each stay in `year`: about two office days a week,
 * and a night shift across each change of UTC offset.
 */
export function generateStays(random, year, getUtcOffsetMinutes) {
  const getEpochMs = (date, time) => resolveLocalTime(date, time, getUtcOffsetMinutes).epochMs;
  return listDates(`${year}-01-01`, `${year}-12-30`).flatMap((date) => {
    const noonMs = getEpochMs(date, "12:00");
    const precedesOffsetChange =
      getUtcOffsetMinutes(noonMs) !== getUtcOffsetMinutes(noonMs + DAY_MS);
    const isWeekend = [0, 6].includes(getWeekday(date));
    if (!precedesOffsetChange && (isWeekend || random.getBoolean(0.6))) return [];

    const stayRanges = precedesOffsetChange ? [["21:00", [480, 540]]] : chooseStayRanges(random);
    return stayRanges.map(([time, minutesRange]) => {
      const startMs = getEpochMs(date, time) + random.getInteger(0, 90) * MINUTE_MS;
      const endMs = startMs + random.getInteger(...minutesRange) * MINUTE_MS;
      return { startMs, endMs, position: POSITIONS[random.getInteger(0, POSITIONS.length - 1)] };
    });
  });
}

/** Splits the stays into `{ date, minutes, isStartDate }`, without using the app's rules. */
export function splitStaysByDate(stays, timeZone) {
  const dateFormat = new Intl.DateTimeFormat("sv", { timeZone });
  return stays.flatMap(({ startMs, endMs }) => {
    const [startDate, endDate] = [startMs, endMs - 1].map(dateFormat.format);
    let splitMs = endMs;
    while (dateFormat.format(splitMs - 1) !== startDate) splitMs -= MINUTE_MS;
    return [
      { date: startDate, minutes: (splitMs - startMs) / MINUTE_MS, isStartDate: true },
      { date: endDate, minutes: (endMs - splitMs) / MINUTE_MS, isStartDate: false },
    ].filter(({ minutes }) => minutes > 0);
  });
}
