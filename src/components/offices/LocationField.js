import { useCallback, useEffect, useState } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";

import { CORNER_RADII } from "../../constants/dimensions";
import { useDevice, useServices } from "../../store/useAppStore";
import useTheme from "../../store/useTheme";
import IconButton from "../ui/IconButton";
import Section from "../ui/Section";
import Stack from "../ui/Stack";
import CoordinateFields from "./CoordinateFields";
import CoordinateGrid from "./CoordinateGrid";
import { getPin, toCoordinateFields } from "./officeFormValues";

const MAP_HEIGHT_RATIO = 0.32;
const GRID_HEIGHT_RATIO = 0.2;

const NO_POSITION_MESSAGE = "Your phone couldn’t find you. Check that location is on for Tallyday.";
const NO_MAP_NOTE =
  "The map isn’t available. Type the coordinates, or use the target button while you’re at the office.";

/**
 * The map centres on the user but places no pin by itself: someone setting up at home would
 * otherwise have days at home counted.
 */
export default function LocationField({ form }) {
  const { colors } = useTheme();
  const services = useServices();
  const { MapView } = useDevice();
  const windowHeight = useWindowDimensions().height;
  const pin = getPin(form.values);
  const [initialPin] = useState(pin);
  const [focus, setFocus] = useState(initialPin);
  const [isMapAvailable, setIsMapAvailable] = useState(true);
  const [isTyping, setIsTyping] = useState(false);
  const [locateError, setLocateError] = useState(null);
  const handleUnavailable = useCallback(() => setIsMapAvailable(false), []);
  const showsGrid = isTyping || !isMapAvailable;

  useEffect(() => {
    if (initialPin) return;
    services.locateDevice().then((position) => setFocus((current) => current ?? position));
  }, [services, initialPin]);

  function placePin(position) {
    setLocateError(null);
    form.setFields(toCoordinateFields(position));
  }

  async function placePinAtDevice() {
    const position = await services.locateDevice();
    if (!position) return setLocateError(NO_POSITION_MESSAGE);
    placePin(position);
    setFocus(position);
  }

  function toggleTyping() {
    if (pin) setFocus(pin);
    setIsTyping(!isTyping);
  }

  const isPinMissing = !showsGrid && (form.errors.lat || form.errors.lng);
  return (
    <>
      <Section
        error={isPinMissing ? "Tap the map where your office is." : locateError}
        note={!isMapAvailable && NO_MAP_NOTE}
      >
        <View
          style={[
            styles.map,
            { height: windowHeight * (showsGrid ? GRID_HEIGHT_RATIO : MAP_HEIGHT_RATIO) },
            { borderColor: isPinMissing ? colors.danger : colors.border },
          ]}
        >
          {showsGrid ? (
            <CoordinateGrid hasPin={pin !== null} radiusM={form.values.radiusM} />
          ) : (
            <MapView
              pin={pin}
              focus={focus}
              radiusM={form.values.radiusM}
              onPinChange={placePin}
              onUnavailable={handleUnavailable}
            />
          )}
          <Stack gap={8} style={styles.controls}>
            {isMapAvailable && (
              <IconButton
                icon={isTyping ? "map-outline" : "keypad-outline"}
                label={isTyping ? "Show the map" : "Type coordinates"}
                onPress={toggleTyping}
              />
            )}
            <IconButton icon="locate" label="Put the pin where I am" onPress={placePinAtDevice} />
          </Stack>
        </View>
      </Section>
      {showsGrid && <CoordinateFields form={form} />}
    </>
  );
}

const styles = StyleSheet.create({
  map: { overflow: "hidden", borderWidth: 1, borderRadius: CORNER_RADII.card },

  controls: { position: "absolute", top: 12, right: 12 },
});
