import { getLocalDate } from "../../domain/moments";
import { useAppStore } from "../../store/useAppStore";
import { SOURCE_LABELS } from "../../utils/formatText";
import { formatDuration, formatMomentTime, formatVisitTimes } from "../../utils/formatTime";
import Chip from "../ui/Chip";
import ListRow from "../ui/ListRow";
import Text from "../ui/Text";

function describeTimes(visit, date, uses24HourClock) {
  if (visit.needsReview) return `From ${formatMomentTime(visit.startMoment, uses24HourClock)}`;
  const times = formatVisitTimes(visit, uses24HourClock);
  if (visit.date < date) return `${times}, from the day before`;
  return visit.endMoment && getLocalDate(visit.endMoment) > date ? `${times} next day` : times;
}

/** `date` is the day on which the visit is listed. */
export default function VisitRow({ visit, date, onPress }) {
  const uses24HourClock = useAppStore((state) => state.uses24HourClock);
  const subtitle = `${describeTimes(visit, date, uses24HourClock)} · ${SOURCE_LABELS[visit.source]}`;
  const duration = visit.needsReview ? "Set end" : formatDuration(visit.minutes);
  return (
    <ListRow
      icon={visit.source === "auto" ? "navigate" : "create"}
      title={visit.officeName}
      subtitle={subtitle}
      aria-label={`Edit visit: ${visit.officeName}, ${subtitle}, ${duration}`}
      trailing={
        visit.needsReview ? (
          <Chip tone="warning" label={duration} />
        ) : (
          <Text variant="bannerTitle" isCompact>
            {duration}
          </Text>
        )
      }
      onPress={onPress}
    />
  );
}
