import useAction from "../../store/useAction";
import { useAppStore, useServices } from "../../store/useAppStore";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import Section from "../ui/Section";
import SwitchRow from "../ui/SwitchRow";
import PermissionBanner from "./PermissionBanner";

const TOGGLES = [
  { setting: "notifyArrive", icon: "enter", title: "Arrival" },
  { setting: "notifyLeave", icon: "exit", title: "Departure" },
  {
    setting: "notifyReminder",
    icon: "alarm",
    title: "Reminder",
    subtitle: "When no spare day is left",
  },
];

export default function NotificationSection({ onOpen }) {
  const services = useServices();
  const { runAction } = useAction();
  const settings = useAppStore((state) => state.settings);
  const permission = useAppStore((state) => state.deviceStatus?.notificationPermission);

  async function saveToggle(setting, isOn) {
    if (permission !== "granted") await services.requestPermissions(["notifications"]);
    services.saveNotificationSettings({ [setting]: isOn });
  }

  return (
    <Section label="Notifications and calendar">
      {permission === "denied" && (
        <PermissionBanner
          icon="notifications-off"
          title="Notifications are off"
          message="Allow them for Tallyday in system settings."
        />
      )}
      <ListCard>
        {TOGGLES.map(({ setting, ...rowProps }) => (
          <SwitchRow
            key={setting}
            {...rowProps}
            value={permission === "granted" && settings[setting]}
            disabled={permission === "denied"}
            onChange={(isOn) => runAction(() => saveToggle(setting, isOn))}
          />
        ))}
        <ListRow
          icon="calendar"
          title="Calendar sync"
          subtitle={settings.calendarSyncOn ? settings.calendarTitle : "Off"}
          onPress={() => onOpen("calendar")}
        />
      </ListCard>
    </Section>
  );
}
