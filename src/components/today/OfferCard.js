import { StyleSheet } from "react-native";

import useAction from "../../store/useAction";
import { useAppStore } from "../../store/useAppStore";
import Button from "../ui/Button";
import Card from "../ui/Card";
import ListRow from "../ui/ListRow";
import Stack from "../ui/Stack";

/** A suggestion that is shown until it is dismissed, which the preference `preferenceKey` records. */
export default function OfferCard({
  preferenceKey,
  icon,
  tone,
  title,
  message,
  actionLabel,
  onAccept,
}) {
  const isDismissed = useAppStore((state) => state.preferences[preferenceKey] === "dismissed");
  const setPreference = useAppStore((state) => state.setPreference);
  const { runAction } = useAction();
  if (isDismissed) return null;
  return (
    <Card>
      <ListRow icon={icon} tone={tone} title={title} subtitle={message} style={styles.row} />
      <Stack isRow isWrapping gap={8}>
        <Button
          isSmall
          variant="tonal"
          label={actionLabel}
          onPress={onAccept}
          style={styles.accept}
        />
        <Button
          isSmall
          variant="plain"
          label="No thanks"
          aria-label={`Dismiss: ${title}`}
          onPress={() => runAction(() => setPreference(preferenceKey, "dismissed"))}
        />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 0, paddingVertical: 0 },
  accept: { flexGrow: 1 },
});
