import { StyleSheet } from "react-native";

import { SCREEN_PADDING } from "../../constants/dimensions";
import useAction from "../../store/useAction";
import { useServices, useToday } from "../../store/useAppStore";
import { formatCount } from "../../utils/formatText";
import Button from "../ui/Button";
import Card from "../ui/Card";
import LiveText from "../ui/LiveText";
import Note from "../ui/Note";
import Stack from "../ui/Stack";

export default function SelectionBar({ selectedDates, onFinish }) {
  const services = useServices();
  const today = useToday();
  const { runAction, confirmAndRunAction } = useAction();
  const dayCount = formatCount(selectedDates.length, "day");
  const hasFutureDate = selectedDates.some((date) => date > today);
  const hasPastDate = selectedDates.some((date) => date < today);
  const actions = [
    {
      mark: "office",
      label: "Office",
      description: "Mark as office days",
      isAllowed: !hasFutureDate,
    },
    { mark: "pto", label: "PTO", description: "Mark as PTO", isAllowed: true },
    {
      mark: "planned",
      label: "Plan",
      description: "Mark as planned",
      isAllowed: !hasPastDate,
    },
    { mark: "clear", label: "Reset", description: "Reset the selected days", isAllowed: true },
  ];

  const resetDialog = {
    title: `Reset ${dayCount}?`,
    message: "PTO, plans and days you counted or excluded by hand are cleared. Visits stay.",
    confirmLabel: "Reset",
  };

  async function applyMark(mark) {
    const markDays = () => services.markDays(selectedDates, mark);
    const isMarked = await (mark === "clear"
      ? confirmAndRunAction(resetDialog, markDays)
      : runAction(markDays));
    if (isMarked) onFinish();
  }

  return (
    <Card style={styles.bar}>
      <Stack isRow gap={8}>
        <LiveText variant="bodyStrong" isCompact style={styles.count}>
          {selectedDates.length === 0 ? "Tap the days to mark" : `${dayCount} selected`}
        </LiveText>
        <Button isSmall variant="plain" label="Cancel" onPress={onFinish} style={styles.cancel} />
      </Stack>
      <Stack isRow isWrapping gap={6}>
        {actions.map(({ mark, label, description, isAllowed }) => (
          <Button
            key={mark}
            isSmall
            variant={mark === "office" ? "primary" : "tonal"}
            label={label}
            aria-label={description}
            disabled={selectedDates.length === 0 || !isAllowed}
            onPress={() => applyMark(mark)}
            style={styles.action}
          />
        ))}
      </Stack>
      {hasFutureDate && hasPastDate && (
        <Note isCompact style={styles.note}>
          Office is for past days and Plan for future ones.
        </Note>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 2, marginHorizontal: SCREEN_PADDING, marginVertical: 10, paddingTop: 4 },
  count: { flex: 1 },
  note: { marginTop: 6 },
  cancel: { marginRight: -12 },
  action: { flexGrow: 1, paddingHorizontal: 8 },
});
