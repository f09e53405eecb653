import { screen } from "@testing-library/react-native";

import { goOnline, pressControl, renderApp, setUpAppTests, waitUntilIdle } from "../../support/app";
import { submitCredentials } from "../../support/app/accountFlows";
import {
  createConfirmedBooking,
  createLateCancelledBooking,
  refundExternally,
} from "../../support/factories/bookings";
import { createDraftOffice, createPublishedOffice } from "../../support/factories/offices";
import { createOwner } from "../../support/factories/users";

const server = setUpAppTests();
const UPDATE_PROMPT = "Update the app to see this";

/** Opens `route` with responses in which a value that the app does not know replaces `value`. */
async function openWithUnknownValue(value, signedInAs, route) {
  const device = await renderApp(server, { signedInAs, route, isOffline: true });
  device.network.replaceResponseValue(value, "added_later");
  await goOnline();
  await waitUntilIdle();
}

it("shows the text of a notification of an unknown type", async () => {
  const { dentist } = await createConfirmedBooking(server);

  await openWithUnknownValue("booking_confirmed", dentist, "/dentist/notifications");

  expect(screen.getByText("Reserva confirmada")).toBeOnTheScreen();
});

it("titles a booking that has an unknown statusReason with its status", async () => {
  const { dentist, booking } = await createLateCancelledBooking(server);

  await openWithUnknownValue("dentist_cancelled", dentist, `/bookings/${booking.id}`);

  expect(screen.getByRole("heading", { name: "Cancelled" })).toBeOnTheScreen();
});

it.each([
  ["timeline event", "owner_accepted", "dentist"],
  ["payment method", "pix", "dentist"],
  ["status", "confirmed", "dentist"],
  ["payoutStatus", "paid", "owner"],
])("prompts for an update in place of a booking's unknown %s", async (_field, value, party) => {
  const context = await createConfirmedBooking(server);

  await openWithUnknownValue(value, context[party], `/bookings/${context.booking.id}`);

  expect(screen.getAllByText(UPDATE_PROMPT)).not.toHaveLength(0);
});

it("prompts for an update in place of an unknown refund status", async () => {
  const { dentist, booking } = await createConfirmedBooking(server);
  await refundExternally(server, booking, { ownerCents: 5000, platformCents: 0 });

  await openWithUnknownValue("succeeded", dentist, `/bookings/${booking.id}`);

  expect(screen.getAllByText(UPDATE_PROMPT)).not.toHaveLength(0);
});

it("prompts for an update in place of an unknown earnings kind", async () => {
  const { owner } = await createConfirmedBooking(server);

  await openWithUnknownValue("payment", owner, "/earnings");

  expect(screen.getByText(UPDATE_PROMPT)).toBeOnTheScreen();
});

it("prompts for an update in place of an unknown payoutAccountStatus", async () => {
  await openWithUnknownValue("verified", await createOwner(server), "/payout");

  expect(screen.getByRole("heading", { name: UPDATE_PROMPT })).toBeOnTheScreen();
});

it("prompts for an update in place of an unknown calendar state", async () => {
  const { owner } = await createPublishedOffice(server);
  await openWithUnknownValue("free", owner, "/advertiser/calendar");

  await pressControl("Week", "tab");

  expect(await screen.findAllByText(UPDATE_PROMPT)).not.toHaveLength(0);
});

it("prompts for an update when an unknown check blocks publishing", async () => {
  const { owner, office } = await createDraftOffice(server, { owner: await createOwner(server) });
  await openWithUnknownValue("photos_required", owner, `/editor/${office.id}`);

  await pressControl("Publish");

  expect(await screen.findByText(UPDATE_PROMPT)).toBeOnTheScreen();
});

it("keeps unknown equipment when the owner adds an item", async () => {
  const { owner, office } = await createDraftOffice(server, { equipment: ["autoclave"] });
  await openWithUnknownValue("autoclave", owner, `/editor/${office.id}/equipment`);

  await pressControl("Wi-Fi", "checkbox");
  await pressControl("Save");

  await waitUntilIdle();
  expect((await owner.get(`/offices/${office.id}`)).body.equipment).toEqual(["autoclave", "wifi"]);
});

it("shows the generic message for an unknown error code", async () => {
  await openWithUnknownValue("invalid_credentials", undefined, "/sign-in");

  await submitCredentials("nobody@example.com");

  expect(await screen.findByText("Something went wrong. Try again.")).toBeOnTheScreen();
});
