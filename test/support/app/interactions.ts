import { fireEventAsync, screen } from "@testing-library/react-native";

/** Waits for the enabled control with this accessible name, and presses it without a position. */
export async function pressControl(name: string | RegExp, role = "button") {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}

/** Replaces the text of each field, found by its label. */
export async function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await fireEventAsync.changeText(await screen.findByLabelText(label), text);
  }
}
