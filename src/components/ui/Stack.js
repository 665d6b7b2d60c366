import { StyleSheet, View } from "react-native";

import { GAP } from "../../constants/dimensions";

/** Evenly spaced children: a column, or with `isRow` a vertically centred row. */
export default function Stack({ gap = GAP, isRow, isWrapping, isFlexible, style, ...props }) {
  return (
    <View
      style={[
        { gap },
        isRow && styles.row,
        isWrapping && styles.wrapping,
        isFlexible && styles.flexible,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrapping: { flexWrap: "wrap" },
  flexible: { flex: 1 },
});
