import { StyleSheet, View } from "react-native";

import useTheme from "../../store/useTheme";
import { formatMonthRange } from "../../utils/formatDate";
import { formatCount } from "../../utils/formatText";
import Chip from "../ui/Chip";
import Note from "../ui/Note";
import ResultChip from "../ui/ResultChip";
import TitleRow from "../ui/TitleRow";

export default function QuarterProgress({ evaluation }) {
  const { colors } = useTheme();
  const {
    firstMonth,
    lastMonth,
    attended,
    target,
    met,
    isReachable,
    remainingRequired,
    remainingAvailable,
  } = evaluation;
  const progressText = `${attended} of ${target} office days in ${formatMonthRange(firstMonth, lastMonth)}.`;
  const chip = isReachable ? (
    <Chip tone="accent" label={`${remainingRequired} to go`} />
  ) : (
    <Chip tone="warning" label="Out of reach" />
  );
  const fillStyle = {
    width: `${met ? 100 : (attended / target) * 100}%`,
    backgroundColor: isReachable ? colors.success : colors.warningRing,
  };
  return (
    <>
      <TitleRow title="This quarter" trailing={met ? <ResultChip isMet /> : chip} />
      <View aria-hidden style={[styles.bar, { backgroundColor: colors.inset }]}>
        <View style={[styles.bar, fillStyle]} />
      </View>
      <Note>
        {met
          ? progressText
          : `${progressText} ${formatCount(remainingAvailable, "working day")} left.`}
      </Note>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { height: 12, borderRadius: 6 },
});
