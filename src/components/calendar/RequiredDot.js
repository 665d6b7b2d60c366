import { StyleSheet, View } from "react-native";

import useTheme from "../../store/useTheme";

export default function RequiredDot({ style }) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.dot, { backgroundColor: colors.accent, borderColor: colors.surface }, style]}
    />
  );
}

const styles = StyleSheet.create({
  dot: { width: 11, height: 11, borderWidth: 2, borderRadius: 6 },
});
