import { StyleSheet, View } from "react-native";

import Text from "./Text";

/** `{ value, label }` figures side by side, on a HeroCard. */
export default function FigureRow({ figures, style }) {
  return (
    <View style={[styles.row, style]}>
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
  row: { flexDirection: "row", flexWrap: "wrap", rowGap: 10 },
  figure: { flexGrow: 1, gap: 1, paddingHorizontal: 2 },
});
