import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";

import { DOUBLE_TAP_TIMEOUT_MS } from "@/hooks/ui/useSinglePress";

const pressTimeByControl = new WeakMap();

/** Waits for the enabled control with this accessible name, and presses it. */
export async function pressControl(name: string | RegExp, role = "button") {
  const control = await screen.findByRole(role, { name, disabled: false });
  // The app takes a quick second press of one control for a double tap, and ignores it.
  if (pressTimeByControl.has(control)) {
    const unlockTime = pressTimeByControl.get(control) + DOUBLE_TAP_TIMEOUT_MS;
    await waitFor(() => expect(performance.now()).toBeGreaterThan(unlockTime));
  }
  await fireEventAsync.press(control);
  pressTimeByControl.set(control, performance.now());
}

/** Replaces the text of each field, found by its label. */
export async function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await fireEventAsync.changeText(await screen.findByLabelText(label), text);
  }
}
