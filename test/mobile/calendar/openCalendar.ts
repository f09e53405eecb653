import { screen } from "@testing-library/react-native";

import { renderIdleApp } from "../../support/app";

/** Launches the app as `owner` on the Calendar tab, and waits for the month. */
export function openCalendar(server, { owner }) {
  return renderIdleApp(server, { signedInAs: owner, route: "/advertiser/calendar" });
}

export function getDayDescription(dateLabel) {
  return screen.getByRole("button", { name: dateLabel }).props.accessibilityValue.text;
}
