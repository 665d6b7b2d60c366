import { Text as SvgText } from "react-native-svg";

import { FONT_FAMILIES } from "../../constants/textStyles";
import useTheme from "../../store/useTheme";

export default function ChartLabel({
  x,
  y,
  anchor = "middle",
  color = "textSecondary",
  isBold,
  children,
}) {
  const { colors } = useTheme();
  return (
    <SvgText
      x={x}
      y={y}
      textAnchor={anchor}
      fill={colors[color]}
      fontFamily={isBold ? FONT_FAMILIES.extraBold : FONT_FAMILIES.medium}
      fontSize={isBold ? 13 : 11.5}
    >
      {String(children)}
    </SvgText>
  );
}
