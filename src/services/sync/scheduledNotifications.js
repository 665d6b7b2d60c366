import { DAY_MS, addMonths } from "../../domain/dates";
import { EXIT_DEBOUNCE_MS } from "../../domain/geofence/applyGeofenceEvent";
import { getElapsedMinutes, resolveLocalTime } from "../../domain/moments";
import { summarizeMonths } from "../../domain/monthSummary";
import { findReminderDate } from "../../domain/planning";
import { findCountingMoment } from "../../domain/widgetTimeline";
import { formatMonthName } from "../../utils/formatDate";
import { formatCount } from "../../utils/formatText";
import { formatDuration, formatMomentTime } from "../../utils/formatTime";
import { loadMonthRecords } from "../records";

const REMINDER_TIME = "18:00";
// A delivered reminder is remembered until its month has ended, so that it is sent once.
const REMINDER_RETENTION_MS = 32 * DAY_MS;

function listDepartures(context) {
  const { visits, offices } = context.repositories;
  const nowMs = context.getNow().epochMs;
  return visits
    .listStartingBetween(nowMs - DAY_MS, nowMs)
    .filter((visit) => visit.endReason === "exit" && !visit.needsReview)
    .map(({ id, officeId, startMoment, endMoment }) => {
      const time = formatMomentTime(endMoment, context.device.locale.uses24HourClock());
      return {
        id: `departure-${id}`,
        title: `Left ${offices.find(officeId).name}`,
        body: `You left at ${time}, after ${formatDuration(getElapsedMinutes(startMoment, endMoment))}.`,
        timeMs: endMoment.epochMs + EXIT_DEBOUNCE_MS,
      };
    });
}

/** Covers next month too, since the app may not run again before then. */
function listReminders(context) {
  const month = context.getCurrentMonth();
  const records = loadMonthRecords(context, month, addMonths(month, 1));
  // An open visit will count today with no further event, so assume that it does.
  const moment = findCountingMoment(records, context.getNow()) ?? context.getNow();
  return summarizeMonths(records, moment).flatMap((summary) => {
    const date = findReminderDate(summary, context.getToday());
    if (!date) return [];
    const dayCount = formatCount(summary.remainingRequired, "more office day");
    return {
      id: `reminder-${summary.month}`,
      title: "Every working day counts from tomorrow",
      body: `You need ${dayCount} in ${formatMonthName(summary.month)}, with none to spare.`,
      timeMs: resolveLocalTime(date, REMINDER_TIME, context.getUtcOffsetMinutes).epochMs,
    };
  });
}

function isDeliveredReminder({ id, timeMs, body }, nowMs) {
  const ageMs = nowMs - timeMs;
  return id.startsWith("reminder-") && body !== null && ageMs >= 0 && ageMs < REMINDER_RETENTION_MS;
}

export async function syncScheduledNotifications(context) {
  const { scheduledNotifications, settings } = context.repositories;
  const { notifications } = context.device;
  const { onboarded, notifyLeave, notifyReminder } = settings.get();
  if (!onboarded) return;

  const nowMs = context.getNow().epochMs;
  const storedRows = scheduledNotifications.listAll();
  const deliveredIds = storedRows
    .filter((row) => isDeliveredReminder(row, nowMs))
    .map(({ id }) => id);
  const expectedNotifications = [
    ...(notifyLeave ? listDepartures(context) : []),
    ...(notifyReminder ? listReminders(context) : []),
  ].filter(({ id, timeMs }) => timeMs > nowMs && !deliveredIds.includes(id));

  for (const { id, timeMs } of storedRows) {
    if (deliveredIds.includes(id) || expectedNotifications.some((expected) => expected.id === id))
      continue;
    // Android may deliver late, so a notification that is already due is left to arrive.
    if (timeMs > nowMs) await notifications.cancel(id);
    scheduledNotifications.remove(id);
  }
  for (const notification of expectedNotifications) {
    const { id, timeMs, body } = notification;
    if (storedRows.some((row) => row.id === id && row.timeMs === timeMs && row.body === body))
      continue;
    if ((await notifications.getPermission()) !== "granted") return;
    // Stored first, so that a crash cannot leave a notification that no sync would cancel.
    scheduledNotifications.save({ id, timeMs, body: null });
    await notifications.schedule(notification);
    scheduledNotifications.save({ id, timeMs, body });
  }
}
