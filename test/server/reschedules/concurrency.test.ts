import { expect, it } from "vitest";

import { createConfirmedBooking } from "../../support/factories/bookings";
import { runDueJobs } from "../../support/factories/clock";
import { createRescheduleRequest } from "../../support/factories/reschedules";
import { findAuditViolations } from "../../support/server/audit";
import { raceForRowLock } from "../../support/server/lockQueue";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

const OLD_SLOTS = [{ date: "2027-03-08", period: "afternoon" }];
const NEW_SLOTS = [{ date: "2027-03-10", period: "morning" }];
const OVERLAPPING_SLOTS = [{ date: "2027-03-10", period: "full_day" }];

/** Sends two of the named calls so that they take the office lock in order. */
async function raceCalls({ dentist, owner, office, booking }, callNames) {
  const other = await createConfirmedBooking(server, {
    owner,
    office,
    slots: [{ date: "2027-03-09", period: "morning" }],
  });
  const path = `/bookings/${booking.id}`;
  const checkOut = (slots) =>
    other.dentist.post("/bookings", { officeId: office.id, slots, method: "pix" });
  const senders = {
    request: () => dentist.post(`${path}/reschedule`, { slots: NEW_SLOTS }),
    otherRequest: () =>
      other.dentist.post(`/bookings/${other.booking.id}/reschedule`, { slots: OVERLAPPING_SLOTS }),
    newSlotCheckout: () => checkOut(OVERLAPPING_SLOTS),
    oldSlotCheckout: () => checkOut(OLD_SLOTS),
    block: () =>
      owner.put(`/offices/${office.id}/blocks`, {
        days: [{ date: "2027-03-10", periods: ["morning"] }],
      }),
    accept: () => owner.post(`${path}/reschedule/accept`),
    decline: () => owner.post(`${path}/reschedule/decline`),
    withdraw: () => dentist.delete(`${path}/reschedule`),
    cancel: () => dentist.post(`${path}/cancel`),
  };

  const responses = await raceForRowLock(
    server,
    "offices",
    office.id,
    callNames.map((name) => senders[name]),
  );
  const now = await runDueJobs(server);
  return {
    statuses: responses.map(({ status }) => status),
    violations: await findAuditViolations({ pool: server.dependencies.pool, now }),
  };
}

it.each([
  ["request", "request", [200, 409]],
  ["request", "otherRequest", [200, 409]],
  ["request", "newSlotCheckout", [200, 409]],
  ["newSlotCheckout", "request", [201, 409]],
  ["request", "block", [200, 409]],
  ["block", "request", [200, 409]],
  ["cancel", "request", [200, 409]],
])("without an open request, %s racing with %s answers %j", async (first, second, statuses) => {
  const context = await createConfirmedBooking(server);

  expect(await raceCalls(context, [first, second])).toEqual({ statuses, violations: [] });
});

it.each([
  ["accept", "accept", [200, 409]],
  ["accept", "decline", [200, 409]],
  ["accept", "withdraw", [200, 409]],
  ["withdraw", "accept", [200, 409]],
  ["accept", "cancel", [200, 200]],
  ["cancel", "accept", [200, 409]],
  ["accept", "oldSlotCheckout", [200, 201]],
  ["oldSlotCheckout", "accept", [409, 200]],
])("with an open request, %s racing with %s answers %j", async (first, second, statuses) => {
  const context = await createRescheduleRequest(server);

  expect(await raceCalls(context, [first, second])).toEqual({ statuses, violations: [] });
});
