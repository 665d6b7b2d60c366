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
  /**
   * Returns a Map from each of the ascending `months` to its policy, which is null before
   * onboarding. Months before the first policy use the first policy.
   */
  function findForMonths(months) {
    const policies = database
      .getAllSync(
        `SELECT * FROM Policy WHERE effectiveFrom <= max(?, (SELECT min(effectiveFrom) FROM Policy))
         ORDER BY effectiveFrom DESC LIMIT ?`,
        // A month has at most one policy.
        [`${months.at(-1)}-01`, months.length],
      )
      .map(toPolicy);
    const findPolicy = (month) =>
      policies.find(({ effectiveFrom }) => effectiveFrom <= `${month}-01`) ?? policies.at(-1);
    return new Map(months.map((month) => [month, findPolicy(month) ?? null]));
  }

  return {
    listAll: () => database.getAllSync("SELECT * FROM Policy ORDER BY effectiveFrom").map(toPolicy),

    findForMonth: (month) => findForMonths([month]).get(month),
    findForMonths,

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
