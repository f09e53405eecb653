import { waitFor } from "@testing-library/react-native";

import {
  renderIdleApp,
  restartApp,
  returnToForeground,
  setUpAppTests,
  waitUntilIdle,
} from "../../support/app";
import { signOut, submitCredentials } from "../../support/app/accountFlows";
import { createPendingBooking } from "../../support/factories/bookings";
import { advanceClock } from "../../support/factories/clock";

const server = setUpAppTests();

function countRegistrations(device) {
  return device.network.requests.filter((request) => request === "POST /devices").length;
}

it("registers the phone of an owner with a published office once in two launches", async () => {
  const { owner } = await createPendingBooking(server);
  const device = await renderIdleApp(server, { signedInAs: owner });

  await returnToForeground();
  await restartApp(device);
  await waitUntilIdle();

  expect(countRegistrations(device)).toBe(1);
});

it("registers again at a launch after 8 days", async () => {
  const { owner } = await createPendingBooking(server);
  const device = await renderIdleApp(server, { signedInAs: owner });
  await advanceClock(server, { days: 8 });
  await returnToForeground();

  await restartApp(device);
  await waitUntilIdle();

  expect(countRegistrations(device)).toBe(2);
});

it("registers the same pushId again for the next account on the phone", async () => {
  const { owner, dentist } = await createPendingBooking(server);
  const device = await renderIdleApp(server, { signedInAs: owner });
  await signOut();

  await submitCredentials(dentist.user.email);
  await waitUntilIdle();

  await waitFor(() => expect(countRegistrations(device)).toBe(2));
});

it("registers again at launch if pushId has changed", async () => {
  const { owner } = await createPendingBooking(server);
  const device = await renderIdleApp(server, { signedInAs: owner });
  jest.spyOn(device.pushGateway, "register").mockResolvedValue("rotated-push-id");

  await restartApp(device);
  await waitUntilIdle();

  expect(countRegistrations(device)).toBe(2);
});
