import { memo } from "react";

import PaceChartCard from "./PaceChartCard";
import TargetBreakdown from "./TargetBreakdown";
import WeeklyChartCard from "./WeeklyChartCard";

function MonthCharts({ overview: { summary, weeks, paceStatus } }) {
  return (
    <>
      <WeeklyChartCard weeks={weeks} />
      <PaceChartCard summary={summary} paceStatus={paceStatus} />
      <TargetBreakdown summary={summary} />
    </>
  );
}

export default memo(MonthCharts);
