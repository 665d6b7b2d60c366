import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line } from "react-native-svg";

import { MAX_RADIUS_M } from "../../domain/offices";
import useTheme from "../../store/useTheme";
import Icon from "../ui/Icon";

const GRID_SIZE = 480;
const LINE_POSITIONS = Array.from({ length: 17 }, (_, index) => index * 30);
const MAX_CIRCLE_RADIUS = 135;

/** The grey grid that stands in for map tiles, centred on the pin. It fills its parent. */
export default function CoordinateGrid({ hasPin, radiusM }) {
  const { colors } = useTheme();
  const center = GRID_SIZE / 2;
  // A square-root scale keeps a 100 m circle larger than the pin.
  const circleRadius = MAX_CIRCLE_RADIUS * Math.sqrt(radiusM / MAX_RADIUS_M);
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.centered, { backgroundColor: colors.inset }]}
    >
      <View style={styles.grid}>
        <Svg width={GRID_SIZE} height={GRID_SIZE}>
          {LINE_POSITIONS.flatMap((position) => [
            <Line
              key={`x${position}`}
              x1={position}
              x2={position}
              y1={0}
              y2={GRID_SIZE}
              stroke={colors.border}
            />,
            <Line
              key={`y${position}`}
              x1={0}
              x2={GRID_SIZE}
              y1={position}
              y2={position}
              stroke={colors.border}
            />,
          ])}
          {hasPin && (
            <Circle
              cx={center}
              cy={center}
              r={circleRadius}
              fill={colors.accentArea}
              stroke={colors.accent}
              strokeWidth={2}
            />
          )}
        </Svg>
      </View>
      {hasPin && (
        <View style={styles.pin}>
          <Icon name="location" size={38} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    pointerEvents: "none",
  },
  grid: { position: "absolute", width: GRID_SIZE, height: GRID_SIZE },
  pin: { marginBottom: 34 },
});
