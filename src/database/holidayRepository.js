import { insertRow } from "./statements";

export function createHolidayRepository(database) {
  return {
    listAll: () => database.getAllSync("SELECT * FROM Holiday ORDER BY date, name"),

    listBetween: (startDate, endDate) =>
      database.getAllSync("SELECT * FROM Holiday WHERE date BETWEEN ? AND ? ORDER BY date, name", [
        startDate,
        endDate,
      ]),

    find: (id) => database.getFirstSync("SELECT * FROM Holiday WHERE id = ?", [id]),

    findNext: (date) =>
      database.getFirstSync("SELECT * FROM Holiday WHERE date >= ? ORDER BY date LIMIT 1", [date]),

    /**
     * Adds nothing if the date has a holiday of that name. A public holiday that the user adds
     * again becomes the user's, so that it outlives a change of country.
     */
    add({ date, name, source }) {
      insertRow(
        database,
        "Holiday",
        { date, name, source },
        "ON CONFLICT (date, name) DO UPDATE SET source = excluded.source WHERE source = 'public'",
      );
    },

    remove: (id) => database.runSync("DELETE FROM Holiday WHERE id = ?", [id]),

    removePublicOutside: (startDate, endDate) =>
      database.runSync("DELETE FROM Holiday WHERE source = 'public' AND date NOT BETWEEN ? AND ?", [
        startDate,
        endDate,
      ]),
  };
}
