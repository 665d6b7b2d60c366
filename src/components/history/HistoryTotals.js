import { pluralizeNoun } from "../../utils/formatText";
import { formatDuration } from "../../utils/formatTime";
import FigureRow from "../ui/FigureRow";
import HeroCard from "../ui/HeroCard";

export default function HistoryTotals({ history }) {
  const { months, metCount, attendedCount, averageMinutes } = history;
  const figures = [
    {
      value: `${metCount} of ${months.length}`,
      label: `${pluralizeNoun(months.length, "month")} met`,
    },
    { value: attendedCount, label: pluralizeNoun(attendedCount, "office day") },
    averageMinutes !== null && { value: formatDuration(averageMinutes), label: "average day" },
  ];
  return (
    <HeroCard>
      <FigureRow figures={figures.filter(Boolean)} />
    </HeroCard>
  );
}
