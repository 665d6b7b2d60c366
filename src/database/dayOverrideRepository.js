import { upsertRow } from "./statements";

function toOverride({ date, type, forceCounted, planned }) {
  return {
    date,
    type,
    forceCounted: forceCounted === null ? null : forceCounted === 1,
    planned: planned === 1,
  };
}

export function createDayOverrideRepository(database) {
  return {
    listAll: () => database.getAllSync("SELECT * FROM DayOverride ORDER BY date").map(toOverride),

    listBetween: (startDate, endDate) =>
      database
        .getAllSync("SELECT * FROM DayOverride WHERE date BETWEEN ? AND ? ORDER BY date", [
          startDate,
          endDate,
        ])
        .map(toOverride),

    findFirstCorrectedDate: () =>
      database.getFirstSync(
        `SELECT date FROM DayOverride WHERE type IS NOT NULL OR forceCounted IS NOT NULL
         ORDER BY date LIMIT 1`,
      )?.date ?? null,

    findFirstCountedDate: () =>
      database.getFirstSync(
        "SELECT date FROM DayOverride WHERE forceCounted = 1 ORDER BY date LIMIT 1",
      )?.date ?? null,

    /** An override that sets nothing is deleted. */
    save(override) {
      if (override.type === null && override.forceCounted === null && !override.planned) {
        database.runSync("DELETE FROM DayOverride WHERE date = ?", [override.date]);
      } else {
        upsertRow(database, "DayOverride", "date", {
          ...override,
          planned: override.planned ?? false,
        });
      }
    },
  };
}
