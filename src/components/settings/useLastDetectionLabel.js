import { createMoment, getLocalDate } from "../../domain/moments";
import { useAppStore, useDevice, useToday } from "../../store/useAppStore";
import { formatRelativeDate } from "../../utils/formatDate";
import { formatMomentTime } from "../../utils/formatTime";

/** Returns when an office was last detected, such as "today, 09:12", or null if never. */
export default function useLastDetectionLabel() {
  const { clock } = useDevice();
  const today = useToday();
  const uses24HourClock = useAppStore((state) => state.uses24HourClock);
  const epochMs = useAppStore((state) => state.settings.lastDetectedMs);
  if (epochMs === null) return null;
  const moment = createMoment(epochMs, clock.getUtcOffsetMinutes);
  return `${formatRelativeDate(getLocalDate(moment), today)}, ${formatMomentTime(moment, uses24HourClock)}`;
}
