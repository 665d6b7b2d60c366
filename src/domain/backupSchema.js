// The shape of a version 1 backup file. docs/privacy.md describes the fields.

import * as v from "valibot";

import { isSupportedDate } from "./dates";
import { DAY_TYPES } from "./days";
import { parseTimestamp } from "./moments";

export const BACKUP_FORMAT = "tallyday-backup";
export const BACKUP_VERSION = 1;

const DateSchema = v.pipe(v.string(), v.check(isSupportedDate));
const IdSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(1));

const TimestampSchema = v.pipe(
  v.string(),
  v.check(
    (timestamp) =>
      isSupportedDate(timestamp.slice(0, 10)) && parseTimestamp(timestamp, () => 0) !== null,
  ),
);

const PolicySchema = v.object({
  effectiveFrom: v.pipe(DateSchema, v.endsWith("-01")),
  type: v.string(),
  value: v.number(),
  workdays: v.array(v.number()),
  rounding: v.string(),
  minMinutes: v.number(),
  prorateForLeave: v.boolean(),
  evaluationPeriod: v.looseObject({ type: v.string() }),
  requiredWeekdays: v.array(v.number()),
});

const OfficeSchema = v.object({
  id: IdSchema,
  name: v.string(),
  lat: v.number(),
  lng: v.number(),
  radiusM: v.number(),
  active: v.boolean(),
  createdAt: TimestampSchema,
});

const VisitSchema = v.object({
  id: IdSchema,
  officeId: IdSchema,
  start: TimestampSchema,
  end: v.nullable(TimestampSchema),
  repeatedEnter: v.nullable(TimestampSchema),
  source: v.picklist(["auto", "manual"]),
  needsReview: v.boolean(),
  createdAt: TimestampSchema,
});

const DayOverrideSchema = v.object({
  date: DateSchema,
  type: v.nullable(v.picklist(DAY_TYPES)),
  forceCounted: v.nullable(v.boolean()),
  planned: v.boolean(),
});

const HolidaySchema = v.object({
  date: DateSchema,
  name: v.pipe(v.string(), v.nonEmpty()),
  source: v.picklist(["manual", "public", "imported"]),
});

const SettingsSchema = v.object({
  trackingStartDate: DateSchema,
  notifyArrive: v.boolean(),
  notifyLeave: v.boolean(),
  notifyReminder: v.boolean(),
  publicHolidays: v.nullable(
    v.object({
      countryCode: v.string(),
      regionCode: v.nullable(v.string()),
      excludedKeys: v.array(v.string()),
      removedDates: v.array(DateSchema),
      endDate: DateSchema,
    }),
  ),
});

export const BackupSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.literal(BACKUP_VERSION),
  exportedAt: TimestampSchema,
  settings: SettingsSchema,
  policies: v.pipe(v.array(PolicySchema), v.nonEmpty()),
  offices: v.array(OfficeSchema),
  visits: v.array(VisitSchema),
  dayOverrides: v.array(DayOverrideSchema),
  holidays: v.array(HolidaySchema),
});
