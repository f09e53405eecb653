// suspend-user during a booking. Each date costs R$200 plus a fee of R$20.
import { describe, expect, it } from "vitest";

import { getSuccessBody } from "../../support/factories/apiClient";
import { createConfirmedBooking, fetchBooking } from "../../support/factories/bookings";
import { advanceClockTo, runDueJobs } from "../../support/factories/clock";
import { listNotifications } from "../../support/factories/notifications";
import { findAuditViolations } from "../../support/server/audit";
import { runOperatorCommand } from "../../support/server/operator";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

const THREE_DATES = ["2027-03-08", "2027-03-09", "2027-03-10"];

/** Advances the clock to the start of the first date. */
async function createStartedBooking(dates) {
  const slots = dates.map((date) => ({ date, period: "afternoon" }));
  const context = await createConfirmedBooking(server, { slots });
  await advanceClockTo(server, context.booking.startsAt);
  return context;
}

async function suspendUser(user) {
  await runOperatorCommand(server, "suspend-user", user.id);
  return runDueJobs(server);
}

describe("suspend-user on the dentist", () => {
  it("cancels a booking of one date without a refund", async () => {
    const { dentist, owner, booking } = await createStartedBooking(["2027-03-08"]);

    await suspendUser(dentist);

    expect(await fetchBooking(owner, booking)).toMatchObject({
      status: "cancelled",
      refundCents: 0,
      payoutCents: 20_000,
    });
  });

  it("refunds R$400 for the two of three dates that have not started", async () => {
    const { dentist, owner, booking } = await createStartedBooking(THREE_DATES);

    await suspendUser(dentist);

    expect(await fetchBooking(owner, booking)).toMatchObject({
      refundCents: 40_000,
      refundStatus: "succeeded",
      payoutCents: 20_000,
    });
  });

  it("refunds only the R$100 that an owner refund of R$500 has left", async () => {
    const { dentist, owner, booking } = await createStartedBooking(THREE_DATES);
    await getSuccessBody(owner.post(`/bookings/${booking.id}/refund`, { amountCents: 50_000 }));

    const output = await runOperatorCommand(server, "suspend-user", dentist.id);

    expect(output).toContain("Refunds queued: R$100.00.");
  });

  it("tells the owner that they keep R$200", async () => {
    const { dentist, owner } = await createStartedBooking(THREE_DATES);

    await suspendUser(dentist);

    const [{ body }] = await listNotifications(owner, "office_booking_cancelled_by_operator");
    expect(body).toMatch(/Você fica com R\$\s200,00/);
  });

  it("passes the audit", async () => {
    const { dentist } = await createStartedBooking(THREE_DATES);

    const now = await suspendUser(dentist);

    expect(await findAuditViolations({ pool: server.dependencies.pool, now })).toEqual([]);
  });
});

it("suspend-user on the owner refunds the total of R$660", async () => {
  const { dentist, owner, booking } = await createStartedBooking(THREE_DATES);

  await suspendUser(owner);

  expect((await fetchBooking(dentist, booking)).refundCents).toBe(66_000);
});
