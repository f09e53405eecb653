import { fireEventAsync, screen } from "@testing-library/react-native";

import {
  goOffline,
  pressControl,
  renderIdleApp,
  restartApp,
  setUpAppTests,
  waitUntilIdle,
} from "../../support/app";
import { createRequestedBooking, createRequestedSeries } from "../../support/factories/bookings";
import { advanceClock, advanceClockTo, runDueJobs } from "../../support/factories/clock";
import { createPublishedOffice } from "../../support/factories/offices";

const server = setUpAppTests();

function openEarnings(signedInAs) {
  return renderIdleApp(server, { signedInAs, route: "/earnings" });
}

async function declineBooking({ owner, booking }) {
  await owner.post(`/bookings/${booking.id}/decline`);
  await runDueJobs(server);
}

/** R$200 for Sala 1 and R$250 for Sala 2, both in March 2027. */
async function createTwoPaidOffices() {
  const first = await createRequestedBooking(
    server,
    await createPublishedOffice(server, { title: "Sala 1" }),
  );
  const ownedOffice = await createPublishedOffice(server, {
    owner: first.owner,
    title: "Sala 2",
  });
  await createRequestedBooking(server, {
    ...ownedOffice,
    slots: [{ date: "2027-03-10", period: "evening" }],
  });
  return first;
}

it("shows gross R$450, refunded R$200 and net R$250", async () => {
  const first = await createTwoPaidOffices();
  await declineBooking(first);

  await renderIdleApp(server, { signedInAs: first.owner, route: "/advertiser/bookings" });
  await pressControl("Earnings");

  expect(await screen.findByLabelText("Gross: R$450.00")).toBeVisible();
  expect(screen.getByLabelText("Refunded: R$200.00")).toBeVisible();
  expect(screen.getByLabelText("Net: R$250.00")).toBeVisible();
});

it("charts a negative month after a refund of the previous month's payment", async () => {
  await advanceClockTo(server, "2027-03-31T23:00:00-03:00");
  const parties = await createRequestedBooking(server);
  await advanceClock(server, { hours: 2 });
  await declineBooking(parties);

  await openEarnings(parties.owner);

  expect(screen.getByLabelText("March 2027: R$200.00")).toBeVisible();
  expect(screen.getByLabelText("April 2027: -R$200.00")).toBeVisible();
});

it("steps back to a month without transactions", async () => {
  const { owner } = await createRequestedBooking(server);
  await openEarnings(owner);

  await pressControl("Previous month");

  expect(await screen.findByText("No transactions this month")).toBeVisible();
  expect(screen.getByRole("heading", { name: "February 2027" })).toBeVisible();
});

it("filters the figures by office", async () => {
  await openEarnings((await createTwoPaidOffices()).owner);

  await pressControl("Office");
  await pressControl("Sala 2", "radio");

  expect(await screen.findByLabelText("Net: R$250.00")).toBeVisible();
});

it("shares the statement of the chosen month and office", async () => {
  const device = await openEarnings((await createTwoPaidOffices()).owner);
  await pressControl("Office");
  await pressControl("Sala 2", "radio");

  await pressControl("Share statement (CSV)");

  await waitUntilIdle();
  const [file] = device.sharedFiles;
  expect(file).toMatchObject({ fileName: "meu-mocho-2027-03.csv", mimeType: "text/csv" });
  expect(file.content.toString().match(/Sala \d/g)).toEqual(["Sala 2"]);
});

it("opens the booking of a row", async () => {
  const { owner, booking } = await createRequestedBooking(server);
  const device = await openEarnings(owner);

  await pressControl(/Ana Souza/);

  await waitUntilIdle();
  expect(device.network.requests).toContain(`GET /bookings/${booking.id}`);
});

it("loads the 21st row at the end of the list", async () => {
  await openEarnings((await createRequestedSeries(server, { weekCount: 21 })).owner);

  await fireEventAsync(screen.getByLabelText("Transactions"), "endReached");

  await waitUntilIdle();
  expect(screen.getByLabelText("Transactions").props.data).toHaveLength(21);
});

it("returns to April offline from a month that was saved in March", async () => {
  const device = await openEarnings((await createRequestedBooking(server)).owner);
  await pressControl("Previous month");
  await waitUntilIdle();
  await advanceClockTo(server, "2027-04-01T12:00:00-03:00");
  await restartApp(device, { route: "/earnings" });
  await waitUntilIdle();
  await goOffline();

  for (const step of ["Previous", "Previous", "Next", "Next"]) await pressControl(`${step} month`);

  expect(screen.getByRole("heading", { name: "April 2027" })).toBeVisible();
});
