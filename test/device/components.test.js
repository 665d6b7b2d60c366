import { act, fireEvent, render, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { getNetworkStateAsync } from "expo-network";
import { Platform } from "react-native";

import MapView from "../../src/device/MapView";
// Each Jest project resolves this to its own platform's tests.
import "./dateTimeFieldTests";

const mockAnimateToRegion = jest.fn();

jest.mock("expo-constants", () => ({ expoConfig: { extra: {} } }));
jest.mock("expo-linking", () => ({}));
jest.mock("expo-localization", () => ({ getCalendars: () => [{ uses24hourClock: false }] }));
jest.mock("expo-network", () => ({ getNetworkStateAsync: jest.fn() }));
jest.mock("react-native-maps", () => {
  const { useImperativeHandle } = require("react");
  const { View } = require("react-native");
  function NativeMapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View testID="map" {...props} />;
  }
  return {
    __esModule: true,
    default: NativeMapView,
    Circle: (props) => <View testID="circle" {...props} />,
    Marker: (props) => <View testID="marker" {...props} />,
  };
});
jest.mock("../../src/store/useTheme", () => () => ({
  colors: require("../../src/constants/palette").LIGHT_COLORS,
  isDark: false,
}));

describe("MapView", () => {
  const PIN = { lat: 51.53, lng: -0.12 };
  const COORDINATE = { latitude: 48.85, longitude: 2.35 };
  const POSITION = { lat: 48.85, lng: 2.35 };
  const onPinChange = jest.fn();
  const onUnavailable = jest.fn();

  function createMap(props) {
    const defaultProps = { pin: PIN, focus: PIN, radiusM: 200, onPinChange, onUnavailable };
    return <MapView {...defaultProps} {...props} />;
  }

  async function renderMap(props) {
    render(createMap(props));
    await act(() => jest.advanceTimersByTimeAsync(0));
  }

  async function renderReadyMap() {
    await renderMap();
    fireEvent(screen.getByTestId("map"), "mapReady");
    mockAnimateToRegion.mockClear();
  }

  beforeEach(() => {
    jest.useFakeTimers();
    jest.clearAllMocks();
    Constants.expoConfig.extra.hasAndroidMapsApiKey = true;
    getNetworkStateAsync.mockResolvedValue({ isInternetReachable: true });
  });

  test("draws the radius circle around the pin", async () => {
    await renderMap();

    expect(screen.getByTestId("circle").props).toMatchObject({
      center: { latitude: 51.53, longitude: -0.12 },
      radius: 200,
    });
  });

  test("draws no marker without a pin", async () => {
    await renderMap({ pin: null, focus: null });

    expect(screen.queryByTestId("marker")).toBeNull();
  });

  test.each([
    ["map", "press"],
    ["map", "poiClick"],
    ["marker", "dragEnd"],
  ])("moves the pin on the %s's %s event", async (testId, eventName) => {
    await renderMap();
    fireEvent(screen.getByTestId(testId), eventName, { nativeEvent: { coordinate: COORDINATE } });

    expect(onPinChange).toHaveBeenCalledWith(POSITION);
  });

  test("ignores a tap on the marker", async () => {
    await renderMap();
    fireEvent.press(screen.getByTestId("map"), {
      nativeEvent: { action: "marker-press", coordinate: COORDINATE },
    });

    expect(onPinChange).not.toHaveBeenCalled();
  });

  test("moves the camera when focus changes", async () => {
    await renderReadyMap();
    screen.rerender(createMap({ focus: POSITION }));

    expect(mockAnimateToRegion).toHaveBeenLastCalledWith(expect.objectContaining(COORDINATE));
  });

  test("applies a focus that arrived before the map was ready", async () => {
    await renderMap({ pin: null, focus: null });
    screen.rerender(createMap({ pin: null, focus: POSITION }));
    fireEvent(screen.getByTestId("map"), "mapReady");

    expect(mockAnimateToRegion.mock.calls).toEqual([[expect.objectContaining(COORDINATE)]]);
  });

  test("keeps the camera still when the pin moves", async () => {
    await renderReadyMap();
    screen.rerender(createMap({ pin: POSITION }));

    expect(mockAnimateToRegion).not.toHaveBeenCalled();
  });

  test("zooms out to fit the largest radius", async () => {
    await renderReadyMap();
    screen.rerender(createMap({ radiusM: 1000 }));

    const [{ latitudeDelta }] = mockAnimateToRegion.mock.lastCall;
    expect(latitudeDelta * 111_320).toBeGreaterThan(2000);
  });

  test("reports unavailable when offline", async () => {
    getNetworkStateAsync.mockResolvedValue({ isInternetReachable: false });
    await renderMap();

    expect(onUnavailable).toHaveBeenCalledTimes(1);
    expect(screen.toJSON()).toBeNull();
  });

  test("reports unavailable when the network state cannot be read", async () => {
    getNetworkStateAsync.mockRejectedValue(new Error("Unable to access network information"));
    await renderMap();

    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });

  test("without an API key, mounts the native map on iOS only", async () => {
    Constants.expoConfig.extra.hasAndroidMapsApiKey = false;
    await renderMap();

    expect(screen.queryAllByTestId("map")).toHaveLength(Platform.select({ ios: 1, android: 0 }));
    expect(onUnavailable).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
  });

  test("reports unavailable after the tile timeout, on Android only", async () => {
    await renderMap();
    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(onUnavailable).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
  });

  test("cancels the tile timeout once tiles have loaded", async () => {
    await renderMap();
    fireEvent(screen.getByTestId("map"), "mapLoaded");
    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(onUnavailable).not.toHaveBeenCalled();
  });
});
