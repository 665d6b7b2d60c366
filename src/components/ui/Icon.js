import Ionicons from "@expo/vector-icons/Ionicons";

import useTheme from "../../store/useTheme";

/** A decorative icon; the text or label beside it carries the meaning. */
export default function Icon({ name, size = 20, color = "accent" }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
