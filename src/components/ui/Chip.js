import { StyleSheet } from "react-native";

import { CORNER_RADII } from "../../constants/dimensions";
import { getToneColors } from "../../constants/palette";
import useTheme from "../../store/useTheme";
import Icon from "./Icon";
import Stack from "./Stack";
import Text from "./Text";

export default function Chip({ label, tone, icon }) {
  const { colors } = useTheme();
  const { color, tint } = getToneColors(tone);
  return (
    <Stack isRow gap={4} style={[styles.chip, { backgroundColor: colors[tint] }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="captionStrong" color={color} isCompact>
        {label}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: 10, paddingVertical: 5, borderRadius: CORNER_RADII.pill },
});
