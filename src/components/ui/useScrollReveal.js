import { createContext, useMemo, useRef } from "react";

// Leaves room for a field above its error, and for a footer that grows with the error.
const MARGIN_ABOVE = 140;
const MARGIN_BELOW = 48;

/** Lets a descendant of ScrollContent ask to be kept in view. Both functions take a ref. */
export const ScrollRevealContext = createContext({ revealView() {}, setFocusedInput() {} });

/** Returns the props for the ScrollView in `scrollViewRef`, and the value of ScrollRevealContext. */
export default function useScrollReveal(scrollViewRef) {
  const viewport = useRef({ offset: 0, height: 0 });
  const focusedInputRef = useRef(null);

  const revealer = useMemo(
    () => ({
      revealView(viewRef) {
        const content = scrollViewRef.current?.getInnerViewRef();
        viewRef?.current?.measureLayout(content, (left, top, width, height) => {
          const minOffset = top + height + MARGIN_BELOW - viewport.current.height;
          const maxOffset = Math.max(0, top - MARGIN_ABOVE);
          const y = Math.max(minOffset, Math.min(maxOffset, viewport.current.offset));
          if (y !== viewport.current.offset) scrollViewRef.current?.scrollTo({ y });
        });
      },
      setFocusedInput(inputRef) {
        focusedInputRef.current = inputRef;
      },
    }),
    [scrollViewRef],
  );

  const scrollViewProps = {
    scrollEventThrottle: 100,
    onScroll({ nativeEvent }) {
      viewport.current.offset = nativeEvent.contentOffset.y;
    },
    // The keyboard shrinks the view, and iOS leaves the focused field where it was.
    onLayout({ nativeEvent }) {
      viewport.current.height = nativeEvent.layout.height;
      revealer.revealView(focusedInputRef.current);
    },
  };
  return { scrollViewProps, revealer };
}
