import { StyleSheet } from "react-native";

import { CORNER_RADII } from "../../constants/dimensions";
import useTheme from "../../store/useTheme";
import { formatMonthRange } from "../../utils/formatDate";
import ResultChip from "../ui/ResultChip";
import Stack from "../ui/Stack";
import Text from "../ui/Text";

export default function QuarterResultRow({ quarter }) {
  const { colors } = useTheme();
  const { firstMonth, lastMonth, attended, target, met } = quarter;
  const months = formatMonthRange(firstMonth, lastMonth);
  return (
    <Stack
      accessible
      aria-label={`Quarter ${months}: ${attended} of ${target} office days, ${met ? "met" : "not met"}`}
      isRow
      gap={8}
      style={[styles.row, { backgroundColor: colors.accentTint }]}
    >
      <Stack isFlexible gap={1}>
        <Text variant="overline" color="accent">
          {months}
        </Text>
        <Text variant="cardTitle">{`Quarter: ${attended}/${target} days`}</Text>
      </Stack>
      <ResultChip isMet={met} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: {
    marginTop: 10,
    marginHorizontal: -6,
    padding: 12,
    paddingRight: 6,
    borderRadius: CORNER_RADII.button,
  },
});
