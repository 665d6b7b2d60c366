import { StyleSheet } from "react-native";

import Stack from "./Stack";
import Text from "./Text";

export default function TitleRow({ title, trailing }) {
  return (
    <Stack isRow isWrapping gap={6} style={styles.row}>
      <Text role="heading" variant="cardTitle" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: "space-between" },
  title: { flexShrink: 1 },
});
