import { StyleSheet, View } from "react-native";

import Text from "./Text";
import useTextLayout from "./useTextLayout";

/** `{ value, label }` figures side by side, on a HeroCard. */
export default function FigureRow({ figures, style }) {
  const { isLargeText } = useTextLayout();
  return (
    <View style={[isLargeText ? styles.column : styles.row, style]}>
      {figures.map(({ value, label }) => (
        <View key={label} accessible aria-label={`${value} ${label}`} style={styles.figure}>
          <Text variant="heading" color="heroText" isCentered>
            {value}
          </Text>
          <Text variant="caption" color="heroTextSecondary" isCentered>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  column: { gap: 10 },
  figure: { flexGrow: 1, flexShrink: 1, gap: 1, paddingHorizontal: 4 },
});
