import { screen } from "@testing-library/react-native";

import {
  fillFields,
  listPollIntervals,
  pressControl,
  runPolls,
  setUpAppTests,
} from "../../support/app";
import { createApiClient } from "../../support/factories/apiClient";
import {
  createCompletedBooking,
  createConfirmedBooking,
  createPendingBooking,
  createRequestedBooking,
  createRequestedSeries,
  payBooking,
} from "../../support/factories/bookings";
import { advanceClock, advanceClockTo, runDueJobs } from "../../support/factories/clock";
import { openBooking } from "./openBooking";

const server = setUpAppTests();

describe("status", () => {
  it("replaces the Pix code with the requested status once the payment succeeds", async () => {
    const { dentist, booking } = await createPendingBooking(server);
    await openBooking(server, dentist, booking);

    await payBooking(server, booking);
    await runPolls(4_000);

    expect(await screen.findByText(/^The advertiser answers by /)).toBeOnTheScreen();
    expect(screen.queryByLabelText("Pix QR code")).toBeNull();
  });

  it("stops polling once the booking has expired", async () => {
    const { dentist, booking } = await createPendingBooking(server);
    await openBooking(server, dentist, booking);
    expect(listPollIntervals()).toContain(4_000);

    await advanceClockTo(server, booking.holdExpiresAt);
    await runPolls(4_000);
    await screen.findByText("The payment was not confirmed in time");

    expect(listPollIntervals()).not.toContain(4_000);
  });

  it("names the R$660.00 paid for three dates on the first date of a requested series", async () => {
    const { dentist, series } = await createRequestedSeries(server, { weekCount: 3 });

    await openBooking(server, dentist, series.bookings[0]);

    expect(screen.getByText("You paid R$660.00 for all 3 dates")).toBeOnTheScreen();
  });

  it("lists creation, payment and acceptance in the timeline, oldest first", async () => {
    const { dentist, booking } = await createConfirmedBooking(server);

    await openBooking(server, dentist, booking);

    await pressControl("Timeline");

    const events = screen.getAllByText(/^(Booking created|Payment received|Accepted by .*)$/);
    expect(events.map((event) => event.props.children)).toEqual([
      "Booking created",
      "Payment received",
      "Accepted by the advertiser",
    ]);
  });

  it("shows neither the address nor the contact of an unanswered request", async () => {
    const { dentist, booking } = await createRequestedBooking(server);

    await openBooking(server, dentist, booking);

    expect(screen.getByText("Bela Vista, São Paulo - SP")).toBeOnTheScreen();
    expect(screen.queryByText(/Avenida Paulista|4821|91234-5678/)).toBeNull();
  });

  it("explains a refund that needs the operator, without calling it refunded", async () => {
    const { dentist, owner, booking } = await createRequestedBooking(server);
    await createApiClient(server).put("/dev/payment-gateway", {
      isAvailable: true,
      refundOutcome: "failed",
    });
    await owner.post(`/bookings/${booking.id}/decline`);
    await runDueJobs(server);

    await openBooking(server, dentist, booking);

    expect(screen.getByText("Refund of R$220.00 is with our team")).toBeOnTheScreen();
    expect(screen.queryByText(/refunded/i)).toBeNull();
  });
});

describe("cancellation", () => {
  async function confirmAfterRefundDeadline() {
    const { dentist, booking } = await createConfirmedBooking(server);
    await openBooking(server, dentist, booking);
    await pressControl("Cancel booking");
    await advanceClockTo(server, booking.refundDeadlineAt);
    await pressControl("Yes, cancel");
    await screen.findByText(/^The refund has changed/);
  }

  it("asks again with R$0.00 when the 48 h deadline passes while the dialog is open", async () => {
    await confirmAfterRefundDeadline();

    expect(screen.getByLabelText("Refund: R$0.00")).toBeOnTheScreen();
  });

  it("cancels without a refund when the changed amount is confirmed", async () => {
    await confirmAfterRefundDeadline();

    await pressControl("Yes, cancel");

    expect(await screen.findByText("No refund")).toBeOnTheScreen();
  });

  it("closes the dialog and shows the new status when the owner cancelled first", async () => {
    const { dentist, owner, booking } = await createConfirmedBooking(server);
    await openBooking(server, dentist, booking);
    await pressControl("Cancel booking");
    await owner.post(`/bookings/${booking.id}/cancel`, {});

    await pressControl("Yes, cancel");

    expect(await screen.findByText("The advertiser cancelled this booking")).toBeOnTheScreen();
    expect(screen.getByText(/^This booking has changed/)).toBeOnTheScreen();
    expect(screen.queryByText("Yes, cancel")).toBeNull();
  });

  it("refunds the total of R$220.00 and reverses the payout when the owner cancels", async () => {
    const { owner, booking } = await createConfirmedBooking(server);
    await openBooking(server, owner, booking);

    await pressControl("Cancel booking");
    await pressControl("Yes, cancel");

    expect(await screen.findByText("Refund of R$220.00 in progress")).toBeOnTheScreen();
    expect(screen.getByLabelText("Status: Being reversed")).toBeOnTheScreen();
  });
});

describe("a completed booking", () => {
  it("refuses a review without stars", async () => {
    const { dentist, booking } = await createCompletedBooking(server);
    await openBooking(server, dentist, booking);

    await pressControl("Send review");

    expect(await screen.findByText("Choose from 1 to 5 stars.")).toBeOnTheScreen();
  });

  it("refuses a review of 1,001 characters without truncating it", async () => {
    const { dentist, booking } = await createCompletedBooking(server);
    await openBooking(server, dentist, booking);

    await fillFields({ "Comment (optional)": "a".repeat(1001) });
    await pressControl("Send review");

    expect(await screen.findByText("Use at most 1000 characters.")).toBeOnTheScreen();
    expect(screen.getByText("1001/1000")).toBeOnTheScreen();
  });

  it("has no review form 30 days after its end", async () => {
    const { dentist, booking } = await createCompletedBooking(server);
    await advanceClock(server, { days: 30 });

    await openBooking(server, dentist, booking);

    expect(screen.getByText("The 30 days to review this booking have passed.")).toBeOnTheScreen();
    expect(screen.queryByText("Send review")).toBeNull();
  });

  it("opens its office with Book again", async () => {
    const { dentist, booking } = await createCompletedBooking(server);
    await openBooking(server, dentist, booking);

    await pressControl("Book again");

    expect(await screen.findByText("Sala equipada, a dois minutos do metrô.")).toBeOnTheScreen();
  });
});
