import { useAppStore } from "../../store/useAppStore";
import { formatPolicy } from "../../utils/formatPolicy";
import { formatDuration } from "../../utils/formatTime";
import Note from "../ui/Note";
import Sheet from "../ui/Sheet";
import TargetBreakdown from "../month/TargetBreakdown";

export default function TargetSheet({ summary, onClose }) {
  const firstWeekday = useAppStore((state) => state.firstWeekday);
  const { target, policy } = summary;
  return (
    <Sheet title={`Why ${target}?`} subtitle={formatPolicy(policy, firstWeekday)} onClose={onClose}>
      <TargetBreakdown summary={summary} />
      <Note>{`A day counts after ${formatDuration(policy.minMinutes)} in an office. You can change your policy, holidays and time off in Settings.`}</Note>
    </Sheet>
  );
}
