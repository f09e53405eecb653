import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { openAuthSessionAsync } from "expo-web-browser";

import { getChartScale } from "@/helpers/earnings/chartScale";

import {
  pressControl,
  renderApp,
  returnToForeground,
  setUpAppTests,
  waitUntilIdle,
} from "../../support/app";
import { createRequestedBooking, createRequestedSeries } from "../../support/factories/bookings";
import { advanceClock, advanceClockTo, runDueJobs } from "../../support/factories/clock";
import { createPublishedOffice } from "../../support/factories/offices";
import { createUnverifiedOwner, createOwner } from "../../support/factories/users";

const server = setUpAppTests();

async function openRoute(owner, route: string) {
  const device = await renderApp(server, { signedInAs: owner, route });
  await waitUntilIdle();
  return device;
}

describe("Payout setup", () => {
  const openBrowser = jest.mocked(openAuthSessionAsync);
  const addLinkListener = jest.spyOn(require("expo-linking"), "addEventListener");

  async function receiveReturnLink() {
    await act(async () => {
      for (const [, listener] of addLinkListener.mock.calls) listener({ url: "meumocho://payout" });
    });
  }

  async function changeAccountStatus(owner, action: "verify" | "restrict") {
    const { payoutAccountId } = (await owner.get("/me")).body;
    await owner.post(`/dev/payout-accounts/${payoutAccountId}/${action}`);
  }

  it.each([{ type: "success", url: "meumocho://payout" }, { type: "dismiss" }])(
    "shows the account as verified when the browser session ends with $type",
    async (result) => {
      const owner = await createUnverifiedOwner(server);
      await openRoute(owner, "/payout");
      openBrowser.mockImplementationOnce(async () => {
        await changeAccountStatus(owner, "verify");
        return result;
      });

      await pressControl("Set up payouts");

      expect(await screen.findByText("Verified")).toBeVisible();
    },
  );

  it("returns to My offices on Done once the account is verified", async () => {
    await openRoute(await createOwner(server), "/payout");

    await pressControl("Done");

    expect(await screen.findByText("No offices yet")).toBeVisible();
  });

  it("opens a new link to continue an abandoned onboarding", async () => {
    await openRoute(await createUnverifiedOwner(server), "/payout");
    await pressControl("Set up payouts");
    await screen.findByText("Pending");
    await waitUntilIdle();

    await pressControl("Continue setup");

    await waitUntilIdle();
    expect(new Set(openBrowser.mock.calls.map(([url]) => url)).size).toBe(2);
  });

  it("re-reads the account from the provider on returning to the foreground", async () => {
    const device = await openRoute(await createOwner(server), "/payout");
    device.network.requests.length = 0;

    await returnToForeground();

    await waitUntilIdle();
    expect(device.network.requests).toContain("POST /me/payout-account/sync");
  });

  it("says that a restricted account hides the offices from search", async () => {
    const owner = await createOwner(server);
    await changeAccountStatus(owner, "restrict");

    await openRoute(owner, "/payout");

    expect(screen.getByText(/your offices are hidden from search/)).toBeVisible();
  });

  it("opens from the return link", async () => {
    await openRoute(await createOwner(server), "/advertiser/profile");

    await receiveReturnLink();

    expect(await screen.findByRole("heading", { name: "Payout setup" })).toBeVisible();
  });

  it("does not stack a second screen when the router receives the return link", async () => {
    await openRoute(await createOwner(server), "/advertiser/profile");
    await act(async () => router.navigate("/payout"));
    await waitUntilIdle();

    await receiveReturnLink();
    await pressControl("Back");

    expect(await screen.findByRole("heading", { name: "Profile" })).toBeVisible();
  });
});

describe("Earnings", () => {
  async function declineBooking({ owner, booking }) {
    await owner.post(`/bookings/${booking.id}/decline`);
    await runDueJobs(server);
  }

  /** R$200 for Sala 1 and R$250 for Sala 2, both in March 2027. */
  async function createTwoPaidOffices() {
    const first = await createRequestedBooking(
      server,
      await createPublishedOffice(server, { title: "Sala 1" }),
    );
    const ownedOffice = await createPublishedOffice(server, {
      owner: first.owner,
      title: "Sala 2",
    });
    await createRequestedBooking(server, {
      ...ownedOffice,
      slots: [{ date: "2027-03-10", period: "evening" }],
    });
    return first;
  }

  it("shows gross R$450, refunded R$200 and net R$250", async () => {
    const first = await createTwoPaidOffices();
    await declineBooking(first);

    await openRoute(first.owner, "/advertiser/bookings");
    await pressControl("Earnings");

    expect(await screen.findByLabelText("Gross: R$450.00")).toBeVisible();
    expect(screen.getByLabelText("Refunded: R$200.00")).toBeVisible();
    expect(screen.getByLabelText("Net: R$250.00")).toBeVisible();
  });

  it("charts a negative month after a refund of the previous month's payment", async () => {
    await advanceClockTo(server, "2027-03-31T23:00:00-03:00");
    const parties = await createRequestedBooking(server);
    await advanceClock(server, { hours: 2 });
    await declineBooking(parties);

    await openRoute(parties.owner, "/earnings");

    expect(screen.getByLabelText("March 2027: R$200.00")).toBeVisible();
    expect(screen.getByLabelText("April 2027: -R$200.00")).toBeVisible();
  });

  it("steps back to a month without transactions", async () => {
    const { owner } = await createRequestedBooking(server);
    await openRoute(owner, "/earnings");

    await pressControl("Previous month");

    expect(await screen.findByText("No transactions this month")).toBeVisible();
    expect(screen.getByRole("heading", { name: "February 2027" })).toBeVisible();
  });

  it("filters the figures by office", async () => {
    await openRoute((await createTwoPaidOffices()).owner, "/earnings");

    await pressControl("Office");
    await pressControl("Sala 2", "radio");

    expect(await screen.findByLabelText("Net: R$250.00")).toBeVisible();
  });

  it("shares the statement of the chosen month and office", async () => {
    const device = await openRoute((await createTwoPaidOffices()).owner, "/earnings");
    await pressControl("Office");
    await pressControl("Sala 2", "radio");

    await pressControl("Share statement (CSV)");

    await waitUntilIdle();
    const [file] = device.sharedFiles;
    expect(file).toMatchObject({ fileName: "meu-mocho-2027-03.csv", mimeType: "text/csv" });
    expect(file.content.toString().match(/Sala \d/g)).toEqual(["Sala 2"]);
  });

  it("opens the booking of a row", async () => {
    const { owner, booking } = await createRequestedBooking(server);
    const device = await openRoute(owner, "/earnings");

    await pressControl(/Ana Souza/);

    await waitUntilIdle();
    expect(device.network.requests).toContain(`GET /bookings/${booking.id}`);
  });

  it("loads the 21st row at the end of the list", async () => {
    await openRoute((await createRequestedSeries(server, { weekCount: 21 })).owner, "/earnings");

    await fireEventAsync(screen.getByLabelText("Transactions"), "endReached");

    await waitUntilIdle();
    expect(screen.getByLabelText("Transactions").props.data).toHaveLength(21);
  });

  it.each([
    [[0, 80_000], 10_000, 8, 0],
    [[60_000, -20_000], 10_000, 6, 2],
    [[0, -20_000], 2500, 1, 8],
  ])(
    "scales %j in steps of %i, %i above zero and %i below",
    (values, stepValue, positiveSectionCount, negativeSectionCount) => {
      expect(getChartScale(values)).toEqual({
        stepValue,
        positiveSectionCount,
        negativeSectionCount,
      });
    },
  );
});
