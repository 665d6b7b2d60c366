import {
  addDays,
  addMonths,
  getMonth,
  getMonthStart,
  getWeekday,
  listDates,
} from "../src/domain/dates";
import { getRegionId } from "../src/domain/geofence/events";
import {
  createMoment,
  formatTimestamp,
  getLocalDate,
  resolveLocalTime,
} from "../src/domain/moments";

export const SAMPLE_OFFICES = [
  { name: "King’s Cross", lat: 51.5353, lng: -0.1246, radiusM: 200 },
  { name: "Reading", lat: 51.4586, lng: -0.9718, radiusM: 300 },
];

const MIDWEEK_DAYS = [2, 3, 4];

function isOfficeDay(day, index) {
  if (day.type !== "working") return false;
  return MIDWEEK_DAYS.includes(getWeekday(day.date)) ? index % 23 !== 0 : index % 9 === 0;
}

/** Replays six months of commutes, ending at the clock's time, into an app with no data. */
export async function loadSampleData({ services, device }) {
  const { clock } = device;
  const nowMs = clock.getNowMs();
  const today = getLocalDate(createMoment(nowMs, clock.getUtcOffsetMinutes));
  const startDate = getMonthStart(addMonths(getMonth(today), -6));
  const toMoment = (date, time) => resolveLocalTime(date, time, clock.getUtcOffsetMinutes);

  clock.setNow(toMoment(startDate, "07:00").epochMs);
  services.completeOnboarding({
    policy: { type: "per_week", value: 3 },
    office: SAMPLE_OFFICES[0],
  });
  services.saveOffice(SAMPLE_OFFICES[1]);
  services.savePublicHolidays({ countryCode: "GB", regionCode: "ENG" });
  services.addTimeOff({ startDate: addDays(today, -75), endDate: addDays(today, -69) });
  await services.waitForSync();

  const offices = services.listOffices();
  for (const [index, date] of listDates(startDate, addDays(today, -1)).entries()) {
    if (!isOfficeDay(services.getDayDetail(date).day, index)) continue;
    const regionId = getRegionId(offices[index % 10 === 0 ? 1 : 0].id);
    const events = [
      ["enter", toMoment(date, `08:${30 + ((index * 7) % 30)}`)],
      ["exit", toMoment(date, `17:${10 + ((index * 11) % 40)}`)],
    ];
    for (const [type, moment] of events) {
      clock.setNow(moment.epochMs);
      await services.handleGeofenceEvent({ regionId, type, timestamp: formatTimestamp(moment) });
    }
  }
  clock.setNow(nowMs);
  await device.notifications.cancelAll();
}
