import { commitChange } from "./transactions";

export function getSettings({ repositories }) {
  return repositories.settings.get();
}

export function saveNotificationSettings(context, changes) {
  commitChange(context, () => {
    const { notifyArrive, notifyLeave, notifyReminder } = { ...getSettings(context), ...changes };
    context.repositories.settings.update({ notifyArrive, notifyLeave, notifyReminder });
  });
}
