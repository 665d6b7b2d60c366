import { updateRow, upsertRow } from "./statements";

function toPolicy(row) {
  return {
    ...row,
    workdays: JSON.parse(row.workdays),
    prorateForLeave: row.prorateForLeave === 1,
    evaluationPeriod: JSON.parse(row.evaluationPeriod),
    requiredWeekdays: JSON.parse(row.requiredWeekdays),
  };
}

export function createPolicyRepository(database) {
  return {
    listAll: () => database.getAllSync("SELECT * FROM Policy ORDER BY effectiveFrom").map(toPolicy),

    /** Months before the first policy use the first policy. Returns null before onboarding. */
    findForMonth(month) {
      const row = database.getFirstSync(
        `SELECT * FROM Policy WHERE effectiveFrom <= max(?, (SELECT min(effectiveFrom) FROM Policy))
         ORDER BY effectiveFrom DESC LIMIT 1`,
        [`${month}-01`],
      );
      return row && toPolicy(row);
    },

    /** Replaces the policy with the same `effectiveFrom`, keeping its id. */
    save(policy) {
      upsertRow(database, "Policy", "effectiveFrom", {
        ...policy,
        workdays: JSON.stringify(policy.workdays),
        evaluationPeriod: JSON.stringify(policy.evaluationPeriod),
        requiredWeekdays: JSON.stringify(policy.requiredWeekdays),
      });
    },

    setEffectiveFrom: (id, effectiveFrom) => updateRow(database, "Policy", id, { effectiveFrom }),
  };
}
