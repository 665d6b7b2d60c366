import { StyleSheet } from "react-native";

import { CORNER_RADII, MIN_TOUCH_SIZE } from "../../constants/dimensions";
import useTheme from "../../store/useTheme";
import Icon from "./Icon";
import Touchable from "./Touchable";

const VARIANTS = {
  outlined: { background: "surface", border: "border", color: "accent" },
  tonal: { background: "accentTint", border: "transparent", color: "accent" },
  plain: { background: "transparent", border: "transparent", color: "textMuted" },
};

export default function IconButton({ icon, label, variant = "outlined", style, ...props }) {
  const { colors } = useTheme();
  const { background, border, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
      {...props}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderWidth: 1,
    borderRadius: CORNER_RADII.field,
  },
});
