import { StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE } from "../../constants/dimensions";
import { getToneColors } from "../../constants/palette";
import useTheme from "../../store/useTheme";
import Icon from "./Icon";
import Stack from "./Stack";
import Text from "./Text";
import Touchable from "./Touchable";
import useTextLayout from "./useTextLayout";

/** `action` is `{ label, onPress }`, with an optional longer `description` for screen readers. */
export default function Banner({ tone, icon, title, message, action }) {
  const { colors } = useTheme();
  const { isNarrow, isLargeText } = useTextLayout();
  const { color, tint } = getToneColors(tone);
  const hasIcon = !isLargeText && !(isNarrow && action);
  return (
    <Stack isRow={!isLargeText} gap={12} style={[styles.banner, { backgroundColor: colors[tint] }]}>
      {hasIcon && <Icon name={icon} size={22} color={color} />}
      <Stack accessible aria-live="polite" isFlexible={!isLargeText} gap={1}>
        <Text variant="bannerTitle" color={color}>
          {title}
        </Text>
        {message && (
          <Text variant="secondary" color={color}>
            {message}
          </Text>
        )}
      </Stack>
      {action && (
        <Touchable
          aria-label={action.description ?? action.label}
          onPress={action.onPress}
          style={styles.action}
        >
          <Text variant="bannerTitle" color={color} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, paddingVertical: 12, borderRadius: 18 },
  action: {
    alignItems: "flex-end",
    justifyContent: "center",
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -8,
  },
  actionLabel: { textDecorationLine: "underline" },
});
