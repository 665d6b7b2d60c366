export const NOW_MS = Date.parse("2027-03-16T11:53:00Z");

export const OUT_STATE = {
  status: "out",
  officeName: null,
  since: null,
  sinceLabel: null,
  attended: 7,
  target: 12,
  remaining: 5,
  monthName: "March",
  updatedAt: new Date(NOW_MS).toISOString(),
};

export const IN_STATE = {
  ...OUT_STATE,
  status: "in",
  officeName: "King’s Cross",
  since: "2027-03-16T09:12:00.000Z",
  sinceLabel: "09:12",
};

export const MET_STATE = { ...OUT_STATE, attended: 13, remaining: 0 };

export const NO_DAYS_REQUIRED_STATE = { ...OUT_STATE, attended: 0, target: 0, remaining: 0 };
