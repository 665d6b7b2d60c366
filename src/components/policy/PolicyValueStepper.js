import { StyleSheet } from "react-native";

import { MAX_FONT_SCALES, TEXT_STYLES } from "../../constants/textStyles";
import { parseNumber } from "../../domain/fieldValues";
import { getMaxPolicyValue } from "../../domain/policy";
import { useDevice } from "../../store/useAppStore";
import useTheme from "../../store/useTheme";
import { formatPolicyUnit } from "../../utils/formatPolicy";
import Card from "../ui/Card";
import IconButton from "../ui/IconButton";
import Input from "../ui/Input";
import Note from "../ui/Note";
import Stack from "../ui/Stack";

const PERCENT_STEP = 5;

/** The number can be stepped or typed. `text` is what is in the field. */
export default function PolicyValueStepper({ type, text, workdayCount, hasError, onChange }) {
  const { colors } = useTheme();
  const { haptics } = useDevice();
  const value = parseNumber(text) || 0;
  const step = type === "percent" ? PERCENT_STEP : 1;
  const maxValue = getMaxPolicyValue(type, workdayCount);
  const lowerValue = Math.min(maxValue, (Math.ceil(value / step) - 1) * step);
  const higherValue = Math.max(step, (Math.floor(value / step) + 1) * step);
  const unit = formatPolicyUnit(type, value);

  function stepTo(nextValue) {
    haptics.playSelection();
    onChange(String(nextValue));
  }

  return (
    <Card style={hasError && { borderColor: colors.danger }}>
      <Stack isRow gap={8}>
        <IconButton
          variant="tonal"
          icon="remove"
          label="Decrease"
          disabled={lowerValue <= 0}
          onPress={() => stepTo(lowerValue)}
          style={styles.button}
        />
        <Stack isFlexible gap={0}>
          <Input
            aria-label={`Number, in ${unit}`}
            value={text}
            onChangeText={onChange}
            inputMode="decimal"

            selectTextOnFocus

            maxFontSizeMultiplier={MAX_FONT_SCALES.display}
            style={styles.input}
          />
          <Note isCentered>{unit}</Note>
        </Stack>
        <IconButton
          variant="tonal"
          icon="add"
          label="Increase"
          disabled={higherValue > maxValue}
          onPress={() => stepTo(higherValue)}
          style={styles.button}
        />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { width: 52, height: 52, borderRadius: 16 },
  input: {
    width: "100%",
    padding: 0,
    textAlign: "center",
    fontFamily: TEXT_STYLES.display.fontFamily,
    fontSize: 50,
  },
});
