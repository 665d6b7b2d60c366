import { Animated, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CORNER_RADII, SCREEN_PADDING } from "../../constants/dimensions";
import useTheme from "../../store/useTheme";
import ScrollContent from "./ScrollContent";
import SheetTitle from "./SheetTitle";
import useDrag from "./useDrag";
import useSheetMotion from "./useSheetMotion";

const DISMISS_DRAG_DISTANCE = 90;

/**
 * A bottom sheet, open while it is mounted. `onClose` is called once it has slid away.
 * - `confirmClose` resolves with whether the user may dismiss it.
 * - `renderFooter(close)` stays above the keyboard.
 * - `renderList(close)` replaces `children` with a full-height list that scrolls by itself.
 * A sheet opened from a sheet must be its descendant: iOS cannot present sibling Modals.
 */
export default function Sheet({
  title,
  subtitle,
  onClose,
  confirmClose,
  renderFooter,
  renderList,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { offset, backdropOpacity, slideIn, slideOut } = useSheetMotion();
  const close = () => slideOut(onClose);

  async function requestClose() {
    if (!confirmClose || (await confirmClose())) close();
    else slideIn();
  }

  const dragProps = useDrag("y", {
    onMove: (distance) => offset.setValue(Math.max(0, distance)),
    onEnd: (distance) => (distance > DISMISS_DRAG_DISTANCE ? requestClose() : slideIn()),
  });
  const panelStyle = {
    marginTop: insets.top + 12,
    paddingBottom: insets.bottom,
    backgroundColor: colors.sheet,
    transform: [{ translateY: offset }],
  };

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={requestClose}>
      <Animated.View
        aria-hidden
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.backdrop, opacity: backdropOpacity },
        ]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.container}
      >
        <Pressable
          aria-hidden
          focusable={false}
          onPress={requestClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          onAccessibilityEscape={requestClose}
          style={[styles.panel, renderList && styles.fullHeight, panelStyle]}
        >
          <SheetTitle
            title={title}
            subtitle={subtitle}
            onClose={requestClose}
            dragProps={dragProps}
          />
          {renderList ? renderList(close) : <ScrollContent>{children}</ScrollContent>}
          {renderFooter && (
            <View style={[styles.footer, { borderColor: colors.border }]}>
              {renderFooter(close)}
            </View>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end" },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: CORNER_RADII.sheet,
    borderTopRightRadius: CORNER_RADII.sheet,
  },
  fullHeight: { flex: 1 },
  footer: { gap: 10, paddingHorizontal: SCREEN_PADDING, paddingVertical: 12, borderTopWidth: 1 },
});
