import { createContext, useCallback, useEffect, useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { GAP, SCREEN_PADDING } from "../../constants/dimensions";

/** Takes the ref of the focused input, or null. */
export const FocusedInputContext = createContext(() => {});

/** The scrolling body of a screen or sheet. It returns to the top when `scrollResetKey` changes. */
export default function ScrollContent({ scrollResetKey, contentStyle, children }) {
  const scrollView = useRef(null);
  const scrollOffset = useRef(0);
  const focusedInput = useRef(null);
  const setFocusedInput = useCallback((inputRef) => (focusedInput.current = inputRef), []);

  useEffect(() => {
    scrollView.current.scrollTo({ y: 0, animated: false });
  }, [scrollResetKey]);

  // The keyboard shrinks this view, and iOS leaves the focused field where it was.
  function revealFocusedInput({ nativeEvent: { layout } }) {
    const input = focusedInput.current?.current;
    input?.measureLayout(scrollView.current.getInnerViewRef(), (left, top, width, height) => {
      const minOffset = top + height + SCREEN_PADDING - layout.height;
      if (minOffset > scrollOffset.current) scrollView.current?.scrollTo({ y: minOffset });
    });
  }

  return (
    <ScrollView
      ref={scrollView}
      onLayout={revealFocusedInput}
      onScroll={({ nativeEvent }) => (scrollOffset.current = nativeEvent.contentOffset.y)}
      scrollEventThrottle={100}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentStyle]}
    >
      <FocusedInputContext value={setFocusedInput}>{children}</FocusedInputContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: GAP, paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING },
});
