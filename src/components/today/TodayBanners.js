import useAction from "../../store/useAction";
import { useAppStore, useServices } from "../../store/useAppStore";
import { formatRelativeDate } from "../../utils/formatDate";
import { formatMomentTime } from "../../utils/formatTime";
import { CALENDAR_NOTICES } from "../settings/calendarNotices";
import { MANUAL_MODE_CAUSES } from "../settings/manualModeCauses";
import Banner from "../ui/Banner";
import UnreachableBanner from "./UnreachableBanner";

export default function TodayBanners({ overview, onReview, onFixDetection, onAddEarlierDays }) {
  const { summary, flaggedVisit, day } = overview;
  const services = useServices();
  const { runAction } = useAction();
  const uses24HourClock = useAppStore((state) => state.uses24HourClock);
  const cause = MANUAL_MODE_CAUSES[useAppStore((state) => state.deviceStatus?.manualModeCause)];
  const calendarNotice = CALENDAR_NOTICES[useAppStore((state) => state.settings.calendarNotice)];

  function describeFlaggedVisit({ officeName, date, startMoment }) {
    const time = formatMomentTime(startMoment, uses24HourClock);
    return `${officeName}, ${formatRelativeDate(date, day.date)} from ${time}. Tallyday isn’t sure when it ended.`;
  }

  return (
    <>
      {flaggedVisit && (
        <Banner
          tone="warning"
          icon="time"
          title="When did you leave?"
          message={describeFlaggedVisit(flaggedVisit)}
          action={{ label: "Review", description: "Review the visit", onPress: onReview }}
        />
      )}
      {!summary.isReachable && (
        <UnreachableBanner overview={overview} onAddEarlierDays={onAddEarlierDays} />
      )}
      {cause && (
        <Banner
          tone="warning"
          icon="location"
          title={cause.title}
          message={cause.reason}
          action={{ label: "Fix", description: "Fix auto-detection", onPress: onFixDetection }}
        />
      )}
      {calendarNotice && (
        <Banner
          tone="warning"
          icon="calendar"
          title="Calendar sync turned off"
          message={calendarNotice}
          action={{
            label: "OK",
            description: "Dismiss the calendar notice",
            onPress: () => runAction(services.dismissCalendarNotice),
          }}
        />
      )}
    </>
  );
}
