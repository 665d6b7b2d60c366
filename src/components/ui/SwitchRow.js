import { StyleSheet, Switch } from "react-native";

import { useDevice } from "../../store/useAppStore";
import useTheme from "../../store/useTheme";
import ListRow from "./ListRow";

export default function SwitchRow({ value, onChange, disabled, ...rowProps }) {
  const { colors } = useTheme();
  const { haptics } = useDevice();

  function handleChange(isOn) {
    haptics.playSelection();
    onChange(isOn);
  }

  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={handleChange}
          disabled={disabled}
          hitSlop={10}
          style={styles.switch}
          trackColor={{ false: colors.switchOff, true: colors.switchOn }}
          thumbColor={colors.thumb}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  // On iOS, Switch aligns itself to the start of its row.
  switch: { alignSelf: "center" },
});
