import { ValidationError } from "../domain/ValidationError";
import { isSupportedDate } from "../domain/dates";
import { DAY_TYPES, EMPTY_OVERRIDE, isPtoDay, isWorkingDay } from "../domain/days";
import { loadDays } from "./records";
import { recalculateSnapshots } from "./snapshots";
import { commitChange } from "./transactions";

/** Merges `changes` into the override of each date. Runs inside a transaction. */
export function writeOverrides(context, dates, changes) {
  const { overrides } = context.repositories;
  for (const date of dates) {
    const [stored] = overrides.listBetween(date, date);
    overrides.save({ ...EMPTY_OVERRIDE, ...stored, ...changes, date });
  }
  recalculateSnapshots(context, dates);
}

function validateDates(dates) {
  if (dates.length === 0 || !dates.every(isSupportedDate)) {
    throw new ValidationError("date", "Choose a date.");
  }
}

function validateChanges(context, dates, { type, forceCounted, planned }) {
  const today = context.getToday();
  if (type && !DAY_TYPES.includes(type)) throw new ValidationError("type", "Choose a day type.");
  if (typeof forceCounted === "boolean" && dates.some((date) => date > today)) {
    throw new ValidationError(
      "forceCounted",
      "A future day can’t be counted yet. Plan it instead.",
    );
  }
  if (planned && dates.some((date) => date < today)) {
    throw new ValidationError("planned", "A day in the past can’t be planned.");
  }
}

function saveDayOverrides(context, dates, changes) {
  validateChanges(context, dates, changes);
  commitChange(context, () => writeOverrides(context, dates, changes));
}

/** Sets `type`, `forceCounted` and `planned`. An absent field keeps its value; null clears it. */
export function saveDayOverride(context, { date, type, forceCounted, planned }) {
  validateDates([date]);
  const givenEntries = Object.entries({ type, forceCounted, planned }).filter(
    ([, value]) => value !== undefined,
  );
  saveDayOverrides(context, [date], Object.fromEntries(givenEntries));
}

/** PTO or a plan on a weekend or holiday would change nothing, so those dates are skipped. */
export function selectWorkingDates(context, dates, field) {
  const sortedDates = [...dates].sort();
  const days = loadDays(context, sortedDates[0], sortedDates.at(-1)).filter((day) =>
    dates.includes(day.date),
  );
  const workingDates = days.filter(isWorkingDay).map((day) => day.date);
  if (workingDates.length > 0) return workingDates;
  const hasPto = days.some(isPtoDay);
  throw new ValidationError(
    field,
    hasPto ? "You already have these days off." : "None of these days is a working day.",
  );
}

/** `mark` is "office", "pto", "planned" or "clear". */
export function markDays(context, dates, mark) {
  validateDates(dates);
  if (mark === "office") saveDayOverrides(context, dates, { forceCounted: true });
  else if (mark === "clear") saveDayOverrides(context, dates, EMPTY_OVERRIDE);
  else {
    const changes = mark === "pto" ? { type: "pto", forceCounted: null } : { planned: true };
    saveDayOverrides(context, selectWorkingDates(context, dates, "date"), changes);
  }
}
