import { StyleSheet, View } from "react-native";

import useTheme from "../../store/useTheme";

/** The fill and outline of an entry of DAY_APPEARANCES. */
export default function DaySwatch({ appearance, style, children }) {
  const { colors } = useTheme();
  const appearanceStyle = {
    backgroundColor: colors[appearance.background],
    borderColor: colors[appearance.border ?? "transparent"],
    borderStyle: appearance.isDashed ? "dashed" : "solid",
  };
  return <View style={[styles.swatch, appearanceStyle, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  swatch: { alignItems: "center", borderWidth: 1 },
});
