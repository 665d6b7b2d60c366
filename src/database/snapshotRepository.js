import { upsertRow } from "./statements";

function toSnapshot({ rawTargetNumerator, rawTargetDenominator, met, ...columns }) {
  return {
    ...columns,
    met: met === 1,
    rawTarget: { numerator: rawTargetNumerator, denominator: rawTargetDenominator },
  };
}

export function createSnapshotRepository(database) {
  return {
    listNewestFirst: () =>
      database.getAllSync("SELECT * FROM MonthSnapshot ORDER BY month DESC").map(toSnapshot),

    /** Returns `{ firstMonth, lastMonth }`, both null when there is no snapshot. */
    getRange: () =>
      database.getFirstSync(
        `SELECT (SELECT min(month) FROM MonthSnapshot) AS firstMonth,
                (SELECT max(month) FROM MonthSnapshot) AS lastMonth`,
      ),

    save({ rawTarget, ...columns }) {
      upsertRow(database, "MonthSnapshot", "month", {
        ...columns,
        rawTargetNumerator: rawTarget.numerator,
        rawTargetDenominator: rawTarget.denominator,
      });
    },

    removeOutside: (firstMonth, lastMonth) =>
      database.runSync("DELETE FROM MonthSnapshot WHERE month < ? OR month > ?", [
        firstMonth,
        lastMonth,
      ]),
  };
}
