import { StyleSheet, useWindowDimensions } from "react-native";

import Stack from "./Stack";
import Text from "./Text";

const NARROW_WINDOW_WIDTH = 375;

export default function ScreenTitle({ overline, title, trailing }) {
  const isCrowded = useWindowDimensions().width < NARROW_WINDOW_WIDTH && trailing;
  return (
    <Stack isRow gap={8} style={styles.row}>
      <Stack isFlexible gap={0}>
        <Text variant="overline" color="textMuted">
          {overline}
        </Text>
        <Text role="heading" aria-live="polite" variant={isCrowded ? "heading" : "title"}>
          {title}
        </Text>
      </Stack>
      {trailing}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: 12 },
});
