import { buildWidgetTimeline } from "../../domain/widgetTimeline";
import { formatMonthName } from "../../utils/formatDate";
import { formatMomentTime } from "../../utils/formatTime";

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

export function syncWidgets(context, { getSettings, getRecords }) {
  const { widgets } = context.device;
  if (!getSettings().onboarded) return widgets.clear();

  const timeline = buildWidgetTimeline(getRecords(), context.getNow(), context.getUtcOffsetMinutes);
  return widgets.publishTimeline(
    timeline.map((entry) => ({
      timeMs: entry.moment.epochMs,
      state: buildWidgetState(context, entry),
    })),
  );
}
