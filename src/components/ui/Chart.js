import { View } from "react-native";
import Svg from "react-native-svg";

/** An SVG drawing that screen readers read as the sentence `label`. */
export default function Chart({ label, width, height, children }) {
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={width} height={height}>
        {children}
      </Svg>
    </View>
  );
}
