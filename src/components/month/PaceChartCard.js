import { Circle, G, Line, Polygon, Polyline } from "react-native-svg";

import { useToday } from "../../store/useAppStore";
import useTheme from "../../store/useTheme";
import Card from "../ui/Card";
import Chart from "../ui/Chart";
import ChartLabel from "../ui/ChartLabel";
import Chip from "../ui/Chip";
import useChartWidth from "../ui/useChartWidth";

const HEIGHT = 172;
const PLOT = { left: 26, right: 10, top: 20, bottom: 148 };
const LABELLED_DAYS = [1, 8, 15, 22, 29];

const PACE_CHIPS = {
  met: { label: "Target met", tone: "success" },
  on_pace: { label: "On pace", tone: "success" },
  behind: { label: "Behind", tone: "warning" },
  unreachable: { label: "Out of reach", tone: "warning" },
  not_met: { label: "Not met", tone: "warning" },
  upcoming: { label: "Not started", tone: "neutral" },
};

/** Returns the running count at the start of the month and after each day up to `today`. */
function listCumulativeCounts(days, today) {
  const counts = [0];
  for (const day of days)
    if (day.date <= today) counts.push(counts.at(-1) + Number(day.isAttended));
  return counts;
}

export default function PaceChartCard({ summary, paceStatus }) {
  const { colors } = useTheme();
  const width = useChartWidth();
  const { days, attended, target } = summary;
  const counts = listCumulativeCounts(days, useToday());
  const maxCount = Math.max(1, target, attended);
  const toX = (dayCount) => PLOT.left + (dayCount / days.length) * (width - PLOT.left - PLOT.right);
  const toY = (count) => PLOT.bottom - (count / maxCount) * (PLOT.bottom - PLOT.top);
  const points = counts.map((count, index) => `${toX(index)},${toY(count)}`).join(" ");
  const [lastX, lastY] = [toX(counts.length - 1), toY(counts.at(-1))];
  const chip = PACE_CHIPS[paceStatus];

  return (
    <Card title="Progress against pace" trailing={<Chip {...chip} />}>
      <Chart
        label={`Running total: ${attended} of ${target} office days. ${chip.label}.`}
        width={width}
        height={HEIGHT}
      >
        {[...new Set([0, Math.round(maxCount / 2), maxCount])].map((count) => (
          <G key={count}>
            <Line
              x1={toX(0)}
              x2={toX(days.length)}
              y1={toY(count)}
              y2={toY(count)}
              stroke={colors.border}
            />
            <ChartLabel x={PLOT.left - 8} y={toY(count) + 4} anchor="end">
              {count}
            </ChartLabel>
          </G>
        ))}
        {LABELLED_DAYS.filter((dayOfMonth) => dayOfMonth <= days.length).map((dayOfMonth) => (
          <ChartLabel key={dayOfMonth} x={toX(dayOfMonth)} y={HEIGHT - 4}>
            {dayOfMonth}
          </ChartLabel>
        ))}
        <Line
          x1={toX(0)}
          y1={toY(0)}
          x2={toX(days.length)}
          y2={toY(target)}
          stroke={colors.textSecondary}
          strokeWidth={1.5}
          strokeDasharray="4 4"
        />
        {counts.length > 1 && (
          <G>
            <Polygon points={`${points} ${lastX},${toY(0)}`} fill={colors.accentArea} />
            <Polyline
              points={points}
              fill="none"
              stroke={colors.accent}
              strokeWidth={3}
              strokeLinejoin="round"
              strokeLinecap="round"
            />
            <Circle
              cx={lastX}
              cy={lastY}
              r={5.5}
              fill={colors.accent}
              stroke={colors.surface}
              strokeWidth={2}
            />
            <ChartLabel x={lastX} y={lastY - 10} color="accent" isBold>
              {counts.at(-1)}
            </ChartLabel>
          </G>
        )}
      </Chart>
    </Card>
  );
}
