import { renderApp, waitUntilIdle } from "../../support/app";

/** Launches the app as `owner` on the Calendar tab, and waits for the month. */
export async function openCalendar(server, { owner }) {
  const device = await renderApp(server, { signedInAs: owner, route: "/advertiser/calendar" });
  await waitUntilIdle();
  return device;
}
