import { Text as NativeText } from "react-native";

import {
  COMPACT_MAX_FONT_SCALE,
  DEFAULT_MAX_FONT_SCALE,
  MAX_FONT_SCALES,
  TEXT_STYLES,
} from "../../constants/textStyles";
import useTheme from "../../store/useTheme";

/** `variant` is a key of TEXT_STYLES and `color` a key of the palette. */
export default function Text({
  variant = "body",
  color = "text",
  isCentered,
  isCompact,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const maxScale = MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE;
  return (
    <NativeText
      maxFontSizeMultiplier={isCompact ? Math.min(maxScale, COMPACT_MAX_FONT_SCALE) : maxScale}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        isCentered && { textAlign: "center" },
        style,
      ]}
      {...props}
    />
  );
}
