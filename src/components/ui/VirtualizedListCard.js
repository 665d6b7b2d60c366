import { FlatList, StyleSheet, View } from "react-native";

import { CARD_PADDING, CORNER_RADII, GAP, SCREEN_PADDING } from "../../constants/dimensions";
import useTheme from "../../store/useTheme";
import Separator from "./Separator";

/** A scrolling ListCard for long lists. `header` scrolls with it; `empty` stands in for no rows. */
export default function VirtualizedListCard({ items, getKey, renderRow, header, empty }) {
  const { colors } = useTheme();
  const themeStyle = { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={empty}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            themeStyle,
            index === 0 && styles.firstRow,
            index === items.length - 1 && styles.lastRow,
          ]}
        >
          {index > 0 && <Separator />}
          {renderRow(item)}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING },
  header: { marginBottom: GAP },
  row: { paddingHorizontal: CARD_PADDING, borderLeftWidth: 1, borderRightWidth: 1 },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: CORNER_RADII.card,
    borderTopRightRadius: CORNER_RADII.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: CORNER_RADII.card,
    borderBottomRightRadius: CORNER_RADII.card,
  },
});
