import { useRef } from "react";

const DRAG_THRESHOLD = 12;

/**
 * Returns View props that claim a drag along `axis` ("x" or "y") and leave the other axis to
 * scrolling. `onMove` and `onEnd` get the distance; a drag that is taken over ends at 0.
 */
export default function useDrag(axis, { onMove, onEnd }) {
  const origin = useRef({ x: 0, y: 0 });
  const measureDrag = ({ nativeEvent }) => ({
    x: nativeEvent.pageX - origin.current.x,
    y: nativeEvent.pageY - origin.current.y,
  });
  return {
    onStartShouldSetResponderCapture({ nativeEvent }) {
      origin.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
      return false;
    },
    onMoveShouldSetResponder(event) {
      const drag = measureDrag(event);
      const crossDistance = Math.abs(drag[axis === "x" ? "y" : "x"]);
      return Math.abs(drag[axis]) > Math.max(DRAG_THRESHOLD, 2 * crossDistance);
    },
    onResponderMove: (event) => onMove?.(measureDrag(event)[axis]),
    onResponderRelease: (event) => onEnd(measureDrag(event)[axis]),
    onResponderTerminate: () => onEnd(0),
  };
}
