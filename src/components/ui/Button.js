import { ActivityIndicator, StyleSheet } from "react-native";

import { CORNER_RADII, MIN_TOUCH_SIZE } from "../../constants/dimensions";
import useTheme from "../../store/useTheme";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

const VARIANTS = {
  primary: { background: "accent", color: "onAccent" },
  tonal: { background: "accentTint", color: "accent" },
  plain: { background: "transparent", color: "accent" },
  danger: { background: "dangerTint", color: "danger" },
};

export default function Button({
  label,
  icon,
  variant = "primary",
  isSmall,
  isBusy,
  disabled,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { background, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        isSmall && styles.small,
        { backgroundColor: colors[background] },
        style,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} size={isSmall ? 17 : 20} color={color} />}
      <Text variant={isSmall ? "label" : "button"} color={color} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    minHeight: 50,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: CORNER_RADII.button,
  },
  small: {
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
    borderRadius: CORNER_RADII.field,
  },
  label: { flexShrink: 1 },
});
