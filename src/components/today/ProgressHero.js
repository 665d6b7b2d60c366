import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE } from "../../constants/dimensions";
import useTheme from "../../store/useTheme";
import { formatMonthName } from "../../utils/formatDate";
import { pluralizeNoun, roundToDecimals } from "../../utils/formatText";
import FigureRow from "../ui/FigureRow";
import HeroCard from "../ui/HeroCard";
import Icon from "../ui/Icon";
import Stack from "../ui/Stack";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import RemainingDaysRing from "./RemainingDaysRing";

function getOutlookFigure({
  met,
  isReachable,
  attended,
  target,
  remainingRequired,
  remainingAvailable,
  daysPerWeekNeeded,
}) {
  if (met)
    return { value: attended - target, label: pluralizeNoun(attended - target, "extra day") };
  if (!isReachable) {
    const shortfall = remainingRequired - remainingAvailable;
    return { value: shortfall, label: `${pluralizeNoun(shortfall, "day")} short` };
  }
  const value = roundToDecimals(daysPerWeekNeeded, 1);
  return { value, label: `${pluralizeNoun(value, "day")} a week` };
}

export default function ProgressHero({ summary, onExplain }) {
  const { colors } = useTheme();
  const { month, attended, target, remainingAvailable } = summary;
  const figures = [
    { value: `${attended}/${target}`, label: "office days" },
    {
      value: remainingAvailable,
      label: `${pluralizeNoun(remainingAvailable, "working day")} left`,
    },
    getOutlookFigure(summary),
  ];
  return (
    <HeroCard style={styles.card}>
      <Stack isRow style={styles.header}>
        <Text variant="bodyStrong" color="heroText" isCompact>
          {formatMonthName(month)}
        </Text>
        <Touchable
          aria-label={`Why is the target ${target}?`}
          onPress={onExplain}
          style={styles.explain}
        >
          <Text variant="secondary" color="heroTextSecondary" isCompact>{`Why ${target}?`}</Text>
          <Icon name="information-circle-outline" size={17} color="heroTextSecondary" />
        </Touchable>
      </Stack>
      <View style={styles.ring}>
        <RemainingDaysRing summary={summary} />
      </View>
      <FigureRow
        figures={figures}
        style={[styles.figures, { backgroundColor: colors.heroInset }]}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 6 },
  header: { justifyContent: "space-between", paddingHorizontal: 4, zIndex: 1 },
  explain: { flexDirection: "row", alignItems: "center", gap: 5, minHeight: MIN_TOUCH_SIZE },
  ring: { alignItems: "center", marginTop: -8, marginBottom: 16 },
  figures: { paddingVertical: 10, paddingHorizontal: 2, borderRadius: 16 },
});
