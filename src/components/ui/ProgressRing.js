import { AnimatedCircularProgress, CircularProgress } from "react-native-circular-progress";

import { useAppStore } from "../../store/useAppStore";
import useTheme from "../../store/useTheme";

const ANIMATION_MS = 700;

export default function ProgressRing({
  value,
  total,
  size,
  thickness,
  color,
  trackColor,
  isAnimated,
  children,
}) {
  const { colors } = useTheme();
  const isReduceMotionEnabled = useAppStore((state) => state.isReduceMotionEnabled);
  const fill = total === 0 ? 100 : Math.min(100, (value / total) * 100);
  const shouldAnimate = isAnimated && !isReduceMotionEnabled;
  const Ring = shouldAnimate ? AnimatedCircularProgress : CircularProgress;
  return (
    <Ring
      size={size}
      width={thickness}
      fill={fill}
      duration={ANIMATION_MS}
      rotation={0}
      lineCap="round"
      tintColor={colors[color]}
      backgroundColor={colors[trackColor]}
    >
      {() => children}
    </Ring>
  );
}
