import { StyleSheet, View } from "react-native";

import { CORNER_RADII, MIN_TOUCH_SIZE } from "../../constants/dimensions";
import { useDevice } from "../../store/useAppStore";
import useTheme from "../../store/useTheme";
import Text from "./Text";
import Touchable from "./Touchable";

/** `options` are `{ value, label }`. The segments wrap when large text needs the room. */
export default function SegmentedControl({ label, options, value, onChange }) {
  const { colors } = useTheme();
  const { haptics } = useDevice();
  const selectedStyle = { backgroundColor: colors.raised, boxShadow: colors.controlShadow };

  function selectOption(option) {
    if (option.value === value) return;
    haptics.playSelection();
    onChange(option.value);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.inset }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={`${label}: ${option.label}`}
            aria-checked={isSelected}
            onPress={() => selectOption(option)}
            style={[styles.segment, isSelected && selectedStyle]}
          >
            <Text variant="label" color={isSelected ? "accent" : "textSecondary"} isCentered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", flexWrap: "wrap", padding: 3, borderRadius: CORNER_RADII.button },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 4,
    borderRadius: CORNER_RADII.cell,
  },
});
