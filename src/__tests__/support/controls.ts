import { fireEvent, screen } from "@testing-library/react-native";
import { advanceTime } from "./render-app";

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
