import { formatCount } from "../../utils/formatText";
import Chip from "../ui/Chip";
import Note from "../ui/Note";
import ResultChip from "../ui/ResultChip";
import Stack from "../ui/Stack";
import Text from "../ui/Text";
import TitleRow from "../ui/TitleRow";
import RollingWeeksChart from "./RollingWeeksChart";

function describeCurrentWeek({ daysNeeded, attended, isReachable }, isHolding) {
  if (!isReachable) return "This week alone can’t meet the target";
  if (daysNeeded === 0) return "No days needed this week";
  const outcome = isHolding ? "to stay met" : "to meet it";
  if (attended >= daysNeeded)
    return `This week has the ${formatCount(daysNeeded, "day")} needed ${outcome}`;
  return `This week needs ${formatCount(daysNeeded, "day")} ${outcome}, ${daysNeeded - attended} to go`;
}

function describeResult({ weeks, attended, target, period }) {
  if (weeks.length === 0) return "Your result appears once a week has ended.";
  const countedWeekCount = weeks.filter((week) => week.isCounted).length;
  const scope =
    countedWeekCount === weeks.length
      ? `the last ${formatCount(weeks.length, "week")}`
      : `your best ${countedWeekCount} of ${weeks.length} weeks, shown solid`;
  const suffix = weeks.length < period.weekCount ? " That’s all that has been tracked so far." : "";
  return `${attended} of ${target} days in ${scope}.${suffix}`;
}

export default function RollingProgress({ evaluation }) {
  const { period, weeks, currentWeek, met } = evaluation;
  const { weekCount, bestWeekCount } = period;
  const hasResult = weeks.length > 0;
  return (
    <>
      <TitleRow
        title={
          bestWeekCount === weekCount
            ? `Last ${formatCount(weekCount, "week")}`
            : `Best ${bestWeekCount} of ${weekCount} weeks`
        }
        trailing={
          hasResult ? <ResultChip isMet={met} /> : <Chip tone="neutral" label="First week" />
        }
      />
      {hasResult && (
        <RollingWeeksChart weeks={weeks} currentWeek={currentWeek} weekCount={weekCount} />
      )}
      <Stack gap={2}>
        <Text variant="bodyStrong">{describeCurrentWeek(currentWeek, hasResult && met)}</Text>
        <Note>{describeResult(evaluation)}</Note>
      </Stack>
    </>
  );
}
