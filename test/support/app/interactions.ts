import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { Share } from "react-native";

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

/** Presses the button named `buttonName`, and returns the message that the share sheet receives. */
export async function shareMessage(buttonName: string) {
  const share = jest
    .spyOn(Share, "share")
    .mockClear()
    .mockResolvedValue({ action: "sharedAction" });
  await pressControl(buttonName);
  await waitFor(() => expect(share).toHaveBeenCalledTimes(1));
  return share.mock.calls[0][0].message;
}
