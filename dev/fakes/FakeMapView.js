import { useEffect } from "react";
import { Pressable, StyleSheet } from "react-native";

import CoordinateGrid from "../../src/components/offices/CoordinateGrid";
import { useDevice } from "../../src/store/useAppStore";

const TAP_OFFSET_DEGREES = 0.01;

/** Shows the grid where the tiles would be. A tap moves the pin a kilometre north. */
export default function FakeMapView({ pin, focus, radiusM, onPinChange, onUnavailable }) {
  const { system } = useDevice();

  useEffect(() => {
    system.isOnline().then((isOnline) => isOnline || onUnavailable());
  }, [system, onUnavailable]);

  function placePin() {
    const { lat, lng } = pin ?? focus ?? { lat: 0, lng: 0 };
    onPinChange({ lat: lat + TAP_OFFSET_DEGREES, lng });
  }

  return (
    <Pressable role="button" aria-label="Map" onPress={placePin} style={StyleSheet.absoluteFill}>
      <CoordinateGrid hasPin={pin !== null} radiusM={radiusM} />
    </Pressable>
  );
}
