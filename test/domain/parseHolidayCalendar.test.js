import { parseHolidayCalendar } from "../../src/domain/parseHolidayCalendar";

const RANGE = { startDate: "2027-01-01", endDate: "2028-12-31" };

const createComponent = (name, lines) => [`BEGIN:${name}`, ...lines, `END:${name}`].join("\r\n");
const createEvent = (...lines) => createComponent("VEVENT", lines);
const createCalendar = (...lines) => `${createComponent("VCALENDAR", lines)}\r\n`;

const parseText = (text) => parseHolidayCalendar(text, RANGE);
const parseCalendar = (...lines) => parseText(createCalendar(...lines));
const listCalendarDates = (...lines) => parseCalendar(...lines).map(({ date }) => date);
const listEventDates = (...lines) => listCalendarDates(createEvent(...lines));

function expectRefusal(text, messagePart) {
  expect(() => parseText(text)).toThrow(
    expect.objectContaining({
      name: "ValidationError",
      field: "file",
      message: expect.stringContaining(messagePart),
    }),
  );
}

const CHRISTMAS_EVENT = createEvent("DTSTART;VALUE=DATE:20271225", "SUMMARY:Christmas Day");
const CHRISTMAS_CALENDAR = createCalendar(CHRISTMAS_EVENT);
const CHRISTMAS = { date: "2027-12-25", name: "Christmas Day" };

const OUTLOOK_ZONE = createComponent("VTIMEZONE", [
  "TZID:W. Europe Standard Time",
  createComponent("STANDARD", [
    "DTSTART:16011028T030000",
    "RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=10",
    "TZOFFSETFROM:+0200",
    "TZOFFSETTO:+0100",
  ]),
  createComponent("DAYLIGHT", [
    "DTSTART:16010325T020000",
    "RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=3",
    "TZOFFSETFROM:+0100",
    "TZOFFSETTO:+0200",
  ]),
]);
const OUTLOOK_TZID = 'TZID="W. Europe Standard Time"';

describe("text", () => {
  test.each([
    ["a BOM", `\uFEFF${CHRISTMAS_CALENDAR}`],
    ["a blank first line", `\r\n${CHRISTMAS_CALENDAR}`],
    ["LF line endings", CHRISTMAS_CALENDAR.replaceAll("\r\n", "\n")],
    ["CR line endings", CHRISTMAS_CALENDAR.replaceAll("\r\n", "\r")],
    ["trailing spaces", CHRISTMAS_CALENDAR.replaceAll("\r\n", " \r\n")],
    ["folded lines", CHRISTMAS_CALENDAR.replace("Christmas Day", "Chris\r\n\ttmas \r\n Day")],
    ["an empty RRULE", CHRISTMAS_CALENDAR.replace("SUMMARY", "RRULE:\r\nSUMMARY")],
    ["two calendars", createCalendar() + CHRISTMAS_CALENDAR],
  ])("accepts %s", (_, text) => {
    expect(parseText(text)).toEqual([CHRISTMAS]);
  });

  test.each([
    ["an empty file", " \n", "is empty"],
    ["another file type", '{"events":[]}', "isn’t a calendar"],
    ["a truncated file", CHRISTMAS_CALENDAR.slice(0, 50), "cut off"],
    ["a missing BEGIN line", CHRISTMAS_CALENDAR.replace("BEGIN:VEVENT", ""), "damaged"],
    ["a missing END line", CHRISTMAS_CALENDAR.replace("END:VEVENT", ""), "damaged"],
    ["a malformed line", createCalendar("stray text"), "“stray text”"],
  ])("refuses %s", (_, text, messagePart) => {
    expectRefusal(text, messagePart);
  });
});

