import { screen } from "@testing-library/react-native";

import { pressControl, waitUntilIdle } from "../../support/app";
import { createPublishedOffice } from "../../support/factories/offices";
import { openCalendar } from "../calendar/openCalendar";

export function createNicknamedOffice(server, options = {}) {
  return createPublishedOffice(server, { nickname: "Sala 1", ...options });
}

/** `mode` is "Day" or "Week". Today is Monday, 1 March 2027. */
export async function openAgenda(server, ownedOffice, mode) {
  const device = await openCalendar(server, ownedOffice);
  await pressControl(mode, "tab");
  await waitUntilIdle();
  return device;
}

export function getChipText(label) {
  return screen.getByLabelText(label).props.accessibilityValue.text;
}
