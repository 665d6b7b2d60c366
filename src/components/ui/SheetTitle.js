import { StyleSheet, View } from "react-native";

import { GAP, SCREEN_PADDING } from "../../constants/dimensions";
import useTheme from "../../store/useTheme";
import IconButton from "./IconButton";
import Note from "./Note";
import Stack from "./Stack";
import Text from "./Text";

export default function SheetTitle({ title, subtitle, onClose, dragProps }) {
  const { colors } = useTheme();
  return (
    // Claiming the touch keeps the Modal from taking it, which would leave no drag to claim.
    <View onStartShouldSetResponder={() => true} {...dragProps} style={styles.header}>
      <View style={[styles.handle, { backgroundColor: colors.switchOff }]} />
      <Stack isRow gap={12}>
        <Stack isFlexible gap={1}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {subtitle && <Note isCompact>{subtitle}</Note>}
        </Stack>
        <IconButton icon="close" label={`Close ${title}`} onPress={onClose} />
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingTop: 10, paddingBottom: GAP, paddingHorizontal: SCREEN_PADDING },
  handle: { alignSelf: "center", width: 44, height: 5, borderRadius: 3 },
});
