import { screen } from "@testing-library/react-native";

import {
  fillFields,
  firePushMessage,
  pressControl,
  renderApp,
  setUpAppTests,
  waitUntilIdle,
} from "../../support/app";
import { openAsDentist } from "../../support/app/accountFlows";
import { createConfirmedBooking } from "../../support/factories/bookings";

const server = setUpAppTests();

/** On a phone an overlay stays visible when its screen is covered. */
function queryOverlayText(text: string) {
  return screen.queryByText(text, { includeHiddenElements: true });
}

async function openEmailConfirmation() {
  const { device } = await openAsDentist(server);
  await pressControl("Personal data");
  await fillFields({ "E-mail": "new.address@example.com" });
  await pressControl("Save");
  await screen.findByLabelText("8-digit code");
  return device;
}

it("closes a tab's sheet on a tapped push", async () => {
  const { device } = await openAsDentist(server);
  await pressControl("Theme");
  await screen.findByText("Dark");

  await firePushMessage(device, { wasTapped: true, bookingId: null });

  await waitUntilIdle();
  expect(queryOverlayText("Dark")).toBeNull();
});

it("closes one booking's Cancel dialog when a tapped push opens another booking", async () => {
  const { dentist, booking } = await createConfirmedBooking(server);
  const { booking: otherBooking } = await createConfirmedBooking(server, { dentist });
  const device = await renderApp(server, { signedInAs: dentist, route: `/bookings/${booking.id}` });
  await pressControl("Cancel booking");
  await screen.findByText("Yes, cancel");

  await firePushMessage(device, { wasTapped: true, bookingId: otherBooking.id });

  await waitUntilIdle();
  expect(queryOverlayText("Yes, cancel")).toBeNull();
});

describe("a sheet that leaves its screen when it closes", () => {
  it("goes back one screen", async () => {
    await openEmailConfirmation();

    await pressControl("Close");

    await waitUntilIdle();
    expect(screen.getByRole("tab", { name: "Profile" })).toBeSelected();
  });

  it("does not leave the screen that a tapped push opened", async () => {
    const device = await openEmailConfirmation();

    await firePushMessage(device, { wasTapped: true, bookingId: null });

    await waitUntilIdle();
    expect(screen.getByText("No notifications")).toBeOnTheScreen();
  });
});
