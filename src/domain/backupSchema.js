// The shape of a version 1 backup file. docs/privacy.md describes the fields.

import {
  array,
  boolean,
  enums,
  integer,
  literal,
  nonempty,
  nullable,
  number,
  object,
  pattern,
  refine,
  size,
  string,
  type,
} from "superstruct";

import { isSupportedDate } from "./dates";
import { DAY_TYPES } from "./days";
import { parseTimestamp } from "./moments";

export const BACKUP_FORMAT = "tallyday-backup";
export const BACKUP_VERSION = 1;

const DateSchema = refine(string(), "date", isSupportedDate);
const IdSchema = size(integer(), 1, Number.MAX_SAFE_INTEGER);

const TimestampSchema = refine(
  string(),
  "timestamp",
  (timestamp) =>
    isSupportedDate(timestamp.slice(0, 10)) && parseTimestamp(timestamp, () => 0) !== null,
);

const PolicySchema = object({
  effectiveFrom: pattern(DateSchema, /-01$/),
  type: string(),
  value: number(),
  workdays: array(number()),
  rounding: string(),
  minMinutes: number(),
  prorateForLeave: boolean(),
  evaluationPeriod: type({ type: string() }),
  requiredWeekdays: array(number()),
});

const OfficeSchema = object({
  id: IdSchema,
  name: string(),
  lat: number(),
  lng: number(),
  radiusM: number(),
  active: boolean(),
  createdAt: TimestampSchema,
});

const VisitSchema = object({
  id: IdSchema,
  officeId: IdSchema,
  start: TimestampSchema,
  end: nullable(TimestampSchema),
  repeatedEnter: nullable(TimestampSchema),
  source: enums(["auto", "manual"]),
  needsReview: boolean(),
  createdAt: TimestampSchema,
});

const DayOverrideSchema = object({
  date: DateSchema,
  type: nullable(enums(DAY_TYPES)),
  forceCounted: nullable(boolean()),
  planned: boolean(),
});

const HolidaySchema = object({
  date: DateSchema,
  name: nonempty(string()),
  source: enums(["manual", "public", "imported"]),
});

const SettingsSchema = object({
  trackingStartDate: DateSchema,
  notifyArrive: boolean(),
  notifyLeave: boolean(),
  notifyReminder: boolean(),
  publicHolidays: nullable(
    object({
      countryCode: string(),
      regionCode: nullable(string()),
      excludedKeys: array(string()),
      removedDates: array(DateSchema),
      endDate: DateSchema,
    }),
  ),
});

export const BackupSchema = object({
  format: literal(BACKUP_FORMAT),
  version: literal(BACKUP_VERSION),
  exportedAt: TimestampSchema,
  settings: SettingsSchema,
  policies: nonempty(array(PolicySchema)),
  offices: array(OfficeSchema),
  visits: array(VisitSchema),
  dayOverrides: array(DayOverrideSchema),
  holidays: array(HolidaySchema),
});