describe("entries", () => {
  test("sorts by date and then by name", () => {
    const holidays = parseCalendar(
      CHRISTMAS_EVENT,
      createEvent("DTSTART:20270501", "SUMMARY:May Day"),
      createEvent("DTSTART:20270501", "SUMMARY:Labour Day"),
    );
    expect(holidays.map(({ name }) => name)).toEqual(["Labour Day", "May Day", "Christmas Day"]);
  });

  test("removes duplicates", () => {
    expect(parseCalendar(CHRISTMAS_EVENT, CHRISTMAS_EVENT)).toEqual([CHRISTMAS]);
  });

  test("returns [] when no event is in the range", () => {
    expect(listEventDates("DTSTART:20261231")).toEqual([]);
  });

  test.each([
    ["unescapes and trims", "SUMMARY: King\\, Jr.\\nDay ", "King, Jr. Day"],
    ["truncates", `SUMMARY:${"a".repeat(81)}`, `${"a".repeat(79)}…`],
    ["keeps surrogate pairs whole in", `SUMMARY:${"🎄".repeat(41)}`, `${"🎄".repeat(39)}…`],
    ["supplies", "LOCATION:Leeds", "Holiday"],
  ])("%s a name", (_, line, expectedName) => {
    expect(parseCalendar(createEvent("DTSTART:20270501", line))[0].name).toBe(expectedName);
  });

  test("omits a cancelled event", () => {
    expect(listEventDates("DTSTART:20270501", "STATUS:CANCELLED")).toEqual([]);
  });

  test("omits the events of a cancellation message", () => {
    expect(parseCalendar("METHOD:CANCEL", CHRISTMAS_EVENT)).toEqual([]);
  });
});

describe("event dates", () => {
  test.each([
    ["an absent DTEND", []],
    ["an equal DTEND", ["DTEND;VALUE=DATE:20271224"]],
    ["an exclusive DTEND", ["DTEND;VALUE=DATE:20271225"]],
    ["a one-day DURATION", ["DURATION:P1D"]],
  ])("gives one date for %s", (_, lines) => {
    expect(listEventDates("DTSTART;VALUE=DATE:20271224", ...lines)).toEqual(["2027-12-24"]);
  });

  test.each(["DTEND:20280102", "DURATION:P2D"])("lists each date up to %s", (line) => {
    expect(listEventDates("DTSTART:20271231", line)).toEqual(["2027-12-31", "2028-01-01"]);
  });

  test("clips an event lasting centuries to the range", () => {
    expect(listEventDates("DTSTART:18000101", "DTEND:99991231")).toHaveLength(731);
  });

  test.each([
    ["a TZID", `;${OUTLOOK_TZID}:20271224T000000`, `;${OUTLOOK_TZID}:20271225T000000`],
    ["floating times", ":20271224T090000", ":20271224T170000"],
    ["UTC midnights", ":20271224T000000Z", ":20271225T000000Z"],
    ["UTC up to 23:59:59", ":20271224T000000Z", ":20271224T235959Z"],
    ["Berlin midnights in UTC", ":20271223T230000Z", ":20271224T230000Z"],
    ["Auckland midnights in UTC", ":20271223T110000Z", ":20271224T110000Z"],
    ["Honolulu midnights in UTC", ":20271224T100000Z", ":20271225T100000Z"],
  ])("gives the local date of an event with %s", (_, start, end) => {
    expect(listEventDates(`DTSTART${start}`, `DTEND${end}`)).toEqual(["2027-12-24"]);
  });

  test("gives one date for a 25-hour day in UTC", () => {
    expect(listEventDates("DTSTART:20271030T220000Z", "DTEND:20271031T230000Z")).toEqual([
      "2027-10-31",
    ]);
  });

  test("converts a part-day UTC event to X-WR-TIMEZONE", () => {
    const event = createEvent("DTSTART:20261231T220000Z", "DTEND:20270101T060000Z");
    expect(listCalendarDates("X-WR-TIMEZONE:Australia/Sydney", event)).toEqual(["2027-01-01"]);
  });

  test.each([
    [[], "“Closed” has no date"],
    [["DTSTART:20270230"], "“Closed” has a date that can’t be read"],
    [["DTSTART:2027-05-01"], "“Closed” has a date that can’t be read"],
    [["DTSTART:20270501", "EXDATE:soon"], "“Closed” has a date that can’t be read"],
    [["DTSTART:20270501", "DURATION:long"], "“Closed” has a length that can’t be read"],
    [["DTSTART:20270501", "DTEND:20270430"], "“Closed” ends before it starts"],
    [["DTSTART;TZID=Mars:20270501T000000", "DTEND:20270502T000000Z"], "time zone, “Mars”"],
  ])("refuses an event with %j", (lines, messagePart) => {
    expectRefusal(createCalendar(createEvent("SUMMARY:Closed", ...lines)), messagePart);
  });
});

