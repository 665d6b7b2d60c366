import { summarizeMonthAt } from "../../domain/monthSummary";
import { formatMonthName } from "../../utils/formatDate";
import { formatCount } from "../../utils/formatText";
import { formatMomentTime } from "../../utils/formatTime";

function buildArrivalNotification(context, records, visit) {
  const month = context.getCurrentMonth();
  const { met, remainingRequired } = summarizeMonthAt(records, month, context.getNow());
  const time = formatMomentTime(visit.startMoment, context.device.locale.uses24HourClock());
  const progress = met
    ? `Your ${formatMonthName(month)} target is met.`
    : `${formatCount(remainingRequired, "day")} to go in ${formatMonthName(month)}.`;
  return {
    id: `arrival-${visit.id}`,
    title: `Arrived at ${context.repositories.offices.find(visit.officeId).name}`,
    body: `In since ${time}. ${progress}`,
  };
}

export async function notifyArrival(context, { getSettings, getRecords }) {
  const { visits } = context.repositories;
  const { notifications } = context.device;
  const visit = visits.findOpen();
  if (!visit || visit.arrivalNotified) return;
  if (getSettings().notifyArrive && (await notifications.getPermission()) === "granted") {
    await notifications.present(buildArrivalNotification(context, getRecords(), visit));
  }
  visits.markArrivalNotified(visit.id);
}
