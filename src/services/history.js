import { countMatches, sumBy } from "../domain/collections";
import { getMonth } from "../domain/dates";
import { evaluateQuarter, listQuarterMonths } from "../domain/quarters";
import { findFirstTrackedDate, loadMonthSummary } from "./records";

export function listMonthSnapshots({ repositories }) {
  return repositories.snapshots.listNewestFirst();
}

/** Returns the result of the quarter that ends with `snapshot`'s month under its policy, if any. */
function findEndedQuarter(context, snapshot, policy, snapshotsByMonth) {
  const { type, startMonth } = policy.evaluationPeriod;
  if (type !== "quarter") return null;
  const months = listQuarterMonths(snapshot.month, startMonth);
  if (months.at(-1) !== snapshot.month) return null;
  // A month before tracking began has no snapshot but still has a target.
  const results = months.map(
    (month) => snapshotsByMonth.get(month) ?? loadMonthSummary(context, month),
  );
  return evaluateQuarter(results, policy.rounding);
}

export function getHistory(context) {
  const snapshots = listMonthSnapshots(context);
  const snapshotsByMonth = new Map(snapshots.map((snapshot) => [snapshot.month, snapshot]));
  const policies = context.repositories.policies.listAll();
  const policiesById = new Map(policies.map((policy) => [policy.id, policy]));
  const timedDayCount = sumBy(snapshots, (snapshot) => snapshot.timedDayCount);
  const timedMinutes = sumBy(snapshots, (snapshot) => snapshot.timedMinutes);
  return {
    firstMonth: getMonth(findFirstTrackedDate(context)),
    months: snapshots.map((snapshot) => ({
      ...snapshot,
      quarter: findEndedQuarter(
        context,
        snapshot,
        policiesById.get(snapshot.policyId),
        snapshotsByMonth,
      ),
    })),
    metCount: countMatches(snapshots, (snapshot) => snapshot.met),
    attendedCount: sumBy(snapshots, (snapshot) => snapshot.attended),
    averageMinutes: timedDayCount === 0 ? null : Math.round(timedMinutes / timedDayCount),
  };
}
