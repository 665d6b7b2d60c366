import { DAY_MS, addMonths } from "../../domain/dates";
import { EXIT_DEBOUNCE_MS } from "../../domain/geofence/reopening";
import { getElapsedMinutes, resolveLocalTime } from "../../domain/moments";
import { summarizeMonthAt } from "../../domain/monthSummary";
import { findReminderDate } from "../../domain/planning";
import { findCountingMoment } from "../../domain/widgetTimeline";
import { formatMonthName } from "../../utils/formatDate";
import { formatCount } from "../../utils/formatText";
import { formatDuration, formatMomentTime } from "../../utils/formatTime";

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
function listReminders(context, records) {
  const currentMonth = context.getCurrentMonth();
  // An open visit will count today with no further event, so assume that it does.
  const moment = findCountingMoment(records, context.getNow()) ?? context.getNow();
  return [currentMonth, addMonths(currentMonth, 1)].flatMap((month) => {
    const summary = summarizeMonthAt(records, month, moment);
    const date = findReminderDate(summary, context.getToday());
    if (!date) return [];
    const dayCount = formatCount(summary.remainingRequired, "more office day");
    const timeMs = resolveLocalTime(date, REMINDER_TIME, context.getUtcOffsetMinutes).epochMs;
    if (timeMs <= context.getNow().epochMs) return [];
    return {
      id: `reminder-${month}`,
      title: "Every working day counts from tomorrow",
      body: `You need ${dayCount} in ${formatMonthName(month)}, with none to spare.`,
      timeMs,
    };
  });
}

function isDeliveredReminder({ id, timeMs, body }, nowMs) {
  const ageMs = nowMs - timeMs;
  return id.startsWith("reminder-") && body !== null && ageMs >= 0 && ageMs < REMINDER_RETENTION_MS;
}

async function cancelNotification({ device, repositories }, id) {
  await device.notifications.cancel(id);
  repositories.scheduledNotifications.remove(id);
}

async function scheduleNotification({ device, repositories }, notification) {
  const { id, timeMs, body } = notification;
  if ((await device.notifications.getPermission()) !== "granted") return;
  // Stored first, so that a crash cannot leave a notification that no sync would cancel.
  repositories.scheduledNotifications.save({ id, timeMs, body: null });
  await device.notifications.schedule(notification);
  repositories.scheduledNotifications.save({ id, timeMs, body });
}

export async function syncScheduledNotifications(context, { getSettings, getRecords }) {
  const { scheduledNotifications } = context.repositories;
  const { onboarded, notifyLeave, notifyReminder } = getSettings();
  if (!onboarded) return;

  const nowMs = context.getNow().epochMs;
  const storedRows = scheduledNotifications.listAll();
  const deliveredIds = storedRows
    .filter((row) => isDeliveredReminder(row, nowMs))
    .map(({ id }) => id);
  // Android may deliver late, so a departure that is already due is still expected.
  const expectedNotifications = [
    ...(notifyLeave ? listDepartures(context) : []),
    ...(notifyReminder ? listReminders(context, getRecords()) : []),
  ].filter(({ id }) => !deliveredIds.includes(id));

  const retainedIds = [...deliveredIds, ...expectedNotifications.map(({ id }) => id)];
  for (const { id } of storedRows) {
    if (!retainedIds.includes(id)) await cancelNotification(context, id);
  }
  for (const notification of expectedNotifications) {
    const { id, timeMs, body } = notification;
    const storedRow = storedRows.find((row) => row.id === id);
    const isScheduled = storedRow?.timeMs === timeMs && storedRow.body === body;
    if (timeMs > nowMs && !isScheduled) await scheduleNotification(context, notification);
  }
}
