// By Settings.calendarNotice.
export const CALENDAR_NOTICES = {
  denied: "Tallyday no longer has access to your calendar. You can turn sync on again in Settings.",
  missing: "The calendar you chose no longer exists. You can choose another in Settings.",
};
