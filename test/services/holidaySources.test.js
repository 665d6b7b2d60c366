import { createLondonApp, expectRefusal, setToday } from "../support/createLondonApp";
import { getDay, readAllRows } from "../support/createTestApp";

let app;
let services;

beforeEach(async () => {
  app = await createLondonApp("2027-03-01");
  ({ services } = app);
});

const listDates = (year) => services.listHolidays(year).map(({ startDate }) => startDate);

describe("public holidays", () => {
  const ENGLAND = { countryCode: "GB", regionCode: "ENG" };
  const GOOD_FRIDAY = { date: "2027-03-26", name: "Good Friday" };

  function removeGoodFriday() {
    const { ids } = services.listHolidays(2027).find(({ name }) => name === GOOD_FRIDAY.name);
    services.removeHolidays(ids);
  }

  test("lower the available days", () => {
    services.savePublicHolidays(ENGLAND);
    expect(services.getMonthSummary("2027-03").available).toBe(21);
  });

  test("apply to an earlier month that is filled in afterwards", () => {
    services.savePublicHolidays(ENGLAND);
    services.markDays(["2027-01-05"], "office");
    expect(services.listMonthSnapshots().at(-1)).toMatchObject({ month: "2027-01", available: 20 });
  });

  test("follow in later years with the same ticks", () => {
    services.savePublicHolidays({ ...ENGLAND, excludedKeys: ["easter-monday"] });
    setToday(app, "2030-04-01");
    const types = ["2030-04-19", "2030-04-22"].map((date) => getDay(app, date).type);
    expect(types).toEqual(["holiday", "working"]);
  });

  test("apply to years in which the app never ran", () => {
    services.savePublicHolidays(ENGLAND);
    setToday(app, "2030-01-15");
    expect(services.listMonthSnapshots()[0]).toMatchObject({ month: "2029-12", available: 19 });
  });

  test("stay removed when a later year is added", () => {
    services.savePublicHolidays(ENGLAND);
    removeGoodFriday();
    setToday(app, "2028-01-05");
    expect(listDates(2027)).not.toContain(GOOD_FRIDAY.date);
  });

  test("stay removed when the selection is saved again", () => {
    services.savePublicHolidays(ENGLAND);
    removeGoodFriday();
    services.savePublicHolidays(ENGLAND);
    expect(listDates(2027)).not.toContain(GOOD_FRIDAY.date);
  });

  test("stay removed when they had also been imported", () => {
    services.savePublicHolidays(ENGLAND);
    services.importHolidays([GOOD_FRIDAY]);
    removeGoodFriday();
    services.savePublicHolidays(ENGLAND);
    expect(listDates(2027)).not.toContain(GOOD_FRIDAY.date);
  });

  test("are previewed without the removed ones", () => {
    services.savePublicHolidays(ENGLAND);
    removeGoodFriday();
    expect(services.previewPublicHolidays(ENGLAND)[0].name).toBe("Easter Monday");
  });

  test("are not added to an ended month", () => {
    setToday(app, "2027-04-10");
    services.savePublicHolidays(ENGLAND);
    expect(services.getMonthSummary("2027-03").available).toBe(23);
  });

  test("remain in ended months only when switched off", () => {
    services.savePublicHolidays(ENGLAND);
    setToday(app, "2027-04-10");
    services.removePublicHolidays();
    expect([2027, 2028].flatMap(listDates)).toEqual(["2027-03-26", "2027-03-29"]);
  });

  test("are replaced from the current month when the country changes", () => {
    services.savePublicHolidays(ENGLAND);
    setToday(app, "2027-07-01");
    services.savePublicHolidays({ countryCode: "FR" });
    const types = ["2027-03-26", "2027-07-14", "2027-08-30"].map((date) => getDay(app, date).type);
    expect(types).toEqual(["holiday", "holiday", "working"]);
  });

  test("leave the user's own entry when switched off", () => {
    services.savePublicHolidays(ENGLAND);
    services.addHolidays({ startDate: GOOD_FRIDAY.date, name: GOOD_FRIDAY.name });
    services.removePublicHolidays();
    expect(listDates(2027)).toEqual([GOOD_FRIDAY.date]);
  });

  test.each([
    [{ countryCode: "XX" }, "countryCode", /country/],
    [{ countryCode: "GB" }, "regionCode", /region/],
    [{ countryCode: "FR", regionCode: "ENG" }, "regionCode", /region/],
  ])("refuse the selection %j", (selection, field, pattern) =>
    expectRefusal(app, () => services.savePublicHolidays(selection), field, pattern),
  );
});

describe("a calendar import", () => {
  const buildCalendar = (date) =>
    [
      "BEGIN:VCALENDAR",
      "BEGIN:VEVENT",
      `DTSTART;VALUE=DATE:${date}`,
      "SUMMARY:Founders’ Day",
      "END:VEVENT",
      "END:VCALENDAR",
    ].join("\r\n");
  const CALENDAR_TEXT = buildCalendar("20270312");

  function pickFile(file) {
    app.device.files.setPickedFile({ name: "company.ics", text: CALENDAR_TEXT, ...file });
    return services.pickHolidayCalendar();
  }

  test("returns the entries without storing them", async () => {
    const entries = [{ date: "2027-03-12", name: "Founders’ Day" }];
    expect(await pickFile()).toEqual({ fileName: "company.ics", entries });
    expect(listDates(2027)).toEqual([]);
  });

  test("stores the entries that were kept", async () => {
    services.importHolidays((await pickFile()).entries);
    expect(getDay(app, "2027-03-12")).toMatchObject({
      type: "holiday",
      holidayName: "Founders’ Day",
    });
  });

  test("adds nothing the second time", async () => {
    services.importHolidays((await pickFile()).entries);
    const rowsBefore = readAllRows(app).Holiday;
    services.importHolidays((await pickFile()).entries);
    expect(readAllRows(app).Holiday).toEqual(rowsBefore);
  });

  test("returns null when the picker is cancelled", async () => {
    expect(await services.pickHolidayCalendar()).toBeNull();
  });

  test("accepts a file of exactly 5 MB", async () => {
    expect((await pickFile({ sizeBytes: 5 * 1024 * 1024 })).entries).toHaveLength(1);
  });

  test.each([
    ["a file over 5 MB", { sizeBytes: 5 * 1024 * 1024 + 1 }, /at most 5 MB/],
    ["another kind of file", { text: "Date,Name\n2027-03-12,Founders’ Day" }, /calendar/],
    ["dates in ended months only", { text: buildCalendar("20270212") }, /no dates from March 2027/],
  ])("refuses %s", (_, file, pattern) => expectRefusal(app, () => pickFile(file), "file", pattern));

  test("refuses a file that cannot be read as text", () => {
    const readText = () => Promise.reject(new Error("Invalid UTF-8"));
    app.device.files.pickFile = async () => ({ name: "photo.heic", sizeBytes: 10, readText });
    return expectRefusal(app, services.pickHolidayCalendar, "file", /read as text/);
  });
});
