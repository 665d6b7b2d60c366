import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";

import { CARD_PADDING, CORNER_RADII } from "../../constants/dimensions";
import useTheme from "../../store/useTheme";

export default function HeroCard({ style, children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.shadow, { boxShadow: colors.heroShadow }]}>
      <LinearGradient
        colors={colors.heroGradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[styles.card, style]}
      >
        {children}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { borderRadius: CORNER_RADII.card },
  card: { padding: CARD_PADDING, borderRadius: CORNER_RADII.card },
});
