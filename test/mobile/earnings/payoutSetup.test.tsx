import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { openAuthSessionAsync } from "expo-web-browser";

import {
  pressControl,
  receiveLink,
  renderIdleApp,
  returnToForeground,
  setUpAppTests,
  waitUntilIdle,
} from "../../support/app";
import {
  changePayoutAccount,
  createOwner,
  createUnverifiedOwner,
} from "../../support/factories/users";

const server = setUpAppTests();
const openBrowser = jest.mocked(openAuthSessionAsync);

function openPayoutSetup(signedInAs) {
  return renderIdleApp(server, { signedInAs, route: "/payout" });
}

it.each([{ type: "success", url: "meumocho://payout" }, { type: "dismiss" }])(
  "shows the account as verified when the browser session ends with $type",
  async (result) => {
    const owner = await createUnverifiedOwner(server);
    await openPayoutSetup(owner);
    openBrowser.mockImplementationOnce(async () => {
      await changePayoutAccount(owner, "verify");
      return result;
    });

    await pressControl("Set up payouts");

    expect(await screen.findByText("Verified")).toBeVisible();
  },
);

it("returns to My offices on Done once the account is verified", async () => {
  await openPayoutSetup(await createOwner(server));

  await pressControl("Done");

  expect(await screen.findByText("No offices yet")).toBeVisible();
});

it("opens a new link to continue an abandoned onboarding", async () => {
  await openPayoutSetup(await createUnverifiedOwner(server));
  await pressControl("Set up payouts");
  await screen.findByText("Pending");
  await waitUntilIdle();

  await pressControl("Continue setup");

  await waitUntilIdle();
  expect(new Set(openBrowser.mock.calls.map(([url]) => url)).size).toBe(2);
});

it("re-reads the account from the provider on returning to the foreground", async () => {
  const device = await openPayoutSetup(await createOwner(server));
  device.network.requests.length = 0;

  await returnToForeground();

  await waitUntilIdle();
  expect(device.network.requests).toContain("POST /me/payout-account/sync");
});

it("says that a restricted account hides the offices from search", async () => {
  const owner = await createOwner(server);
  await changePayoutAccount(owner, "restrict");

  await openPayoutSetup(owner);

  expect(screen.getByText(/your offices are hidden from search/)).toBeVisible();
});

it("opens from the return link", async () => {
  await renderIdleApp(server, {
    signedInAs: await createOwner(server),
    route: "/advertiser/profile",
  });

  await receiveLink("meumocho://payout");

  expect(await screen.findByRole("heading", { name: "Payout setup" })).toBeVisible();
});

it("does not stack a second screen when the router receives the return link", async () => {
  await renderIdleApp(server, {
    signedInAs: await createOwner(server),
    route: "/advertiser/profile",
  });
  await act(async () => router.navigate("/payout"));
  await waitUntilIdle();

  await receiveLink("meumocho://payout");
  await pressControl("Back");

  expect(await screen.findByRole("heading", { name: "Profile" })).toBeVisible();
});
