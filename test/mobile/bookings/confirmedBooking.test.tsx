import { screen, waitFor } from "@testing-library/react-native";
import { openURL } from "expo-linking";

import {
  pressControl,
  restartApp,
  setUpAppTests,
  shareMessage,
  waitUntilIdle,
} from "../../support/app";
import { createConfirmedBooking } from "../../support/factories/bookings";
import { openBooking } from "./openBooking";

const FULL_ADDRESS = "Avenida Paulista, 1578, Sala 42 - Bela Vista, São Paulo - SP, 01310-200";

const server = setUpAppTests();

it.each([
  ["address", "Avenida Paulista, 1578, Sala 42"],
  ["arrival instructions", "A senha da porta é 4821."],
  ["owner's phone", "(11) 91234-5678"],
])("shows the %s", async (_field, expectedText) => {
  const { dentist, booking } = await createConfirmedBooking(server);

  await openBooking(server, dentist, booking);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ["Timeline", "Booking created"],
  ["Equipment included", "Autoclave"],
])("keeps %s collapsed until it is pressed", async (title, expectedText) => {
  const { dentist, booking } = await createConfirmedBooking(server);
  await openBooking(server, dentist, booking);
  expect(screen.queryByText(expectedText)).not.toBeOnTheScreen();

  await pressControl(title);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("states the refund deadline and the refund of R$200.00", async () => {
  const { dentist, booking } = await createConfirmedBooking(server);

  await openBooking(server, dentist, booking);

  expect(screen.getByText(/^Cancel before .+ and get R\$200\.00 back/)).toBeOnTheScreen();
});

it.each([
  [
    "Directions",
    "https://maps.apple.com/?ll=-23.561414,-46.655881&q=Avenida Paulista, 1578 - Bela Vista, São Paulo - SP, 01310-200",
  ],
  ["Call", "tel:+5511912345678"],
  ["WhatsApp", "https://wa.me/5511912345678"],
])("opens the URL of %s", async (label, expectedUrl) => {
  const { dentist, booking } = await createConfirmedBooking(server);
  await openBooking(server, dentist, booking);

  await pressControl(label);
  await waitUntilIdle();

  expect(decodeURIComponent(jest.mocked(openURL).mock.lastCall![0])).toBe(expectedUrl);
});

it("shares the date, the address and a map link, without the arrival instructions", async () => {
  const { dentist, booking } = await createConfirmedBooking(server);
  await openBooking(server, dentist, booking);

  expect(await shareMessage("Share address")).toBe(
    `The address of your appointment on Mon, Mar 8: ${FULL_ADDRESS}\nhttps://www.google.com/maps/search/?api=1&query=-23.561414%2C-46.655881`,
  );
});

describe("Add to calendar", () => {
  async function exportBooking() {
    const { dentist, booking } = await createConfirmedBooking(server);
    const device = await openBooking(server, dentist, booking);
    await pressControl("Add to calendar");
    await screen.findByText("Added");
    return { booking, device };
  }

  it("adds one event with the slot's start and the address", async () => {
    const { device } = await exportBooking();

    expect(device.calendarEvents).toMatchObject([
      { startsAt: new Date("2027-03-08T16:00:00Z"), location: FULL_ADDRESS },
    ]);
  });

  it("asks before adding a duplicate after a restart", async () => {
    const { booking, device } = await exportBooking();
    await restartApp(device, { route: `/bookings/${booking.id}` });

    await pressControl("Add to calendar");

    expect(screen.getByText("Add it again?")).toBeOnTheScreen();
    expect(device.calendarEvents).toHaveLength(1);
  });
});

it("shares the receipt as a PDF", async () => {
  const { dentist, booking } = await createConfirmedBooking(server);
  const device = await openBooking(server, dentist, booking);

  await pressControl("Share receipt");

  await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
  expect(device.sharedFiles[0].content.subarray(0, 5).toString()).toBe("%PDF-");
});
