import { StyleSheet, View } from "react-native";

import Icon from "./Icon";
import IconTile from "./IconTile";
import Stack from "./Stack";
import Text from "./Text";
import Touchable from "./Touchable";
import useTextLayout from "./useTextLayout";

/** A pressable row ends in a chevron unless it is given `trailing`. */
export default function ListRow({
  icon,
  tone,
  leading,
  title,
  subtitle,
  trailing,
  onPress,
  style,
  ...props
}) {
  const { isLargeText } = useTextLayout();
  const content = (
    <>
      {icon && !isLargeText && <IconTile icon={icon} tone={tone} />}
      {leading}
      <Stack isFlexible gap={1}>
        <Text variant="bodyStrong" color={tone === "danger" ? "danger" : "text"}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </Stack>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-forward" size={18} color="textMuted" />
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={onPress}
      style={[styles.row, style]}
      {...props}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, minHeight: 54, paddingVertical: 10 },
});
