import { screen } from "@testing-library/react-native";

import { pressControl, renderApp, setUpAppTests } from "../../support/app";
import { createApiClient } from "../../support/factories/apiClient";
import {
  createConfirmedBooking,
  createConfirmedSeries,
  createRequestedBooking,
  refundExternally,
  reverseRefund,
} from "../../support/factories/bookings";
import { runDueJobs } from "../../support/factories/clock";
import { openBooking } from "./openBooking";

const server = setUpAppTests();

const CHARGEBACK = { ownerCents: 20_000, platformCents: 2_000, isChargeback: true };

describe("an unassigned refund of R$220", () => {
  async function createRefundedSeries() {
    const scenario = await createConfirmedSeries(server);
    await refundExternally(server, scenario.series.bookings[0], {
      ownerCents: 20_000,
      platformCents: 2_000,
    });
    return scenario;
  }

  it("opens its series from Earnings, which shows it as being checked", async () => {
    const { owner } = await createRefundedSeries();
    await renderApp(server, { signedInAs: owner, route: "/earnings" });

    await pressControl(/Support is checking the date/);

    expect(await screen.findByText("Support is checking a reversal of R$220.00")).toBeOnTheScreen();
  });

  it("puts the R$200 of the dentist's cancellation on hold, and says so beforehand", async () => {
    const { dentist, series } = await createRefundedSeries();
    await openBooking(server, dentist, series.bookings[1]);

    await pressControl("Cancel this date");
    expect(screen.getByText(/is deducted before this refund is sent/)).toBeOnTheScreen();
    await pressControl("Yes, cancel");

    expect(await screen.findByText("Refund of R$200.00 being checked")).toBeOnTheScreen();
  });
});

describe("Booking detail", () => {
  it("shows a succeeded R$50 and a failed R$170 as two refunds", async () => {
    const { dentist, owner, booking } = await createConfirmedBooking(server);
    await refundExternally(server, booking, { ownerCents: 5_000, platformCents: 0 });
    await createApiClient(server).put("/dev/payment-gateway", {
      isAvailable: true,
      refundOutcome: "failed",
    });
    await owner.post(`/bookings/${booking.id}/cancel`);
    await runDueJobs(server);

    await openBooking(server, dentist, booking);

    expect(screen.getByText("R$50.00 refunded")).toBeOnTheScreen();
    expect(screen.getByText("Refund of R$170.00 is with our team")).toBeOnTheScreen();
  });

  it("names a chargeback as one", async () => {
    const { owner, booking } = await createConfirmedBooking(server, { method: "card" });
    await refundExternally(server, booking, CHARGEBACK);

    await openBooking(server, owner, booking);

    expect(screen.getByText("Chargeback of R$220.00")).toBeOnTheScreen();
  });

  it("shows a reversed chargeback without the 48 h rule's notice", async () => {
    const { owner, booking } = await createConfirmedBooking(server, { method: "card" });
    await refundExternally(server, booking, CHARGEBACK);
    await reverseRefund(server, booking);

    await openBooking(server, owner, booking);

    expect(screen.getByText("Chargeback of R$220.00 reversed")).toBeOnTheScreen();
    expect(screen.queryByText("No refund")).toBeNull();
  });

  it("gives the refunded subtotal, not the deadline, as the reason for a refund of R$0", async () => {
    const { dentist, booking } = await createConfirmedBooking(server);
    await refundExternally(server, booking, { ownerCents: 20_000, platformCents: 0 });
    await openBooking(server, dentist, booking);

    await pressControl("Cancel booking");

    expect(
      screen.getByText(/whole booking\. An earlier refund already covers the subtotal/),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/deadline has passed/)).toBeNull();
  });

  it("does not show the payout of an unanswered request as paid", async () => {
    const { owner, booking } = await createRequestedBooking(server);

    await openBooking(server, owner, booking);

    expect(screen.getByLabelText("Status: Depends on your answer")).toBeOnTheScreen();
  });
});
