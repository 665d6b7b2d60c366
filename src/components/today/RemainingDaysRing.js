import { StyleSheet, View } from "react-native";

import { formatMonthName } from "../../utils/formatDate";
import { pluralizeNoun } from "../../utils/formatText";
import Icon from "../ui/Icon";
import ProgressRing from "../ui/ProgressRing";
import Text from "../ui/Text";

function getCaption({ target, met, remainingRequired }) {
  if (target === 0) return "No office days required";
  return met ? "Target met" : `${pluralizeNoun(remainingRequired, "day")} to go`;
}

export default function RemainingDaysRing({ summary }) {
  const { month, attended, target, met, remainingRequired, isReachable } = summary;
  const caption = getCaption(summary);
  const answer = met ? caption : `${remainingRequired} ${caption}`;
  return (
    <View
      accessible
      role="img"
      aria-label={`${answer} in ${formatMonthName(month)}. ${attended} of ${target} office days.`}
    >
      <ProgressRing
        value={attended}
        total={target}
        size={178}
        thickness={15}
        color={isReachable ? "ring" : "ringUnreachable"}
        trackColor="ringTrack"
        isAnimated
      >
        <View style={styles.content}>
          {met ? (
            <Icon
              name={target === 0 ? "sunny" : "checkmark-circle"}
              size={target === 0 ? 44 : 62}
              color="heroText"
            />
          ) : (
            <Text variant="display" color="heroText">
              {remainingRequired}
            </Text>
          )}
          <Text variant="bodyStrong" color="heroText" isCentered isCompact>
            {caption}
          </Text>
        </View>
      </ProgressRing>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: "center", paddingHorizontal: 16, paddingBottom: 6 },
});
