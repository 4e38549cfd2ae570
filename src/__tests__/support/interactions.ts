import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTime } from "./render-app";

/** Waits for the button, presses it, and runs the promises that the press starts. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole("button", { name }));
  await advanceTime(0);
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

/** Selects a segment or a chip, and runs the promises that the press starts. */
export async function pressControl(role: "tab" | "radio", name: string): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

/** Jest has no layout, so the event is fired on a row and bubbles to its list. */
export async function scrollToListEnd(rowText: string): Promise<void> {
  fireEvent(await screen.findByText(rowText), "endReached");
  await advanceTime(0);
}

/** Types into a field and advances past the search debounce. */
export async function fillDebouncedField(label: string, text: string): Promise<void> {
  await fillField(label, text);
  await advanceTime(500);
}
