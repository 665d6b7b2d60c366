import { useEffect, useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { GAP, SCREEN_PADDING } from "../../constants/dimensions";
import useScrollReveal, { ScrollRevealContext } from "./useScrollReveal";

/** The scrolling body of a screen or sheet. It returns to the top when `scrollResetKey` changes. */
export default function ScrollContent({ scrollResetKey, contentStyle, children }) {
  const scrollViewRef = useRef(null);
  const { scrollViewProps, revealer } = useScrollReveal(scrollViewRef);

  useEffect(() => {
    scrollViewRef.current.scrollTo({ y: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentStyle]}
      {...scrollViewProps}
    >
      <ScrollRevealContext value={revealer}>{children}</ScrollRevealContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: GAP, paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING },
});
