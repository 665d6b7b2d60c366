// MIGRATIONS[n] takes the schema from `PRAGMA user_version` n to n + 1. A released migration
// never changes.
export const MIGRATIONS = [
  `
  CREATE TABLE Policy (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    type TEXT NOT NULL CHECK (type IN ('per_week', 'per_month', 'percent')),
    value REAL NOT NULL CHECK (value > 0 AND value <= 100),
    workdays TEXT NOT NULL,
    rounding TEXT NOT NULL CHECK (rounding IN ('up', 'down', 'nearest')),
    minMinutes INTEGER NOT NULL CHECK (minMinutes BETWEEN 1 AND 1440),
    prorateForLeave INTEGER NOT NULL CHECK (prorateForLeave IN (0, 1)),
    evaluationPeriod TEXT NOT NULL,
    requiredWeekdays TEXT NOT NULL,
    effectiveFrom TEXT NOT NULL UNIQUE CHECK (effectiveFrom LIKE '____-__-01')
  );

  CREATE TABLE Office (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
    lat REAL NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng REAL NOT NULL CHECK (lng BETWEEN -180 AND 180),
    radiusM INTEGER NOT NULL CHECK (radiusM BETWEEN 100 AND 1000),
    active INTEGER NOT NULL CHECK (active IN (0, 1)),
    createdAt TEXT NOT NULL
  );

  CREATE TABLE Visit (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    officeId INTEGER NOT NULL REFERENCES Office (id),
    startMs INTEGER NOT NULL,
    startOffsetMinutes INTEGER NOT NULL,
    endMs INTEGER CHECK (endMs >= startMs),
    endOffsetMinutes INTEGER CHECK ((endMs IS NULL) = (endOffsetMinutes IS NULL)),
    endReason TEXT
      CHECK (endReason IN ('exit', 'initial_state', 'switch', 'arrival', 'limit', 'user')),
    repeatedEnterMs INTEGER,
    repeatedEnterOffsetMinutes INTEGER,
    source TEXT NOT NULL CHECK (source IN ('auto', 'manual')),
    needsReview INTEGER NOT NULL CHECK (needsReview IN (0, 1)),
    deleted INTEGER NOT NULL CHECK (deleted IN (0, 1)),
    createdMs INTEGER NOT NULL,
    arrivalNotified INTEGER NOT NULL CHECK (arrivalNotified IN (0, 1)),
    calendarId TEXT,
    calendarEventId TEXT,
    calendarPending INTEGER NOT NULL DEFAULT 0 CHECK (calendarPending IN (0, 1)),
    calendarMissingCount INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX VisitByStart ON Visit (startMs) WHERE deleted = 0;
  CREATE UNIQUE INDEX SingleOpenVisit ON Visit (deleted) WHERE endMs IS NULL AND deleted = 0;
  CREATE INDEX VisitNeedingReview ON Visit (needsReview, startMs)
    WHERE needsReview = 1 AND deleted = 0;
  CREATE INDEX VisitPendingInCalendar ON Visit (calendarPending) WHERE calendarPending = 1;

  CREATE TABLE Presence (
    officeId INTEGER PRIMARY KEY REFERENCES Office (id),
    enteredMs INTEGER NOT NULL,
    date TEXT NOT NULL
  );

  CREATE TABLE DayOverride (
    date TEXT PRIMARY KEY,
    type TEXT CHECK (type IN ('working', 'holiday', 'pto', 'nonworking')),
    forceCounted INTEGER CHECK (forceCounted IN (0, 1)),
    planned INTEGER NOT NULL CHECK (planned IN (0, 1))
  ) WITHOUT ROWID;

  CREATE TABLE Holiday (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    date TEXT NOT NULL,
    name TEXT NOT NULL CHECK (length(name) > 0),
    source TEXT NOT NULL CHECK (source IN ('manual', 'public', 'imported')),
    UNIQUE (date, name)
  );

  CREATE TABLE MonthSnapshot (
    month TEXT PRIMARY KEY,
    policyId INTEGER NOT NULL REFERENCES Policy (id),
    available INTEGER NOT NULL,
    target INTEGER NOT NULL,
    attended INTEGER NOT NULL,
    met INTEGER NOT NULL CHECK (met IN (0, 1)),
    rawTargetNumerator INTEGER NOT NULL,
    rawTargetDenominator INTEGER NOT NULL,
    timedDayCount INTEGER NOT NULL,
    timedMinutes INTEGER NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE ScheduledNotification (
    id TEXT PRIMARY KEY,
    timeMs INTEGER NOT NULL,
    body TEXT
  ) WITHOUT ROWID;

  CREATE TABLE Settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    onboarded INTEGER NOT NULL DEFAULT 0,
    trackingStartDate TEXT,
    lastDetectedMs INTEGER,
    notifyArrive INTEGER NOT NULL DEFAULT 1,
    notifyLeave INTEGER NOT NULL DEFAULT 1,
    notifyReminder INTEGER NOT NULL DEFAULT 0,
    calendarSyncOn INTEGER NOT NULL DEFAULT 0,
    calendarId TEXT,
    calendarTitle TEXT,
    calendarNotice TEXT CHECK (calendarNotice IN ('denied', 'missing')),
    publicHolidays TEXT NOT NULL DEFAULT 'null'
  );
  INSERT INTO Settings (id) VALUES (1);
  `,
];
