import { addDays } from "../domain/dates";
import { countAttendanceByWeekday, forecastPlan, suggestPlanDates } from "../domain/planning";
import { writeOverrides } from "./dayOverrides";
import { loadDays, loadMonthSummary } from "./records";
import { commitChange } from "./transactions";

const LOOKBACK_DAY_COUNT = 12 * 7;

/** Plans the days that `month` is short, and returns their dates. */
export function planSuggestedDays(context, month) {
  return commitChange(context, () => {
    const today = context.getToday();
    const recentDays = loadDays(context, addDays(today, 1 - LOOKBACK_DAY_COUNT), today);
    const dates = suggestPlanDates(loadMonthSummary(context, month), {
      today,
      firstWeekday: context.device.locale.getFirstWeekday(),
      attendanceByWeekday: countAttendanceByWeekday(recentDays),
    });
    writeOverrides(context, dates, { planned: true });
    return dates;
  });
}

export function clearPlan(context, month) {
  commitChange(context, () => {
    const { plannedDates } = forecastPlan(loadMonthSummary(context, month));
    writeOverrides(context, plannedDates, { planned: false });
  });
}
