import { StyleSheet } from "react-native";

import { SCREEN_PADDING } from "../../constants/dimensions";
import useAction from "../../store/useAction";
import { useServices, useToday } from "../../store/useAppStore";
import { formatCount } from "../../utils/formatText";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Stack from "../ui/Stack";
import Text from "../ui/Text";

export default function SelectionBar({ selectedDates, onFinish }) {
  const services = useServices();
  const today = useToday();
  const { runAction, confirmAndRunAction } = useAction();
  const dayCount = formatCount(selectedDates.length, "day");
  const actions = [
    {
      mark: "office",
      label: "Office",
      description: "Mark as office days",
      isAllowed: selectedDates.every((date) => date <= today),
    },
    { mark: "pto", label: "PTO", description: "Mark as PTO", isAllowed: true },
    {
      mark: "planned",
      label: "Plan",
      description: "Mark as planned",
      isAllowed: selectedDates.every((date) => date >= today),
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
        <Text aria-live="polite" variant="bodyStrong" isCompact style={styles.count}>
          {selectedDates.length === 0 ? "Tap the days to mark" : `${dayCount} selected`}
        </Text>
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
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 2, marginHorizontal: SCREEN_PADDING, marginVertical: 10, paddingTop: 4 },
  count: { flex: 1 },
  cancel: { marginRight: -12 },
  action: { flexGrow: 1, paddingHorizontal: 8 },
});
