import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";

import DayDetailSheet from "../components/day/DayDetailSheet";
import MonthGridCard from "../components/month/MonthGridCard";
import PaceChartCard from "../components/month/PaceChartCard";
import PlanCard from "../components/month/PlanCard";
import SelectionBar from "../components/month/SelectionBar";
import TargetBreakdown from "../components/month/TargetBreakdown";
import WeeklyChartCard from "../components/month/WeeklyChartCard";
import ScreenBackground from "../components/ui/ScreenBackground";
import ScreenTitle from "../components/ui/ScreenTitle";
import ScrollContent from "../components/ui/ScrollContent";
import StepButtons from "../components/ui/StepButtons";
import { toggleItem } from "../domain/collections";
import { addMonths, getMonth } from "../domain/dates";
import { useAppStore, useDevice, useToday } from "../store/useAppStore";
import useBackButton from "../store/useBackButton";
import { useQuery } from "../store/useQuery";
import { formatMonthAndYear } from "../utils/formatDate";

export default function MonthTab() {
  const { haptics } = useDevice();
  const currentMonth = getMonth(useToday());
  const { month: chosenMonth, selectedDates } = useAppStore((state) => state.monthView);
  const setMonthView = useAppStore((state) => state.setMonthView);
  const month = chosenMonth ?? currentMonth;
  const { summary, weeks, paceStatus, forecast, firstMonth, lastMonth } = useQuery(
    "getMonthOverview",
    month,
  );
  const [detailDate, setDetailDate] = useState(null);

  const isSelecting = selectedDates !== null;
  const finishSelection = () => setMonthView({ selectedDates: null });
  useBackButton(useIsFocused() && isSelecting ? finishSelection : null);

  function stepMonth(step) {
    const nextMonth = addMonths(month, step);
    if (nextMonth < firstMonth || nextMonth > lastMonth) return;
    setMonthView({ month: nextMonth === currentMonth ? null : nextMonth });
  }

  function handleDatePress(date) {
    if (!isSelecting) return setDetailDate(date);
    haptics.playSelection();
    setMonthView({ selectedDates: toggleItem(selectedDates, date) });
  }

  return (
    <ScreenBackground>
      <ScrollContent scrollResetKey={`${month} ${isSelecting}`}>
        <ScreenTitle
          overline={
            summary.target === 0
              ? "No office days required"
              : `${summary.attended} of ${summary.target} office days`
          }
          title={formatMonthAndYear(month)}
          trailing={
            <StepButtons
              unit="month"
              hasPrevious={month > firstMonth}
              hasNext={month < lastMonth}
              onStep={stepMonth}
            />
          }
        />
        <MonthGridCard
          summary={summary}
          selectedDates={selectedDates}
          onDatePress={handleDatePress}
          onStep={stepMonth}
          onSelect={() => setMonthView({ selectedDates: [] })}
          onShowCurrent={month === currentMonth ? null : () => setMonthView({ month: null })}
        />
        {!isSelecting && !summary.met && summary.remainingAvailable > 0 && (
          <PlanCard summary={summary} forecast={forecast} />
        )}
        <WeeklyChartCard weeks={weeks} />
        <PaceChartCard summary={summary} paceStatus={paceStatus} />
        <TargetBreakdown summary={summary} />
      </ScrollContent>
      {isSelecting && <SelectionBar selectedDates={selectedDates} onFinish={finishSelection} />}
      {detailDate && <DayDetailSheet date={detailDate} onClose={() => setDetailDate(null)} />}
    </ScreenBackground>
  );
}
