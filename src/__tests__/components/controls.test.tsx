import { fireEvent, render, screen } from "@testing-library/react-native";
import type { PropsWithChildren } from "react";
import { Keyboard, Modal } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { Button } from "@/components/Button";
import { ChipRow } from "@/components/ChipRow";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { FullScreenModal } from "@/components/FullScreenModal";
import { IconButton } from "@/components/IconButton";
import { SegmentedControl } from "@/components/SegmentedControl";
import { TextField } from "@/components/TextField";
import { ThemeProvider } from "@/contexts/theme-context";

const PERIOD_CHOICE = {
  accessibilityLabel: "Period",
  options: [
    { value: "week", label: "Week" },
    { value: "month", label: "Month" },
  ],
  value: "month",
  onChange: jest.fn(),
};

const DISCARD_DIALOG = {
  isVisible: true,
  title: "Discard?",
  message: "It is not saved.",
  confirmLabel: "Discard",
  onConfirm: jest.fn(),
  onDismiss: jest.fn(),
};

function Providers({ children }: PropsWithChildren) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ThemeProvider>{children}</ThemeProvider>
    </SafeAreaInsetsContext>
  );
}

function renderThemed(element: Parameters<typeof render>[0]) {
  render(element, { wrapper: Providers });
}

jest.useFakeTimers();

test.each([
  ["Button", Button],
  ["IconButton", IconButton],
])("%s ignores a press while it is loading", (_name, Control) => {
  const onPress = jest.fn();
  renderThemed(
    <Control label="Save" accessibilityLabel="Save" icon="check" isLoading onPress={onPress} />,
  );

  fireEvent.press(screen.getByRole("button", { name: "Save" }));

  expect(onPress).not.toHaveBeenCalled();
});

test("ChipRow exposes its selection to screen readers", () => {
  renderThemed(<ChipRow {...PERIOD_CHOICE} />);

  expect(screen.getByRole("radio", { checked: true })).toHaveTextContent("Month");
});

test("SegmentedControl exposes its selection to screen readers", () => {
  renderThemed(<SegmentedControl {...PERIOD_CHOICE} />);

  expect(screen.getByRole("tab", { selected: true })).toHaveTextContent("Month");
});

test("TextField announces its error in place of its hint", () => {
  renderThemed(<TextField label="Brand" hint="As printed" error="Enter the brand" />);

  expect(screen.getByRole("alert")).toHaveTextContent("Enter the brand");
  expect(screen.queryByText("As printed")).toBeNull();
});

test("a dialog inside a full-screen modal presents no second native modal", () => {
  renderThemed(
    <FullScreenModal isVisible accessibilityLabel="Form" onRequestClose={jest.fn()}>
      <ConfirmDialog {...DISCARD_DIALOG} />
    </FullScreenModal>,
  );

  expect(screen.getByText("Discard?")).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test("a dialog closes the keyboard", () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

  renderThemed(<ConfirmDialog {...DISCARD_DIALOG} />);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test.each([
  [false, 1],
  [true, 0],
])("with isPending %s, Back dismisses a dialog %i times", (isPending, expectedCount) => {
  const onDismiss = jest.fn();
  renderThemed(<ConfirmDialog {...DISCARD_DIALOG} isPending={isPending} onDismiss={onDismiss} />);

  fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");

  expect(onDismiss).toHaveBeenCalledTimes(expectedCount);
});
