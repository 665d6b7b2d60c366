import { StyleSheet } from "react-native";

import LiveText from "./LiveText";
import Stack from "./Stack";
import Text from "./Text";
import useTextLayout from "./useTextLayout";

export default function ScreenTitle({ overline, title, trailing }) {
  const isCrowded = useTextLayout().isNarrow && trailing;
  return (
    <Stack isRow gap={8} style={styles.row}>
      <Stack isFlexible gap={0}>
        <Text variant="overline" color="textMuted">
          {overline}
        </Text>
        <LiveText role="heading" variant={isCrowded ? "heading" : "title"}>
          {title}
        </LiveText>
      </Stack>
      {trailing}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: 12 },
});
