import { addMonths } from "../../domain/dates";
import { buildWidgetTimeline } from "../../domain/widgetTimeline";
import { formatMonthName } from "../../utils/formatDate";
import { formatMomentTime } from "../../utils/formatTime";
import { loadMonthRecords } from "../records";

const FUTURE_MONTH_COUNT = 2;

const toUtcTimestamp = (moment) => new Date(moment.epochMs).toISOString();

function buildWidgetState({ repositories, device }, { moment, summary, openVisit }) {
  return {
    status: openVisit ? "in" : "out",
    officeName: openVisit && repositories.offices.find(openVisit.officeId).name,
    since: openVisit && toUtcTimestamp(openVisit.startMoment),
    sinceLabel:
      openVisit && formatMomentTime(openVisit.startMoment, device.locale.uses24HourClock()),
    attended: summary.attended,
    target: summary.target,
    remaining: summary.remainingRequired,
    monthName: formatMonthName(summary.month),
    updatedAt: toUtcTimestamp(moment),
  };
}

export function syncWidgets(context) {
  const { widgets } = context.device;
  if (!context.repositories.settings.get().onboarded) return widgets.clear();

  const month = context.getCurrentMonth();
  const records = loadMonthRecords(context, month, addMonths(month, FUTURE_MONTH_COUNT));
  const timeline = buildWidgetTimeline(records, context.getNow(), context.getUtcOffsetMinutes);
  return widgets.publishTimeline(
    timeline.map((entry) => ({
      timeMs: entry.moment.epochMs,
      state: buildWidgetState(context, entry),
    })),
  );
}
