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
