import ICAL from "ical.js";

import { formatHolidayName } from "../formatHolidayName";
import { ValidationError } from "../ValidationError";

const EMPTY_PROPERTY_PATTERN = /^[^:]*:$/;

// ICAL.parse rejects a BOM and CR line endings, and keeps trailing spaces in component names.
// trim() removes the BOM.
function listContentLines(text) {
  return text
    .replace(/[\r\n]+/g, "\n")
    .replace(/\n[ \t]/g, "")
    .split("\n")
    .map((line) => line.trim())
    .filter((line) => line !== "" && !EMPTY_PROPERTY_PATTERN.test(line));
}

// ICAL.parse drops events without an error when a BEGIN line is missing.
function validateStructure(lines) {
  const countLines = (pattern) => lines.filter((line) => pattern.test(line)).length;
  if (lines.length === 0) {
    throw new ValidationError("file", "This file is empty. Export the calendar again.");
  }
  if (!/^BEGIN:VCALENDAR$/i.test(lines[0])) {
    throw new ValidationError("file", "This file isn’t a calendar. Choose an .ics file.");
  }
  if (countLines(/^END:VCALENDAR$/i) < countLines(/^BEGIN:VCALENDAR$/i)) {
    throw new ValidationError(
      "file",
      "This calendar is cut off before its end. Download or export it again.",
    );
  }
  if (countLines(/^BEGIN:/i) !== countLines(/^END:/i) || !/^END:VCALENDAR$/i.test(lines.at(-1))) {
    throw createDamagedFileError();
  }
}

function createDamagedFileError() {
  return new ValidationError("file", "This calendar is damaged. Download or export it again.");
}

function isUnreadableLine(line) {
  if (/^(BEGIN|END):/i.test(line)) return false;
  try {
    ICAL.parse.property(line);
    return false;
  } catch {
    return true;
  }
}

/** Returns an ICAL.Component for each VCALENDAR in `text`. */
export function parseCalendars(text) {
  const lines = listContentLines(text);
  validateStructure(lines);
  try {
    const jCal = ICAL.parse(lines.join("\n"));
    // ICAL.parse returns a single root component as it is, and several in an array.
    return (Array.isArray(jCal[0]) ? jCal : [jCal]).map((root) => new ICAL.Component(root));
  } catch {
    const line = lines.find(isUnreadableLine);
    if (!line) throw createDamagedFileError();
    throw new ValidationError(
      "file",
      `This calendar has a line that can’t be read: “${formatHolidayName(line)}”.`,
    );
  }
}
