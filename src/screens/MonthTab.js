import { useIsFocused } from "@react-navigation/native";
import { useCallback, useDeferredValue, useState } from "react";

import DayDetailSheet from "../components/day/DayDetailSheet";
import MonthCharts from "../components/month/MonthCharts";
import MonthGridCard from "../components/month/MonthGridCard";
import PlanCard from "../components/month/PlanCard";
import SelectionBar from "../components/month/SelectionBar";
import ScreenBackground from "../components/ui/ScreenBackground";
import ScreenTitle from "../components/ui/ScreenTitle";
import ScrollContent from "../components/ui/ScrollContent";
import StepButtons from "../components/ui/StepButtons";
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
  const toggleSelectedDate = useAppStore((state) => state.toggleSelectedDate);
  const month = chosenMonth ?? currentMonth;
  const overview = useQuery("getMonthOverview", month);
  const { summary, forecast, firstMonth, lastMonth } = overview;
  // The charts are below the fold, so they render after the grid.
  const deferredOverview = useDeferredValue(overview);
  const [detailDate, setDetailDate] = useState(null);

  const isSelecting = selectedDates !== null;
  const finishSelection = () => setMonthView({ selectedDates: null });
  useBackButton(useIsFocused() && isSelecting ? finishSelection : null);

  function stepMonth(step) {
    const nextMonth = addMonths(month, step);
    if (nextMonth < firstMonth || nextMonth > lastMonth) return;
    setMonthView({ month: nextMonth });
  }

  const handleDatePress = useCallback(
    (date) => {
      if (!isSelecting) return setDetailDate(date);
      haptics.playSelection();
      toggleSelectedDate(date);
    },
    [isSelecting, haptics, toggleSelectedDate],
  );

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
        <MonthCharts overview={deferredOverview} />
      </ScrollContent>
      {isSelecting && <SelectionBar selectedDates={selectedDates} onFinish={finishSelection} />}
      {detailDate && <DayDetailSheet date={detailDate} onClose={() => setDetailDate(null)} />}
    </ScreenBackground>
  );
}
