import { StyleSheet } from "react-native";

import Button from "../ui/Button";
import Stack from "../ui/Stack";

export default function SecondaryActions({ skipLabel, onBack, onSkip }) {
  return (
    <Stack isRow gap={0} style={styles.row}>
      <Button variant="plain" label="Back" onPress={onBack} />
      <Button variant="plain" label={skipLabel} onPress={onSkip} style={styles.skip} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: "space-between", marginHorizontal: -16 },
  skip: { flexShrink: 1 },
});
