import { G, Rect } from "react-native-svg";

import useTheme from "../../store/useTheme";
import { formatDayAndMonth } from "../../utils/formatDate";
import { formatCount } from "../../utils/formatText";
import Chart from "../ui/Chart";
import ChartLabel from "../ui/ChartLabel";
import useChartWidth from "../ui/useChartWidth";

const HEIGHT = 104;
const BASELINE_Y = 84;
const MAX_BAR_HEIGHT = 66;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_WIDTH = 34;
const MIN_LABELLED_SLOT_WIDTH = 14;

function describeChart(weeks, currentWeek) {
  const sentences = weeks.map(
    ({ startDate, attended, isCounted }) =>
      `Week of ${formatDayAndMonth(startDate)}: ${formatCount(attended, "day")}, ${isCounted ? "counts" : "dropped"}.`,
  );
  return [...sentences, `This week: ${formatCount(currentWeek.attended, "day")}.`].join(" ");
}

/** Counted weeks are solid, dropped weeks are outlined, and the current week is the last bar. */
export default function RollingWeeksChart({ weeks, currentWeek, weekCount }) {
  const { colors } = useTheme();
  const width = useChartWidth();
  const bars = [...weeks, currentWeek];
  const untrackedCount = weekCount - weeks.length;
  const slotWidth = width / (weekCount + 1);
  const barWidth = Math.min(slotWidth * 0.72, MAX_BAR_WIDTH);
  const maxDayCount = Math.max(5, ...bars.map((week) => week.attended));
  const getCenterX = (slotIndex) => (slotIndex + 0.5) * slotWidth;
  const getBarHeight = (attended) =>
    Math.max(MIN_BAR_HEIGHT, (attended / maxDayCount) * MAX_BAR_HEIGHT);

  function renderBar(slotIndex, attended, paint) {
    const height = getBarHeight(attended);
    const radius = Math.min(6, barWidth / 2, height / 2);
    return (
      <Rect
        key={slotIndex}
        x={getCenterX(slotIndex) - barWidth / 2}
        y={BASELINE_Y - height}
        width={barWidth}
        height={height}
        rx={radius}
        {...paint}
      />
    );
  }

  function getPaint(week) {
    if (week === currentWeek) return { fill: colors.accent };
    return week.isCounted
      ? { fill: colors.success }
      : { fill: colors.inset, stroke: colors.textMuted };
  }

  return (
    <Chart label={describeChart(weeks, currentWeek)} width={width} height={HEIGHT}>
      {Array.from({ length: untrackedCount }, (_, index) =>
        renderBar(index, 0, { fill: colors.inset }),
      )}
      {bars.map((week, index) => (
        <G key={week.startDate}>
          {renderBar(untrackedCount + index, week.attended, getPaint(week))}
          {slotWidth >= MIN_LABELLED_SLOT_WIDTH && (
            <ChartLabel
              x={getCenterX(untrackedCount + index)}
              y={BASELINE_Y - 6 - getBarHeight(week.attended)}
            >
              {week.attended}
            </ChartLabel>
          )}
        </G>
      ))}
      <ChartLabel
        x={2}
        y={HEIGHT - 3}
        anchor="start"
      >{`${formatCount(weekCount, "week")} ago`}</ChartLabel>
      <ChartLabel x={width - 2} y={HEIGHT - 3} anchor="end" color="accent">
        This week
      </ChartLabel>
    </Chart>
  );
}
