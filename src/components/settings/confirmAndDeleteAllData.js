const BUTTONS = { cancelLabel: "Cancel", isDestructive: true };

async function deleteWithCalendarChoice(services, dialogs) {
  try {
    return await services.deleteAllData();
  } catch (error) {
    if (error.field !== "calendar") throw error;
    const isConfirmed = await dialogs.confirm({
      ...BUTTONS,
      title: "Calendar events can’t be removed",
      message: `${error.message} If you go on, they stay there and you’ll have to delete them yourself.`,
      confirmLabel: "Delete anyway",
    });
    return isConfirmed ? services.deleteAllData({ keepCalendarEvents: true }) : null;
  }
}

export default async function confirmAndDeleteAllData(services, dialogs) {
  const calendarNote = services.getSettings().calendarSyncOn
    ? ", along with Tallyday’s calendar events"
    : "";
  const isConfirmed = await dialogs.confirm({
    ...BUTTONS,
    title: "Delete all data?",
    message: `Your visits, offices, holidays and policy are deleted from this phone${calendarNote}. This can’t be undone.`,
    confirmLabel: "Delete everything",
  });
  if (!isConfirmed) return;
  const result = await deleteWithCalendarChoice(services, dialogs);
  if (result?.isComplete === false) {
    dialogs.alert({
      title: "Your data is deleted",
      message:
        "An office boundary, widget, notification or exported file couldn’t be cleared. Removing the app clears those too.",
    });
  }
}
