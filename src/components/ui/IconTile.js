import { StyleSheet, View } from "react-native";

import { getToneColors } from "../../constants/palette";
import useTheme from "../../store/useTheme";
import Icon from "./Icon";

export default function IconTile({ icon, tone = "accent", size = 40 }) {
  const { colors } = useTheme();
  const { color, tint } = getToneColors(tone);
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[tint] }]}>
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
