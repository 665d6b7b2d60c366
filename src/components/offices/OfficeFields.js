import Slider from "@react-native-community/slider";
import { StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE } from "../../constants/dimensions";
import { MAX_RADIUS_M, MIN_RADIUS_M } from "../../domain/offices";
import useTheme from "../../store/useTheme";
import FormTextField from "../ui/FormTextField";
import Section from "../ui/Section";
import Text from "../ui/Text";
import LocationField from "./LocationField";

const RADIUS_STEP_M = 25;

/** The fields that onboarding and the office editor share. */
export default function OfficeFields({ form }) {
  const { colors } = useTheme();
  const { radiusM } = form.values;
  return (
    <>
      <LocationField form={form} />
      <Section
        label="Radius"
        trailing={<Text variant="bodyStrong">{`${radiusM} m`}</Text>}
        error={form.errors.radiusM}
      >
        <Slider
          accessibilityLabel={`Radius, ${radiusM} metres`}
          minimumValue={MIN_RADIUS_M}
          maximumValue={MAX_RADIUS_M}
          step={RADIUS_STEP_M}
          value={radiusM}
          onValueChange={(value) => form.setFields({ radiusM: Math.round(value) })}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.switchOff}
          thumbTintColor={colors.accent}
          style={styles.slider}
        />
      </Section>
      <FormTextField
        form={form}
        name="name"
        label="Name"
        placeholder="e.g. Head office"
        autoCapitalize="words"
      />
    </>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE, marginVertical: -8 },
});