describe("recurrence rules", () => {
  test.each([
    ["20020704", "FREQ=YEARLY", ["2027-07-04", "2028-07-04"]],
    ["20240229", "FREQ=YEARLY", ["2028-02-29"]],
    [
      "20041102",
      "FREQ=YEARLY;INTERVAL=4;BYMONTH=11;BYDAY=TU;BYMONTHDAY=2,3,4,5,6,7,8",
      ["2028-11-07"],
    ],
    ["20021128", "FREQ=YEARLY;BYMONTH=11;BYDAY=+4TH;", ["2027-11-25", "2028-11-23"]],
    ["20020527", "FREQ=YEARLY;BYMONTH=5;BYDAY=-1MO", ["2027-05-31", "2028-05-29"]],
    ["20260518", "FREQ=YEARLY;BYDAY=20MO", ["2027-05-17", "2028-05-15"]],
    ["20260511", "FREQ=YEARLY;BYWEEKNO=20;BYDAY=MO", ["2027-05-17", "2028-05-15"]],
    ["20260913", "FREQ=YEARLY;BYYEARDAY=256", ["2027-09-13", "2028-09-12"]],
    ["20250501", "FREQ=YEARLY;COUNT=3", ["2027-05-01"]],
    ["20250501", "FREQ=YEARLY;UNTIL=20270501", ["2027-05-01"]],
    ["20270131", "FREQ=MONTHLY;COUNT=2", ["2027-01-31", "2027-03-31"]],
    ["20270131", "FREQ=MONTHLY;BYMONTHDAY=-1;COUNT=2", ["2027-01-31", "2027-02-28"]],
    [
      "20270129",
      "FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1;COUNT=2",
      ["2027-01-29", "2027-02-26"],
    ],
    ["20261211", "FREQ=WEEKLY;INTERVAL=2;UNTIL=20270131", ["2027-01-08", "2027-01-22"]],
    ["20270105", "FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,SU;COUNT=2", ["2027-01-05", "2027-01-10"]],
    [
      "20270105",
      "FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,SU;COUNT=2;WKST=SU",
      ["2027-01-05", "2027-01-17"],
    ],
    ["20281229", "FREQ=DAILY;INTERVAL=2;COUNT=999999999", ["2028-12-29", "2028-12-31"]],
    ["20270101", "FREQ=DAILY;INTERVAL=999999999999", ["2027-01-01"]],
    ["20270101", "FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30", ["2027-01-01"]],
    ["20270101", "FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30", ["2027-01-01"]],
  ])("expands DTSTART %s with %s", (start, rule, expectedDates) => {
    expect(listEventDates(`DTSTART;VALUE=DATE:${start}`, `RRULE:${rule}`)).toEqual(expectedDates);
  });

  test("includes the end of an occurrence that starts before the range", () => {
    expect(
      listEventDates("DTSTART:20201224", "DTEND:20210102", "RRULE:FREQ=YEARLY;UNTIL=20261231"),
    ).toEqual(["2027-01-01"]);
  });

  test.each([
    [";VALUE=DATE:20270701", "20270701T220000Z", "2027-07-02"],
    [";VALUE=DATE:20270701", "20270702T235959Z", "2027-07-02"],
    [";VALUE=DATE:20270701", "20270703T035959Z", "2027-07-02"],
    [`;${OUTLOOK_TZID}:20270701T000000`, "20270701T220000Z", "2027-07-02"],
    [`;${OUTLOOK_TZID}:20271201T000000`, "20271202T225959Z", "2027-12-02"],
    [";TZID=America/New_York:20270701T000000", "20270703T035959Z", "2027-07-02"],
  ])("ends a daily rule from DTSTART%s with UNTIL=%s on %s", (start, until, expectedDate) => {
    const event = createEvent(`DTSTART${start}`, `RRULE:FREQ=DAILY;UNTIL=${until}`);
    expect(listCalendarDates(OUTLOOK_ZONE, event).at(-1)).toBe(expectedDate);
  });

  test.each([
    ["RRULE:FREQ=SECONDLY", "repeats by the hour, minute or second"],
    ["RRULE:FREQ=DAILY;BYHOUR=9,17", "repeats by the hour, minute or second"],
    ["RRULE:FREQ=YEARLY;RSCALE=CHINESE", "repeats in a way that can’t be imported"],
    ["RRULE:INTERVAL=2", "repeat setting that can’t be read"],
    ["RRULE:FREQ=DAILY;COUNT=0", "repeat setting that can’t be read"],
    ["RRULE:FREQ=FORTNIGHTLY", "“RRULE:FREQ=FORTNIGHTLY”"],
    ["EXRULE:FREQ=WEEKLY", "skips dates"],
    ["RECURRENCE-ID;RANGE=THISANDFUTURE:20270101", "changes its later dates"],
  ])("refuses %s", (line, messagePart) => {
    expectRefusal(createCalendar(createEvent("DTSTART:20270101", line)), messagePart);
  });

  test("refuses rules that exceed MAX_RECURRENCE_STEP_COUNT", () => {
    const event = createEvent("DTSTART:20200101", "RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30");
    expectRefusal(createCalendar(...Array(1000).fill(event)), "too many repeating events");
  });

  test("refuses events that exceed MAX_DATE_COUNT", () => {
    const event = createEvent("DTSTART:20200101", "DTEND:20400101");
    expectRefusal(createCalendar(...Array(20).fill(event)), "too many dates");
  });
});

