import { StyleSheet } from "react-native";

import { roundFraction, toDecimal } from "../../domain/fractions";
import { formatMonthName } from "../../utils/formatDate";
import { formatCount, roundToDecimals } from "../../utils/formatText";
import ListCard from "../ui/ListCard";
import Stack from "../ui/Stack";
import Text from "../ui/Text";

const ROUNDING_LABELS = { up: "rounded up", down: "rounded down", nearest: "to the nearest day" };

function describeFormula({ policy, available, scheduled }) {
  const { type, value, workdays, prorateForLeave } = policy;
  if (type === "percent") return `${value}% of ${available}`;
  if (type === "per_week")
    return `${value} of every ${formatCount(workdays.length, "day")} × ${available}`;
  const rate = `${formatCount(value, "day")} a month`;
  return prorateForLeave ? `${rate} × ${available}/${scheduled}` : rate;
}

function describeTarget({ policy, rawTarget, target, available }) {
  const isCapped = roundFraction(rawTarget, policy.rounding) > target;
  return isCapped
    ? `Target, limited to ${formatCount(available, "working day")}`
    : `Target, ${ROUNDING_LABELS[policy.rounding]}`;
}

export default function TargetBreakdown({ summary }) {
  const { month, scheduled, available, rawTarget, target } = summary;
  const leaveDayCount = scheduled - available;
  const rows = [
    { label: `Workdays in ${formatMonthName(month)}`, value: scheduled },
    { label: "Holidays and PTO", value: leaveDayCount === 0 ? 0 : `− ${leaveDayCount}` },
    { label: describeFormula(summary), value: roundToDecimals(toDecimal(rawTarget), 3) },
    { label: describeTarget(summary), value: target, isResult: true },
  ];
  return (
    <ListCard>
      {rows.map(({ label, value, isResult }) => (
        <Stack key={label} accessible aria-label={`${label}: ${value}`} isRow style={styles.row}>
          <Text
            variant={isResult ? "bodyStrong" : "body"}
            color={isResult ? "text" : "textSecondary"}
            style={styles.label}
          >
            {label}
          </Text>
          <Text variant="bodyStrong">{value}</Text>
        </Stack>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 12 },
  label: { flex: 1 },
});
