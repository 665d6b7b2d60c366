import { sumBy } from "../../src/domain/collections";
import { getLocalDate } from "../../src/domain/moments";
import { DEFAULT_POLICY } from "../../src/domain/policy";
import { SIMULATION_SEEDS, simulateYear } from "../support/simulateYear";
import { listStoredVisits } from "../support/visitHelpers";

beforeAll(() => jest.spyOn(console, "warn").mockImplementation(() => {}));

function sumMinutesByDate(intervals) {
  const minutesByDate = {};
  for (const { date, minutes } of intervals) {
    if (minutes > 0) minutesByDate[date] = (minutesByDate[date] ?? 0) + minutes;
  }
  return minutesByDate;
}

function listAttendedDates(intervals) {
  return Object.entries(sumMinutesByDate(intervals))
    .filter(([, minutes]) => minutes >= DEFAULT_POLICY.minMinutes)
    .map(([date]) => date);
}

function expectOneEventPerVisit(app) {
  const sortTimes = (times) => times.map((pair) => pair.join("–")).sort();
  const eventTimes = app.device.state.events.map(({ startMs, endMs }) => [startMs, endMs]);
  const visitTimes = listStoredVisits(app).map(({ startMoment, endMoment }) => [
    startMoment.epochMs,
    endMoment.epochMs,
  ]);
  expect(sortTimes(eventTimes)).toEqual(sortTimes(visitTimes));
}

describe.each(SIMULATION_SEEDS)("a year with seed %i and no event lost", (seed) => {
  let year;

  beforeAll(async () => {
    year = await simulateYear(seed, { exitLossProbability: 0 });
  });

  test("gives every day its true minutes", () => {
    expect(sumMinutesByDate(year.days)).toEqual(sumMinutesByDate(year.trueIntervals));
  });

  test("stores the true count of attended days in History", () => {
    const snapshots = year.app.services.listMonthSnapshots();
    expect(sumBy(snapshots, ({ attended }) => attended)).toBe(
      listAttendedDates(year.trueIntervals).length,
    );
  });

  test("leaves one calendar event per visit", () => expectOneEventPerVisit(year.app));
});

describe.each(SIMULATION_SEEDS)("a year with seed %i and exits lost", (seed) => {
  let year;

  beforeAll(async () => {
    year = await simulateYear(seed, { exitLossProbability: 0.3 });
  });

  // A night shift whose exit is lost is flagged, so its second date waits for the user's review.
  test("counts every day attended on the date of arrival", () => {
    const expectedDates = listAttendedDates(
      year.trueIntervals.filter(({ isStartDate }) => isStartDate),
    );
    const countedDates = listAttendedDates(year.days);
    expect(expectedDates.filter((date) => !countedDates.includes(date))).toEqual([]);
  });

  test("counts no second day for a flagged visit", () => {
    const visits = listStoredVisits(year.app);
    const allowedDates = visits.flatMap(({ startMoment, endMoment, needsReview }) =>
      (needsReview ? [startMoment] : [startMoment, endMoment]).map(getLocalDate),
    );
    const timedDates = year.days.filter(({ minutes }) => minutes > 0).map(({ date }) => date);
    expect(visits.some(({ needsReview }) => needsReview)).toBe(true);
    expect(timedDates.filter((date) => !allowedDates.includes(date))).toEqual([]);
  });

  test("leaves one calendar event per visit", () => expectOneEventPerVisit(year.app));
});
