import { useRef } from "react";
import { StyleSheet } from "react-native";

import { getElapsedMinutes } from "../../domain/moments";
import useAction from "../../store/useAction";
import { useAppStore, useServices } from "../../store/useAppStore";
import { useLiveQuery } from "../../store/useQuery";
import { formatRelativeDate } from "../../utils/formatDate";
import { formatDuration, formatMomentTime } from "../../utils/formatTime";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import IconTile from "../ui/IconTile";
import Note from "../ui/Note";
import Stack from "../ui/Stack";
import Text from "../ui/Text";

// Each button is replaced by another, which the second half of a double tap would press.
const DOUBLE_TAP_MS = 600;

function describeToday(day, isInOffice, lastVisit) {
  if (day.forceCounted === true) return "Today is logged by hand";
  if (day.forceCounted === false) return "You excluded today from the count";
  if (isInOffice) {
    return day.isAttended
      ? null
      : `Today counts in ${formatDuration(day.minMinutes - day.minutes)}`;
  }
  if (day.isAttended) return `Today counts, with ${formatDuration(day.minutes)}`;
  if (day.minutes > 0) {
    return `${formatDuration(day.minutes)} of the ${formatDuration(day.minMinutes)} needed today`;
  }
  return lastVisit ? `Last visit ${formatRelativeDate(lastVisit.date, day.date)}` : "No visits yet";
}

/** The only part of Today that renders each minute. */
export default function PresenceCard({ date, openVisit, lastVisit, onShowDay }) {
  const services = useServices();
  const { runAction } = useAction();
  const now = useAppStore((state) => state.now);
  const uses24HourClock = useAppStore((state) => state.uses24HourClock);
  const { day } = useLiveQuery("getDayDetail", date);
  const lastPressMs = useRef(-Infinity);

  function handlePress(action) {
    if (performance.now() - lastPressMs.current < DOUBLE_TAP_MS) return;
    lastPressMs.current = performance.now();
    runAction(action);
  }

  const setCounted = (forceCounted) =>
    handlePress(() => services.saveDayOverride({ date, forceCounted }));
  const todayNote = describeToday(day, openVisit !== null, lastVisit);

  return (
    <Card>
      <Stack accessible isRow gap={12}>
        <IconTile icon={openVisit ? "business" : "home"} tone={openVisit ? "success" : "neutral"} />
        <Stack isFlexible gap={1}>
          <Text variant="button">
            {openVisit ? `In office at ${openVisit.officeName}` : "Not in office"}
          </Text>
          {openVisit && (
            <Note>
              {`since ${formatMomentTime(openVisit.startMoment, uses24HourClock)} `}
              {`(${formatDuration(getElapsedMinutes(openVisit.startMoment, now))})`}
            </Note>
          )}
          {todayNote && <Note>{todayNote}</Note>}
        </Stack>
        {day.isAttended && (
          <Stack role="img" aria-label="Today counts as an office day">
            <Icon name="checkmark-circle" size={26} color="success" />
          </Stack>
        )}
      </Stack>
      <Stack gap={4}>
        {openVisit && (
          <Button
            variant="tonal"
            icon="exit-outline"
            label="I’m leaving"
            onPress={() => handlePress(services.endOpenVisit)}
          />
        )}
        {!day.isAttended && (
          <Button
            variant={openVisit ? "plain" : "primary"}
            icon="add-circle-outline"
            label="Log today manually"
            onPress={() => setCounted(true)}
            style={openVisit && styles.secondaryAction}
          />
        )}
        {day.forceCounted === true && (
          <Button
            variant={openVisit ? "plain" : "tonal"}
            icon="arrow-undo-outline"
            label="Undo manual log"
            onPress={() => setCounted(null)}
            style={openVisit && styles.secondaryAction}
          />
        )}
        {!openVisit && day.isAttended && day.forceCounted === null && (
          <Button
            variant="tonal"
            icon="time-outline"
            label="See today’s visits"
            onPress={() => onShowDay(date)}
          />
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  secondaryAction: { marginBottom: -10 },
});
