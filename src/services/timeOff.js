import { splitIntoRuns } from "../domain/collections";
import { listDates } from "../domain/dates";
import { isPtoDay, isWorkingDay } from "../domain/days";
import { validateDateRange } from "../domain/fieldValues";
import { selectWorkingDates, writeOverrides } from "./dayOverrides";
import { loadDays } from "./records";
import { commitChange } from "./transactions";

/** Returns the year's PTO as ranges, which run on across weekends and holidays. */
export function listTimeOff(context, year) {
  const days = loadDays(context, `${year}-01-01`, `${year}-12-31`);
  const workingOrPtoDays = days.filter((day) => isWorkingDay(day) || isPtoDay(day));
  return splitIntoRuns(workingOrPtoDays, (previous, day) => previous.type === day.type)
    .filter((run) => isPtoDay(run[0]))
    .map((run) => ({ startDate: run[0].date, endDate: run.at(-1).date, dayCount: run.length }));
}

export function addTimeOff(context, { startDate, endDate }) {
  validateDateRange(startDate, endDate);
  const dates = selectWorkingDates(context, listDates(startDate, endDate), "endDate");
  commitChange(context, () => writeOverrides(context, dates, { type: "pto" }));
}

export function removeTimeOff(context, { startDate, endDate }) {
  commitChange(context, () => {
    const ptoDates = loadDays(context, startDate, endDate)
      .filter(isPtoDay)
      .map((day) => day.date);
    writeOverrides(context, ptoDates, { type: null });
  });
}
