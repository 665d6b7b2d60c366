import { useEffect, useEffectEvent, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import NativeMapView, { Circle, Marker } from "react-native-maps";

import useTheme from "../store/useTheme";
import useMapAvailability from "./useMapAvailability";

const METERS_PER_LATITUDE_DEGREE = 111_320;
const WORLD_REGION = { latitude: 25, longitude: 0, latitudeDelta: 100, longitudeDelta: 100 };

function toCoordinate({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

// There are two zoom levels, so the circle visibly grows with the radius and still fits.
function getSpanM(radiusM) {
  return radiusM <= 400 ? 900 : 2300;
}

function toRegion(center, spanM) {
  const delta = spanM / METERS_PER_LATITUDE_DEGREE;
  return { ...toCoordinate(center), latitudeDelta: delta, longitudeDelta: delta };
}

export default function MapView({ pin, focus, radiusM, onPinChange, onUnavailable }) {
  const { colors, isDark } = useTheme();
  const { isAvailable, handleTilesLoaded } = useMapAvailability(onUnavailable);
  const mapRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const spanM = getSpanM(radiusM);
  const center = focus ?? pin;

  const moveTo = useEffectEvent((position) => {
    if (position) mapRef.current?.animateToRegion(toRegion(position, spanM));
  });
  const moveToPin = useEffectEvent(() => moveTo(pin));

  useEffect(() => {
    if (isReady) moveToPin();
  }, [isReady, spanM]);

  useEffect(() => {
    if (isReady) moveTo(focus);
  }, [isReady, focus]);

  function handlePositionEvent({ nativeEvent: { action, coordinate } }) {
    // A tap on the marker is delivered to the map as well.
    if (action === "marker-press") return;
    onPinChange({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  if (!isAvailable) return null;

  return (
    <NativeMapView
      ref={mapRef}
      accessibilityLabel="Map. Tap the building to place the office pin."
      style={StyleSheet.absoluteFill}
      initialRegion={center ? toRegion(center, spanM) : WORLD_REGION}
      userInterfaceStyle={isDark ? "dark" : "light"}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={handleTilesLoaded}
      onPress={handlePositionEvent}
      // Google Maps reports a tap on a labelled building here instead of through onPress.
      onPoiClick={handlePositionEvent}
    >
      {pin && (
        <>
          <Circle
            center={toCoordinate(pin)}
            radius={radiusM}
            fillColor={colors.accentArea}
            strokeColor={colors.accent}
            strokeWidth={2}
          />
          <Marker
            draggable
            accessibilityLabel="Office pin"
            coordinate={toCoordinate(pin)}
            pinColor={colors.accent}
            onDragEnd={handlePositionEvent}
          />
        </>
      )}
    </NativeMapView>
  );
}
