async function openMonth(app) {
  await app.loadSampleData();
  await app.press("Month tab");
}

/** Returns a scene that opens the sample month and presses `labels` in turn. */
function pressInMonth(...labels) {
  return async (app) => {
    await openMonth(app);
    await app.press(...labels);
  };
}

module.exports = {
  "month-grid": openMonth,
  async "month-charts"(app) {
    await openMonth(app);
    await app.scrollTo("Days per week");
  },
  async "month-empty"(app) {
    await app.onboard();
    await app.press("Month tab");
  },
  async "month-empty-charts"(app) {
    await app.onboard();
    await app.press("Month tab", "Next month");
    await app.scrollTo("Days per week");
  },
  "month-ended": pressInMonth(...Array(6).fill("Previous month")),
  "month-selection": pressInMonth("Select days", "Monday 8 March", "Monday 15 March"),
  async "month-plan"(app) {
    await openMonth(app);
    await app.callService("savePolicy", { requiredWeekdays: [1, 4] });
    await app.press("Suggest days");
  },
  "day-counted": pressInMonth("Tuesday 16 March"),
  "day-missed": pressInMonth("Monday 15 March"),
  "day-future": pressInMonth("Tuesday 23 March"),
  "day-holiday": pressInMonth("Friday 26 March"),
  "day-visit-deleted": pressInMonth("Tuesday 16 March", "Edit visit", "Delete"),
  "day-edit-visit": pressInMonth("Tuesday 16 March", "Edit visit"),
  async "day-too-short"(app) {
    await pressInMonth("Monday 15 March", "Add visit")(app);
    await app.fill("End time", "09:45");
    await app.press("Save");
  },
  async "day-visit-error"(app) {
    await pressInMonth("Monday 15 March", "Add visit")(app);
    await app.fill("End time", "08:00");
    await app.press("Save");
  },
  async "history-empty"(app) {
    await app.onboard();
    await app.press("History tab");
  },
  async "history-months"(app) {
    await app.loadSampleData();
    await app.press("History tab");
  },
  async "history-quarter"(app) {
    await app.loadSampleData();
    await app.callService("savePolicy", { evaluationPeriod: { type: "quarter", startMonth: 1 } });
    await app.setNow("2027-04-02T09:00:00Z");
    await app.press("History tab");
  },
};
