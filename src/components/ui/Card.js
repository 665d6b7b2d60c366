import { StyleSheet, View } from "react-native";

import { CARD_PADDING, CORNER_RADII } from "../../constants/dimensions";
import useTheme from "../../store/useTheme";
import TitleRow from "./TitleRow";

export default function Card({ title, trailing, style, children }) {
  const { colors } = useTheme();
  const themeStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    boxShadow: colors.cardShadow,
  };
  return (
    <View style={[styles.card, themeStyle, style]}>
      {title && <TitleRow title={title} trailing={trailing} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: CARD_PADDING, borderWidth: 1, borderRadius: CORNER_RADII.card },
});
