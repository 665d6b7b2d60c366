import Papa from "papaparse";

import { groupByKey } from "../domain/collections";
import { getMonth, getMonthEnd, getMonthStart } from "../domain/dates";
import { getElapsedMinutes, getLocalDate, getLocalTime } from "../domain/moments";
import { getOfficeLabel } from "../domain/offices";
import { DAY_TYPE_LABELS, SOURCE_LABELS } from "../utils/formatText";
import { findFirstTrackedDate, loadDays } from "./records";

const COLUMNS = [
  "Date",
  "Day type",
  "Counted",
  "Office",
  "Arrival",
  "Departure",
  "Minutes",
  "Source",
  "Note",
];

// Excel reads a file without a byte order mark in a legacy encoding.
const BYTE_ORDER_MARK = "\uFEFF";
// papaparse's default pattern misses a formula that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

function buildRow(day, visitCells, visitNote) {
  const overrideNote =
    day.forceCounted !== null && `${day.forceCounted ? "Counted" : "Excluded"} by hand`;
  return {
    Date: day.date,
    "Day type": DAY_TYPE_LABELS[day.type],
    Counted: day.isAttended ? "Yes" : "No",
    ...visitCells,
    Note: [day.holidayName, overrideNote, visitNote].filter(Boolean).join("; "),
  };
}

function buildVisitRow(day, { startMoment, endMoment, source, needsReview }, office) {
  const cells = {
    Office: getOfficeLabel(office),
    Arrival: getLocalTime(startMoment),
    Source: SOURCE_LABELS[source],
  };
  if (!endMoment) return buildRow(day, cells, "Still in the office");
  if (needsReview) return buildRow(day, cells, "Departure not confirmed");
  const endCells = {
    Departure: getLocalTime(endMoment),
    Minutes: getElapsedMinutes(startMoment, endMoment),
  };
  return buildRow(
    day,
    { ...cells, ...endCells },
    getLocalDate(endMoment) > day.date && "Left the next day",
  );
}

/** A day with no visit of its own has a row if it is counted, excluded or taken off. */
function buildRowsWithoutVisit(day) {
  const isDayOff =
    day.type !== "working" && (day.type !== "nonworking" || day.defaultType !== day.type);
  if (!day.isAttended && day.forceCounted === null && !isDayOff) return [];
  const cells = day.forceCounted === null ? {} : { Source: SOURCE_LABELS.manual };
  return [buildRow(day, cells, day.minutes > 0 && "Visit began the day before")];
}

function buildCsv(context) {
  const { visits, offices } = context.repositories;
  const officesById = new Map(offices.listAll().map((office) => [office.id, office]));
  const visitsByDate = groupByKey(visits.listAll(), (visit) => getLocalDate(visit.startMoment));
  const startDate = getMonthStart(getMonth(findFirstTrackedDate(context)));
  const endDate = [getMonthEnd(context.getCurrentMonth()), ...visitsByDate.keys()].sort().at(-1);
  const rows = loadDays(context, startDate, endDate).flatMap(
    (day) =>
      visitsByDate
        .get(day.date)
        ?.map((visit) => buildVisitRow(day, visit, officesById.get(visit.officeId))) ??
      buildRowsWithoutVisit(day),
  );
  return (
    BYTE_ORDER_MARK +
    Papa.unparse({ fields: COLUMNS, data: rows }, { escapeFormulae: FORMULA_PATTERN })
  );
}

export async function exportCsv(context) {
  await context.device.files.shareTextFile({
    name: `tallyday-${context.getToday()}.csv`,
    text: buildCsv(context),
    mimeType: "text/csv",
  });
}
