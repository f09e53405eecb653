import { screen } from "@testing-library/react-native";

import {
  fillFields,
  pressControl,
  renderApp,
  setUpAppTests,
  waitUntilIdle,
} from "../../support/app";
import { submitCredentials } from "../../support/app/accountFlows";
import {
  createCompletedBooking,
  createConfirmedBooking,
  createRequestedBooking,
  fetchBooking,
} from "../../support/factories/bookings";
import { advanceClock } from "../../support/factories/clock";
import { createRescheduleRequest } from "../../support/factories/reschedules";
import { createDentist } from "../../support/factories/users";
import { openBooking } from "./openBooking";

const server = setUpAppTests({ SUPPORT_EMAIL: "support@example.com" });

describe("Report a problem", () => {
  it("offers an owner only the owner's reasons", async () => {
    const { owner, booking } = await createCompletedBooking(server);
    await openBooking(server, owner, booking);

    await pressControl("Report a problem");

    expect(screen.getByRole("radio", { name: "The dentist did not show up" })).toBeOnTheScreen();
    expect(screen.getAllByRole("radio")).toHaveLength(3);
  });

  it("is absent 7 days after the last slot", async () => {
    const { dentist, booking } = await createCompletedBooking(server);
    await advanceClock(server, { days: 7, minutes: 1 });

    await openBooking(server, dentist, booking);

    expect(screen.queryByText("Report a problem")).not.toBeOnTheScreen();
  });
});

describe("Refund the dentist, for three dates of R$200", () => {
  async function openAsOwner() {
    const dates = ["2027-03-08", "2027-03-09", "2027-03-10"];
    const slots = dates.map((date) => ({ date, period: "afternoon" }));
    const { owner, booking } = await createConfirmedBooking(server, { slots });
    const { network } = await openBooking(server, owner, booking);
    return { owner, booking, network };
  }

  it("refunds R$400 through the shortcuts of two dates", async () => {
    const { owner, booking } = await openAsOwner();

    for (const shortcut of ["Mar 8 · R$200", "Mar 9 · R$200"]) {
      await pressControl("Refund the dentist");
      await pressControl(shortcut);
      await pressControl("Refund R$200.00");
      await waitUntilIdle();
    }

    expect((await fetchBooking(owner, booking)).refundCents).toBe(40_000);
  });

  it("refuses a corrected R$60 after the response to R$50 was lost", async () => {
    const { owner, booking, network } = await openAsOwner();
    await pressControl("Refund the dentist");
    await fillFields({ "Refund amount": "50" });
    const stopFailing = network.failRequests(/refund$/, "lost_response");
    await pressControl("Refund R$50.00");
    await waitUntilIdle();
    stopFailing();

    await fillFields({ "Refund amount": "60" });
    await pressControl("Refund R$60.00");

    expect(await screen.findByText(/has just had another refund/)).toBeOnTheScreen();
    expect((await fetchBooking(owner, booking)).refundCents).toBe(5_000);
  });

  it("shows what the owner keeps of a typed amount", async () => {
    await openAsOwner();
    await pressControl("Refund the dentist");

    await fillFields({ "Refund amount": "R$ 12,5" });

    expect(screen.getByText("You keep R$587.50 of R$600.00.")).toBeOnTheScreen();
  });

  it("refuses R$600.01 under the field", async () => {
    await openAsOwner();
    await pressControl("Refund the dentist");
    await fillFields({ "Refund amount": "600,01" });

    await pressControl("Refund");

    expect(screen.getByText("Enter an amount from R$0.01 up to your payout.")).toBeOnTheScreen();
  });
});

describe("a confirmed booking at a suspended office", () => {
  async function openAfterSuspension() {
    const slots = [{ date: "2027-03-02", period: "afternoon" }];
    const { dentist, office, booking } = await createConfirmedBooking(server, { slots });
    await server.runOperatorCommand("suspend-office", office.id);
    await openBooking(server, dentist, booking);
  }

  it("warns the dentist, and offers no directions", async () => {
    await openAfterSuspension();

    expect(screen.getByText("Meu Mocho has suspended this office")).toBeOnTheScreen();
    expect(screen.queryByText("Directions")).not.toBeOnTheScreen();
  });

  it("offers the total for a cancellation after the refund deadline", async () => {
    await openAfterSuspension();

    expect(screen.getByText(/cancel and get R\$220\.00 back/)).toBeOnTheScreen();
  });
});

it.each([
  ["request", createRequestedBooking],
  ["reschedule", createRescheduleRequest],
])("offers only Decline for a %s at a suspended office", async (_kind, createRequest) => {
  const { owner, office } = await createRequest(server);
  await server.runOperatorCommand("suspend-office", office.id);

  await renderApp(server, { signedInAs: owner, route: "/advertiser/bookings" });

  expect(await screen.findByRole("button", { name: "Decline" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Accept" })).not.toBeOnTheScreen();
});

it("tells a suspended user at sign-in to write to support", async () => {
  const { id, user } = await createDentist(server);
  await server.runOperatorCommand("suspend-user", id);
  await renderApp(server);

  await submitCredentials(user.email);

  expect(await screen.findByRole("alert")).toHaveTextContent(
    "This account is suspended. To learn why or to appeal, write to support@example.com.",
  );
});
