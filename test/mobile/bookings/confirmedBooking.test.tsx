import { screen, waitFor } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { Share } from "react-native";

import { pressControl, restartApp, setUpAppTests, waitUntilIdle } from "../../support/app";
import { createConfirmedBooking } from "../../support/factories/bookings";
import { openBooking } from "./openBooking";

const FULL_ADDRESS = "Avenida Paulista, 1578, Sala 42 - Bela Vista, São Paulo - SP, 01310-200";

const server = setUpAppTests();

it("shows the address, the door code and the advertiser's phone", async () => {
  const { dentist, booking } = await createConfirmedBooking(server);

  await openBooking(server, dentist, booking);

  expect(screen.getByText("Avenida Paulista, 1578, Sala 42")).toBeOnTheScreen();
  expect(screen.getByText(/4821/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Phone: (11) 91234-5678")).toBeOnTheScreen();
});

it("states the refund deadline and the refund of R$200.00", async () => {
  const { dentist, booking } = await createConfirmedBooking(server);

  await openBooking(server, dentist, booking);

  expect(screen.getByText(/^Cancel before .+ and get R\$200\.00 back/)).toBeOnTheScreen();
});

it("hands the address and the phone to the map, phone and WhatsApp apps", async () => {
  const { dentist, booking } = await createConfirmedBooking(server);
  await openBooking(server, dentist, booking);

  for (const label of ["Directions", "Call", "WhatsApp"]) await pressControl(label);
  await waitUntilIdle();

  expect(jest.mocked(openURL).mock.calls.map(([url]) => decodeURIComponent(url))).toEqual([
    "https://maps.apple.com/?ll=-23.561414,-46.655881&q=Avenida Paulista, 1578 - Bela Vista, São Paulo - SP, 01310-200",
    "tel:+5511912345678",
    "https://wa.me/5511912345678",
  ]);
});

it("shares the address without the arrival instructions", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  const { dentist, booking } = await createConfirmedBooking(server);
  await openBooking(server, dentist, booking);

  await pressControl("Share address");
  await waitUntilIdle();

  expect(share).toHaveBeenCalledWith({
    message: `The address of your appointment: ${FULL_ADDRESS}`,
  });
});

it("adds its slot to the calendar once, and asks before adding a duplicate", async () => {
  const { dentist, booking } = await createConfirmedBooking(server);
  const device = await openBooking(server, dentist, booking);

  await pressControl("Add to calendar");
  await screen.findByText("Added");
  await restartApp(device, { route: `/bookings/${booking.id}` });
  await pressControl("Add to calendar");

  expect(screen.getByText("Add it again?")).toBeOnTheScreen();
  expect(device.calendarEvents).toMatchObject([
    { startsAt: new Date(`${booking.slots[0].date}T16:00:00Z`), location: FULL_ADDRESS },
  ]);
});

it("shares the receipt as a PDF", async () => {
  const { dentist, booking } = await createConfirmedBooking(server);
  const device = await openBooking(server, dentist, booking);

  await pressControl("Share receipt");

  await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
  expect(device.sharedFiles[0].content.subarray(0, 5).toString()).toBe("%PDF-");
});
