import { getCalendars, getLocales } from "expo-localization";

export function getFirstWeekday() {
  // expo-localization numbers weekdays from 1 (Sunday).
  return getCalendars()[0].firstWeekday - 1;
}

export function uses24HourClock() {
  return getCalendars()[0].uses24hourClock;
}

export function getCountryCode() {
  // regionCode can also be empty, or a numeric area code such as "419" (Latin America).
  const { regionCode } = getLocales()[0];
  return /^[A-Z]{2}$/.test(regionCode) ? regionCode : null;
}
