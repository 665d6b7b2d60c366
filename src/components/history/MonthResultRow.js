import { StyleSheet } from "react-native";

import { formatMonthAndYear } from "../../utils/formatDate";
import ListRow from "../ui/ListRow";
import ProgressRing from "../ui/ProgressRing";
import ResultChip from "../ui/ResultChip";
import Text from "../ui/Text";
import useTextLayout from "../ui/useTextLayout";

export default function MonthResultRow({ snapshot, onPress }) {
  const { month, attended, target, met } = snapshot;
  const { isNarrow } = useTextLayout();
  const title = formatMonthAndYear(month);
  return (
    <ListRow
      leading={
        !isNarrow && (
          <ProgressRing
            value={attended}
            total={target}
            size={44}
            thickness={5}
            color={met ? "success" : "warningRing"}
            trackColor="inset"
          >
            <Text variant="bannerTitle" isCompact>
              {attended}
            </Text>
          </ProgressRing>
        )
      }
      title={title}
      subtitle={target === 0 ? "No office days required" : `${attended}/${target} office days`}
      trailing={<ResultChip isMet={met} />}
      aria-label={`${title}: ${attended} of ${target} office days, ${met ? "met" : "not met"}`}
      onPress={onPress}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 14 },
});
