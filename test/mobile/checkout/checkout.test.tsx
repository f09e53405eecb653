import { act, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { openAuthSessionAsync } from "expo-web-browser";

import {
  pressControl,
  renderApp,
  returnToForeground,
  setUpAppTests,
  waitUntilIdle,
} from "../../support/app";
import { bookPeriods, openNewOffice, submitPayment } from "../../support/app/checkoutSteps";
import { blockPeriods } from "../../support/factories/availability";
import { createPendingBooking, payBooking } from "../../support/factories/bookings";
import { advanceClock } from "../../support/factories/clock";

const server = setUpAppTests();

async function listBookings(dentist) {
  return (await dentist.get("/bookings?segment=upcoming")).body.items;
}

describe("Repeat weekly", () => {
  it("reaches the Pix code for twelve Tuesday afternoons in at most 8 taps", async () => {
    const { dentist } = await openNewOffice(server);
    const taps = [
      ["Repeat weekly", "button"],
      ["Tuesday", "checkbox"],
      ["Afternoon", "radio"],
      ["12 weeks", "button"],
      ["Continue", "button"],
      ["Continue to payment", "button"],
      ["Pay R$2,640.00", "button"],
    ] as const;

    for (const [name, role] of taps) await pressControl(name, role);

    expect(await screen.findByLabelText("Pix QR code")).toBeOnTheScreen();
    expect(taps.length).toBeLessThanOrEqual(8);
    expect(screen.getByText("One payment for all 12 dates")).toBeOnTheScreen();
    const bookings = await listBookings(dentist);
    expect(bookings).toHaveLength(12);
    expect(bookings[11].slots).toMatchObject([{ date: "2027-05-25", period: "afternoon" }]);
  });

  it("lists an unavailable date and leaves it out of the total", async () => {
    const listing = await openNewOffice(server);
    await blockPeriods(listing, "2027-03-16", ["afternoon"]);
    await waitUntilIdle();
    await returnToForeground();

    await pressControl("Repeat weekly");
    await pressControl("Tuesday", "checkbox");
    await pressControl("Afternoon", "radio");

    expect(await screen.findByText("1 unavailable date is skipped")).toBeOnTheScreen();
    expect(screen.getByText("Mar 16")).toBeOnTheScreen();
    expect(screen.getByText("R$660.00")).toBeOnTheScreen();
  });
});

describe("terms", () => {
  it("shows the refund deadline of a date eight days ahead", async () => {
    await openNewOffice(server);

    await bookPeriods("Afternoon");

    expect(await screen.findByText(/^Refund until Mar [78], /)).toBeOnTheScreen();
  });

  it("warns that tomorrow's booking has no refund", async () => {
    await openNewOffice(server, "2027-03-02");

    await bookPeriods("Afternoon");

    expect(await screen.findByText("No refund once confirmed")).toBeOnTheScreen();
    expect(screen.queryByText(/^Refund until/)).toBeNull();
  });

  it("says that a plain checkout of two dates is cancelled as a whole", async () => {
    await openNewOffice(server);
    await pressControl("Morning", "checkbox");
    await pressControl("Wednesday, March 10, 2027");

    await bookPeriods("Morning");

    expect(await screen.findByText("Cancelled as a whole")).toBeOnTheScreen();
  });
});

describe("failures", () => {
  it("names the taken slot and keeps the other one", async () => {
    const listing = await openNewOffice(server);
    await bookPeriods("Morning", "Evening");
    await screen.findByLabelText("Total: R$495.00");
    await blockPeriods(listing, "2027-03-09", ["morning"]);

    await submitPayment();

    expect(await screen.findByText("This period was just taken")).toBeOnTheScreen();
    expect(screen.getByText(/^Tue, Mar 9 · Morning/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Total: R$275.00")).toBeOnTheScreen();
  });

  it("books at a raised price only after the dentist accepts the new total", async () => {
    const { dentist, office, owner } = await openNewOffice(server);
    await bookPeriods("Afternoon");
    await screen.findByLabelText("Total: R$220.00");
    const prices = [{ period: "afternoon", priceCents: 30_000 }];
    await owner.patch(`/offices/${office.id}`, { prices });

    await submitPayment();

    await screen.findByText("The total went from R$220.00 to R$330.00. You were not charged.");
    expect(await listBookings(dentist)).toEqual([]);
    await pressControl("Accept and pay R$330.00");
    await screen.findByLabelText("Pix QR code");
    expect(await listBookings(dentist)).toMatchObject([{ totalCents: 33_000 }]);
  });

  it.each([500, "lost_response"] as const)(
    "creates one booking on Retry after %s",
    async (failure) => {
      const { dentist, device } = await openNewOffice(server);
      await bookPeriods("Afternoon");
      const stopFailing = device.network.failRequests("POST /bookings", failure);
      await submitPayment();
      await screen.findByRole("alert");
      stopFailing();
      await returnToForeground();
      await waitUntilIdle();

      await pressControl("Retry");

      expect(await screen.findByLabelText("Pix QR code")).toBeOnTheScreen();
      expect(await listBookings(dentist)).toHaveLength(1);
    },
  );

  it("points to Bookings when a changed request meets the hold of a lost response", async () => {
    const { device } = await openNewOffice(server);
    await bookPeriods("Afternoon");
    const stopFailing = device.network.failRequests("POST /bookings", "lost_response");
    await submitPayment();
    await screen.findByRole("alert");
    stopFailing();

    await pressControl("Credit card", "radio");
    await pressControl("Pay R$220.00");

    await pressControl("Open Bookings");
    expect(await screen.findByText("Resume payment")).toBeOnTheScreen();
  });
});

describe("payment", () => {
  it("goes back from Booking detail to the office, with nothing selected", async () => {
    await openNewOffice(server);
    await bookPeriods("Afternoon");
    await submitPayment();
    await screen.findByLabelText("Pix QR code");

    await pressControl("Back");

    expect(await screen.findByText("Choose a date and a period")).toBeOnTheScreen();
    expect(screen.queryByText("This period was just taken")).toBeNull();
  });

  it("counts a Pix hold down by the server's clock", async () => {
    const { booking, dentist } = await createPendingBooking(server);
    await advanceClock(server, { minutes: 20, seconds: 1 });

    await renderApp(server, { signedInAs: dentist, route: `/bookings/${booking.id}` });

    expect(await screen.findByRole("timer")).toHaveTextContent(/^Expires in 09:\d\d$/);
  });

  it("copies the Pix code", async () => {
    const { booking, dentist } = await createPendingBooking(server);
    await renderApp(server, { signedInAs: dentist, route: `/bookings/${booking.id}` });

    await pressControl("Copy code");

    expect(setStringAsync).toHaveBeenCalledWith(booking.pixCode);
  });

  it("opens the card page right after checkout", async () => {
    const { dentist } = await openNewOffice(server);
    await bookPeriods("Afternoon");

    await submitPayment("Credit card");

    await screen.findByRole("button", { name: "Open the payment page" });
    const [booking] = await listBookings(dentist);
    expect(jest.mocked(openAuthSessionAsync).mock.calls).toEqual([
      [booking.checkoutUrl, "meumocho://bookings/", expect.anything()],
    ]);
  });

  it("stays pending after a return from the card page without a payment", async () => {
    const { booking, dentist } = await createPendingBooking(server, { method: "card" });
    await renderApp(server, { signedInAs: dentist, route: `/bookings/${booking.id}` });
    jest
      .mocked(openAuthSessionAsync)
      .mockResolvedValueOnce({ type: "success", url: `meumocho://bookings/${booking.id}` });

    await pressControl("Open the payment page");

    expect(await screen.findByText(/^We have not received this payment yet/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Open the payment page" })).toBeEnabled();
  });

  it("keeps one Booking detail on the stack when the router receives the return link", async () => {
    const addLinkListener = jest.spyOn(require("expo-linking"), "addEventListener");
    const { dentist } = await openNewOffice(server);
    await bookPeriods("Afternoon");
    await submitPayment("Credit card");
    await screen.findByRole("button", { name: "Open the payment page" });
    const [booking] = await listBookings(dentist);
    await payBooking(server, booking);
    const [, handleLink] = addLinkListener.mock.lastCall;

    await act(() => handleLink({ url: `meumocho://bookings/${booking.id}` }));
    await pressControl("Back");

    expect(await screen.findByRole("button", { name: "Book" })).toBeOnTheScreen();
  });
});
