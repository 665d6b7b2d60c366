import { ScrollView, StyleSheet } from "react-native";

import { GAP, SCREEN_PADDING } from "../../constants/dimensions";

/** The scrolling body of a screen or sheet. */
export default function ScrollContent({ contentStyle, ...props }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: GAP, paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING },
});