describe("recurrence exceptions", () => {
  const SERIES_LINES = [
    "UID:summer",
    "SUMMARY:Summer Friday",
    "DTSTART;VALUE=DATE:20270702",
    "RRULE:FREQ=WEEKLY;COUNT=2",
  ];
  const SERIES_EVENT = createEvent(...SERIES_LINES);
  const MOVED_EVENT = createEvent("UID:summer", "RECURRENCE-ID:20270709", "DTSTART:20270712");

  test.each(["EXDATE;VALUE=DATE:20270702,20270716", "EXDATE:20270701T220000Z"])(
    "omits the occurrence of %s",
    (line) => {
      expect(listEventDates(...SERIES_LINES, line)).toEqual(["2027-07-09"]);
    },
  );

  test("converts a UTC EXDATE to the zone of DTSTART", () => {
    const event = createEvent(
      `DTSTART;${OUTLOOK_TZID}:20270702T000000`,
      "RRULE:FREQ=WEEKLY;COUNT=2",
      "EXDATE:20270708T220000Z",
    );
    expect(listCalendarDates(OUTLOOK_ZONE, event)).toEqual(["2027-07-02"]);
  });

  test.each([
    "RDATE;VALUE=DATE:20270802,20270803",
    "RDATE;VALUE=PERIOD:20270802T000000/P2D",
    "RDATE;VALUE=PERIOD:20270802T000000/20270804T000000",
  ])("adds the dates of %s", (line) => {
    expect(listEventDates("DTSTART:20260802", line)).toEqual(["2027-08-02", "2027-08-03"]);
  });

  test("moves an overridden occurrence and keeps its name", () => {
    expect(parseCalendar(MOVED_EVENT, SERIES_EVENT)).toEqual([
      { date: "2027-07-02", name: "Summer Friday" },
      { date: "2027-07-12", name: "Summer Friday" },
    ]);
  });

  test("omits a cancelled occurrence", () => {
    const override = createEvent("UID:summer", "RECURRENCE-ID:20270709", "STATUS:CANCELLED");
    expect(listCalendarDates(SERIES_EVENT, override)).toEqual(["2027-07-02"]);
  });

  test("omits the overrides of a cancelled series", () => {
    expect(
      listCalendarDates(createEvent(...SERIES_LINES, "STATUS:CANCELLED"), MOVED_EVENT),
    ).toEqual([]);
  });

  test("keeps an occurrence that an override of another UID names", () => {
    const otherOverride = MOVED_EVENT.replace("UID:summer", "UID:other");
    expect(listCalendarDates(SERIES_EVENT, otherOverride)).toContain("2027-07-09");
  });

  test("keeps unrelated events that share a UID", () => {
    const events = ["20270501", "20270502"].map((date) => createEvent("UID:1", `DTSTART:${date}`));
    expect(listCalendarDates(...events)).toEqual(["2027-05-01", "2027-05-02"]);
  });
});
