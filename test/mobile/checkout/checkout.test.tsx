import { screen } from "@testing-library/react-native";

import { pressControl, returnToForeground, setUpAppTests, waitUntilIdle } from "../../support/app";
import {
  bookPeriods,
  fetchUpcomingBookings,
  openNewOffice,
  submitPayment,
} from "../../support/app/checkoutSteps";
import { blockPeriods } from "../../support/factories/availability";

const server = setUpAppTests();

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
    const bookings = await fetchUpcomingBookings(dentist);
    expect(bookings).toHaveLength(12);
    expect(bookings[11].slots).toMatchObject([{ date: "2027-05-25", period: "afternoon" }]);
  });

  it("starts from a selected Tuesday and Thursday: 8 afternoons in 4 weeks", async () => {
    await openNewOffice(server);
    await pressControl("Afternoon", "checkbox");
    await pressControl("Thursday, March 11, 2027");
    await pressControl("Afternoon", "checkbox");

    await pressControl("Repeat weekly");

    expect(screen.getByText("8 dates")).toBeOnTheScreen();
    expect(screen.getByText("Mar 9")).toBeOnTheScreen();
  });

  it("lists an unavailable date and leaves it out of the total", async () => {
    const ownedOffice = await openNewOffice(server);
    await blockPeriods(ownedOffice, "2027-03-16", ["afternoon"]);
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
    const ownedOffice = await openNewOffice(server);
    await bookPeriods("Morning", "Evening");
    await screen.findByLabelText("Total: R$495.00");
    await blockPeriods(ownedOffice, "2027-03-09", ["morning"]);

    await submitPayment();

    expect(await screen.findByText("This period was just taken")).toBeOnTheScreen();
    expect(screen.getByText(/^Tue, Mar 9 · Morning/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Total: R$275.00")).toBeOnTheScreen();
  });

  it("leads back to Search when the office is paused during checkout", async () => {
    const { office, owner } = await openNewOffice(server);
    await bookPeriods("Afternoon");
    await screen.findByLabelText("Total: R$220.00");
    await owner.patch(`/offices/${office.id}`, { status: "paused" });

    await submitPayment();
    await pressControl("Find another office");

    expect(await screen.findByRole("button", { name: "Search filters" })).toBeOnTheScreen();
  });

  it("books at a raised price only after the dentist accepts the new total", async () => {
    const { dentist, office, owner } = await openNewOffice(server);
    await bookPeriods("Afternoon");
    await screen.findByLabelText("Total: R$220.00");
    const prices = [{ period: "afternoon", priceCents: 30_000 }];
    await owner.patch(`/offices/${office.id}`, { prices });

    await submitPayment();

    await screen.findByText("The total went from R$220.00 to R$330.00. You were not charged.");
    expect(await fetchUpcomingBookings(dentist)).toEqual([]);
    await pressControl("Accept and pay R$330.00");
    await screen.findByLabelText("Pix QR code");
    expect(await fetchUpcomingBookings(dentist)).toMatchObject([{ totalCents: 33_000 }]);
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
      expect(await fetchUpcomingBookings(dentist)).toHaveLength(1);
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
