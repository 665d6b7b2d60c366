import { G, Line, Rect } from "react-native-svg";

import { getDayOfMonth } from "../../domain/dates";
import useTheme from "../../store/useTheme";
import { formatCount, roundToDecimals } from "../../utils/formatText";
import Card from "../ui/Card";
import Chart from "../ui/Chart";
import ChartLabel from "../ui/ChartLabel";
import Note from "../ui/Note";
import useChartWidth from "../ui/useChartWidth";

const HEIGHT = 116;
const BASELINE_Y = 94;
const MAX_BAR_HEIGHT = 86;
const MIN_LABELLED_BAR_HEIGHT = 20;

function formatWeekLabel({ startDate, endDate }) {
  const firstDay = getDayOfMonth(startDate);
  return startDate === endDate ? `${firstDay}` : `${firstDay}–${getDayOfMonth(endDate)}`;
}

function describeWeek(week) {
  return `${formatWeekLabel(week)}: ${formatCount(week.attended, "day")}, goal ${roundToDecimals(week.goal, 1)}.`;
}

export default function WeeklyChartCard({ weeks }) {
  const { colors } = useTheme();
  const width = useChartWidth();
  const slotWidth = width / weeks.length;
  const barWidth = Math.min(36, slotWidth - 14);
  const maxValue = Math.max(1, ...weeks.flatMap((week) => [week.attended, week.goal]));
  const toHeight = (value) => (value / maxValue) * MAX_BAR_HEIGHT;

  function renderBar(centerX, value, fill) {
    const height = toHeight(value);
    return (
      <Rect
        x={centerX - barWidth / 2}
        y={BASELINE_Y - height}
        width={barWidth}
        height={height}
        rx={Math.min(9, height / 2)}
        fill={fill}
      />
    );
  }

  function renderWeek(week, index) {
    const centerX = (index + 0.5) * slotWidth;
    const goalY = BASELINE_Y - toHeight(week.goal);
    const isGoalMet = week.attended >= week.goal;
    const isLabelInside = toHeight(week.attended) >= MIN_LABELLED_BAR_HEIGHT;
    const insideColor = isGoalMet ? "onSuccess" : "onAccent";
    return (
      <G key={week.startDate}>
        {renderBar(centerX, week.goal, colors.inset)}
        <Line
          x1={centerX - barWidth / 2 - 5}
          x2={centerX + barWidth / 2 + 5}
          y1={goalY}
          y2={goalY}
          stroke={colors.textSecondary}
          strokeWidth={1.5}
          strokeDasharray="3 3"
        />
        {renderBar(centerX, week.attended, isGoalMet ? colors.success : colors.accent)}
        {week.attended > 0 && (
          <ChartLabel
            x={centerX}
            y={BASELINE_Y - 6 - (isLabelInside ? 0 : toHeight(week.attended))}
            color={isLabelInside ? insideColor : "text"}
            isBold
          >
            {week.attended}
          </ChartLabel>
        )}
        <ChartLabel x={centerX} y={HEIGHT - 4}>
          {formatWeekLabel(week)}
        </ChartLabel>
      </G>
    );
  }

  return (
    <Card title="Days per week" trailing={<Note aria-hidden>--- goal</Note>}>
      <Chart
        label={`Office days per week. ${weeks.map(describeWeek).join(" ")}`}
        width={width}
        height={HEIGHT}
      >
        {weeks.map(renderWeek)}
      </Chart>
    </Card>
  );
}
