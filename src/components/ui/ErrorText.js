import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";

import Icon from "./Icon";
import Stack from "./Stack";
import Text from "./Text";

export default function ErrorText({ message }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Stack isRow gap={6}>
      <Icon name="alert-circle" size={16} color="danger" />
      <Text role="alert" variant="label" color="danger" style={styles.message}>
        {message}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1 },
});
