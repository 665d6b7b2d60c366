import { StyleSheet } from "react-native";

import Card from "./Card";
import IconTile from "./IconTile";
import Stack from "./Stack";
import Text from "./Text";

/** Stands in for content that is empty or failed. */
export default function MessageCard({ icon, tone, title, message, children }) {
  return (
    <Card style={styles.card}>
      <Stack gap={6} style={styles.content}>
        <IconTile icon={icon} tone={tone} size={76} />
        <Text role="heading" variant="heading" isCentered style={styles.title}>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      </Stack>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 20, paddingHorizontal: 20, paddingVertical: 32 },
  content: { alignItems: "center" },
  title: { marginTop: 12 },
});
