import { screen } from "@testing-library/react-native";

import {
  fillFields,
  pressControl,
  returnToForeground,
  setUpAppTests,
  waitUntilIdle,
} from "../../support/app";
import {
  bookPeriods,
  fetchUpcomingBookings,
  openNewOffice,
  submitPayment,
} from "../../support/app/checkoutSteps";
import { createPendingBooking } from "../../support/factories/bookings";
import { advanceClock } from "../../support/factories/clock";

const server = setUpAppTests();

describe("a failed payment request", () => {
  async function failPayment(failure: 500 | "lost_response") {
    const { dentist, device } = await openNewOffice(server);
    await bookPeriods("Afternoon");
    const restoreRequests = device.network.failRequests("POST /bookings", failure);
    await submitPayment();
    await screen.findByRole("alert");
    restoreRequests();
    return dentist;
  }

  it.each([500, "lost_response"] as const)(
    "creates one booking on Retry after %s",
    async (failure) => {
      const dentist = await failPayment(failure);
      await returnToForeground();
      await waitUntilIdle();

      await pressControl("Retry");

      await screen.findByLabelText("Pix QR code");
      expect(await fetchUpcomingBookings(dentist)).toHaveLength(1);
    },
  );

  it("shows a new Pix code on Retry 31 minutes after a lost response", async () => {
    await failPayment("lost_response");
    await advanceClock(server, { minutes: 31 });

    await pressControl("Retry");

    expect(await screen.findByLabelText("Pix QR code")).toBeOnTheScreen();
  });

  it("leads to the hold of a lost response when the method is changed", async () => {
    await failPayment("lost_response");
    await pressControl("Credit card", "radio");
    await pressControl("Pay R$220.00");

    await pressControl("Pay now");

    expect(await screen.findByLabelText("Pix QR code")).toBeOnTheScreen();
  });

  it("shows the hold of a lost response on Office detail as unpaid, not as taken", async () => {
    await failPayment("lost_response");

    await pressControl("Close");
    await pressControl("Back");

    expect(await screen.findByText("Your booking is waiting for payment")).toBeOnTheScreen();
    expect(screen.queryByText("This period was just taken")).toBeNull();
  });
});

describe("a payment that the provider rejects", () => {
  async function rejectPayment(behaviour: object) {
    const { dentist } = await openNewOffice(server);
    await dentist.put("/dev/payment-gateway", behaviour);
    await bookPeriods("Afternoon");
    await submitPayment();
    await screen.findByText(/You were not charged/);
    return dentist;
  }

  it("shows the reason", async () => {
    await rejectPayment({ rejectionReason: "method_unavailable" });

    expect(await screen.findByRole("alert")).toHaveTextContent(
      /^This payment method is not available/,
    );
  });

  it("saves a required CPF and pays", async () => {
    const dentist = await rejectPayment({ requiresTaxId: true });

    await fillFields({ "CPF or CNPJ": "529.982.247-25" });
    await pressControl("Save and pay R$220.00");

    await screen.findByLabelText("Pix QR code");
    expect((await dentist.get("/me")).body.taxId).toBe("52998224725");
  });

  it("does not pay with a CPF whose check digits are wrong", async () => {
    const dentist = await rejectPayment({ requiresTaxId: true });

    await fillFields({ "CPF or CNPJ": "529.982.247-26" });
    await pressControl("Save and pay R$220.00");

    await screen.findByText("This CPF or CNPJ is not valid.");
    expect(await fetchUpcomingBookings(dentist)).toEqual([]);
  });
});

it("says when to try again after 10 abandoned checkouts", async () => {
  const parties = await openNewOffice(server);
  for (let index = 0; index < 10; index += 1) {
    const { booking, dentist } = await createPendingBooking(server, parties);
    await dentist.post(`/bookings/${booking.id}/cancel`);
  }
  await bookPeriods("Afternoon");

  await submitPayment();

  expect(await screen.findByRole("alert")).toHaveTextContent(
    /You can book again after tomorrow, \d\d:\d\d\.$/,
  );
});
