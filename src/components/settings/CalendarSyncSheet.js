import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import useAction from "../../store/useAction";
import { useAppStore, useServices } from "../../store/useAppStore";
import Banner from "../ui/Banner";
import ChoiceRow from "../ui/ChoiceRow";
import ListCard from "../ui/ListCard";
import Section from "../ui/Section";
import Sheet from "../ui/Sheet";
import SwitchRow from "../ui/SwitchRow";
import PermissionBanner from "./PermissionBanner";

const CALENDAR_FAILURE = { message: "Your calendar didn’t respond. Try again in a moment." };

export default function CalendarSyncSheet({ onClose }) {
  const services = useServices();
  const { runAction, isBusy } = useAction();
  const { calendarSyncOn, calendarId } = useAppStore((state) => state.settings);
  // undefined until listed; null if access is denied.
  const [calendars, setCalendars] = useState();

  useEffect(() => {
    if (!calendarSyncOn) return;
    services
      .listCalendars()
      .then(setCalendars, (error) => console.warn("Calendar listing failed", error));
  }, [services, calendarSyncOn]);

  async function toggleSync(isOn) {
    if (isOn) return setCalendars(await services.listCalendars());
    services.disableCalendarSync();
    setCalendars(undefined);
  }

  const hasCalendars = calendars?.length > 0;
  return (
    <Sheet title="Calendar sync" subtitle="Each visit becomes an “Office” event." onClose={onClose}>
      <Section note="Events are marked free and have no alerts. Turning sync off leaves them in place.">
        <ListCard>
          <SwitchRow
            icon="calendar"
            title="Add visits to my calendar"
            subtitle={hasCalendars && !calendarSyncOn ? "Choose a calendar below to start." : null}
            value={calendarSyncOn || hasCalendars}
            onChange={(isOn) => runAction(() => toggleSync(isOn), CALENDAR_FAILURE)}
          />
        </ListCard>
      </Section>
      {calendars === null && (
        <PermissionBanner
          icon="lock-closed"
          title="Calendar access is off"
          message="Allow full access in system settings, then turn sync on."
        />
      )}
      {calendars?.length === 0 && (
        <Banner
          tone="warning"
          icon="calendar"
          title="No calendar to write to"
          message="Add one in your calendar app, then turn sync on."
        />
      )}
      {hasCalendars && (
        <Section
          label="Calendar"
          note="A calendar that syncs copies your visit times to its account."
        >
          <ListCard>
            {calendars.map(({ id, title, color, accountName }) => (
              <ChoiceRow
                key={id}
                leading={<View style={[styles.colorDot, { backgroundColor: color }]} />}
                title={title}
                subtitle={accountName ? `Syncs to ${accountName}` : "Only on this phone"}
                isChecked={calendarSyncOn && id === calendarId}
                disabled={isBusy}
                onPress={() => runAction(() => services.enableCalendarSync(id), CALENDAR_FAILURE)}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  colorDot: { width: 14, height: 14, borderRadius: 7 },
});
