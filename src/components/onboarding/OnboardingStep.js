import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SCREEN_PADDING } from "../../constants/dimensions";
import useTheme from "../../store/useTheme";
import FormErrorSummary from "../ui/FormErrorSummary";
import ScreenBackground from "../ui/ScreenBackground";
import ScreenTitle from "../ui/ScreenTitle";
import ScrollContent from "../ui/ScrollContent";
import Stack from "../ui/Stack";
import Text from "../ui/Text";

const STEP_NUMBERS = [1, 2, 3];

/** The frame of a step. `actions` stay above the keyboard. */
export default function OnboardingStep({
  stepNumber,
  title,
  introduction,
  errors = {},
  actions,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <ScreenBackground>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.container}
      >
        <Stack aria-hidden isRow gap={6} style={styles.progress}>
          {STEP_NUMBERS.map((number) => (
            <View
              key={number}
              style={[
                styles.segment,
                { backgroundColor: number <= stepNumber ? colors.accent : colors.border },
              ]}
            />
          ))}
        </Stack>
        <ScrollContent>
          <Stack gap={4}>
            <ScreenTitle overline={`Step ${stepNumber} of ${STEP_NUMBERS.length}`} title={title} />
            <Text color="textSecondary">{introduction}</Text>
          </Stack>
          {children}
        </ScrollContent>
        <Stack gap={4} style={[styles.actions, { paddingBottom: insets.bottom + 4 }]}>
          <FormErrorSummary errors={errors} />
          {actions}
        </Stack>
      </KeyboardAvoidingView>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  progress: { paddingHorizontal: SCREEN_PADDING, paddingTop: 18, paddingBottom: 8 },
  segment: { flex: 1, height: 5, borderRadius: 3 },
  actions: { paddingHorizontal: SCREEN_PADDING, paddingTop: 8 },
});
