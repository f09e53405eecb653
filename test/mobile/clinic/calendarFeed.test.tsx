import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import { pressControl, renderApp, setUpAppTests } from "../../support/app";
import { createDentist } from "../../support/factories/users";

const server = setUpAppTests();

const FEED_URL = /\/calendar-feed\.ics\?token=/;

async function openExistingFeed() {
  const dentist = await createDentist(server);
  const { url } = (await dentist.post("/me/calendar-feed")).body;
  await renderApp(server, { signedInAs: dentist, route: "/account/calendar-feed" });
  return { dentist, url };
}

async function fetchStatus(client, url) {
  const { pathname, search } = new URL(url);
  return (await client.get(pathname + search)).status;
}

describe("Calendar link", () => {
  it("copies a link that serves the feed", async () => {
    const dentist = await createDentist(server);
    await renderApp(server, { signedInAs: dentist, route: "/dentist/profile" });
    await pressControl("Calendar link");

    await pressControl("Create link");
    await pressControl("Copy link");

    const [copiedUrl] = jest.mocked(setStringAsync).mock.calls[0];
    expect(await fetchStatus(dentist, copiedUrl)).toBe(200);
  });

  it("says that an earlier link is active, without its URL", async () => {
    await openExistingFeed();

    expect(await screen.findByText(/^Link active since/)).toBeOnTheScreen();
    expect(screen.queryByText(FEED_URL)).not.toBeOnTheScreen();
  });

  it("replaces the link after a confirmation", async () => {
    const { dentist, url } = await openExistingFeed();

    await pressControl("Replace link");
    await pressControl("Replace");

    expect(await screen.findByText(FEED_URL)).toBeOnTheScreen();
    expect(await fetchStatus(dentist, url)).toBe(404);
  });
});
