import { fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";

import { GoogleMap } from "@/adapters/native/GoogleMap";

const mockAnimateToRegion = jest.fn();

jest.mock("react-native-maps", () => {
  const { useImperativeHandle } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");
  function MapView({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View {...props} />;
  }
  return { __esModule: true, default: MapView, Marker: View, PROVIDER_GOOGLE: "google" };
});

const PINS = [
  { id: "oak", lat: 38, lng: -86, label: "$45", accessibilityLabel: "Oak Street Spirits, $45" },
  { id: "depot", lat: 39, lng: -84, label: "$60", accessibilityLabel: "Depot Wine, $60" },
];

function HomePicker() {
  const [position, setPosition] = useState({ lat: 38, lng: -85 });
  return (
    <GoogleMap
      accessibilityLabel="Map"
      homePosition={position}
      onHomePositionChange={setPosition}
    />
  );
}

const MOVE_EVENT = { nativeEvent: { coordinate: { latitude: 38.1, longitude: -85.2 } } };

beforeEach(() => mockAnimateToRegion.mockClear());

test("starts with a region that fits its pins", () => {
  render(<GoogleMap accessibilityLabel="Map" pins={PINS} />);

  expect(screen.getByLabelText("Map")).toHaveProp("initialRegion", {
    latitude: 38.5,
    longitude: -85,
    latitudeDelta: 1.6,
    longitudeDelta: 3.2,
  });
});

test("moves to pins that arrive later", () => {
  render(<GoogleMap accessibilityLabel="Map" />);
  fireEvent(screen.getByLabelText("Map"), "mapReady");

  screen.rerender(<GoogleMap accessibilityLabel="Map" pins={PINS} />);

  expect(mockAnimateToRegion.mock.lastCall[0]).toMatchObject({ latitude: 38.5, longitude: -85 });
});

test("reports the pressed pin", () => {
  const onPinPress = jest.fn();
  render(<GoogleMap accessibilityLabel="Map" onPinPress={onPinPress} pins={PINS} />);

  fireEvent.press(screen.getByText("$60"));

  expect(onPinPress).toHaveBeenCalledWith("depot");
});

test.each([
  ["press", "Map"],
  ["dragEnd", "Home"],
])("moves the home pin on the %s event of %s", (eventName, label) => {
  render(<HomePicker />);

  fireEvent(screen.getByLabelText(label), eventName, MOVE_EVENT);

  expect(screen.getByLabelText("Home")).toHaveProp("coordinate", {
    latitude: 38.1,
    longitude: -85.2,
  });
});

test("holds its region when the user moves the home pin", () => {
  render(<HomePicker />);
  fireEvent(screen.getByLabelText("Map"), "mapReady");
  mockAnimateToRegion.mockClear();

  fireEvent.press(screen.getByLabelText("Map"), MOVE_EVENT);

  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});
