import { listOpenReports } from "@meumocho/server/modules/moderation/operatorActions";
import { describe, expect, it } from "vitest";

import {
  createCompletedBooking,
  createConfirmedBooking,
  createLateCancelledBooking,
  createRequestedBooking,
  fetchBooking,
} from "../../support/factories/bookings";
import { advanceClock } from "../../support/factories/clock";
import { listNotifications } from "../../support/factories/notifications";
import { runOperatorCommand } from "../../support/server/operator";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

function postReport(party, booking, reason = "other", text = undefined) {
  return party.post(`/bookings/${booking.id}/report`, { reason, text });
}

function listReports() {
  return listOpenReports(server.dependencies.db);
}

async function createEarlyCancelledBooking() {
  const context = await createConfirmedBooking(server);
  await context.dentist.post(`/bookings/${context.booking.id}/cancel`);
  return context;
}

describe("POST /bookings/:id/report", () => {
  it("adds the report to the operator's, with both parties", async () => {
    const { dentist, owner, booking } = await createConfirmedBooking(server);

    await postReport(dentist, booking, "no_access", "Porta trancada.");

    expect(await listReports()).toMatchObject([
      {
        bookingId: booking.id,
        reporterId: dentist.id,
        dentistId: dentist.id,
        ownerId: owner.id,
        reason: "no_access",
        text: "Porta trancada.",
      },
    ]);
  });

  it("shows the open report to the reporter alone", async () => {
    const { dentist, owner, booking } = await createCompletedBooking(server);

    await postReport(owner, booking, "no_show");

    expect((await fetchBooking(owner, booking)).report).toEqual({
      reason: "no_show",
      status: "open",
    });
    expect((await fetchBooking(dentist, booking)).report).toBeNull();
  });

  it.each([
    [200, "late-cancelled", createLateCancelledBooking],
    [409, "early-cancelled", createEarlyCancelledBooking],
    [409, "requested", createRequestedBooking],
  ])("answers %i for a %s booking", async (expectedStatus, _state, createBooking) => {
    const { dentist, booking } = await createBooking(server);

    expect((await postReport(dentist, booking)).status).toBe(expectedStatus);
  });

  it.each([
    [200, { days: 7, seconds: -1 }],
    [409, { days: 7 }],
  ])("answers %i at %j after the last slot", async (expectedStatus, delay) => {
    const { dentist, booking } = await createCompletedBooking(server);
    await advanceClock(server, delay);

    expect((await postReport(dentist, booking)).status).toBe(expectedStatus);
  });

  it.each([
    ["dentist", "no_show"],
    ["owner", "broken_equipment"],
  ])("refuses the %s the reason %s", async (party, reason) => {
    const context = await createConfirmedBooking(server);

    const response = await postReport(context[party], context.booking, reason);

    expect(response.body.errors).toEqual([{ field: "reason", code: "invalid" }]);
  });

  it("keeps one open report when it is sent twice", async () => {
    const { dentist, booking } = await createConfirmedBooking(server);

    await Promise.all([postReport(dentist, booking), postReport(dentist, booking)]);

    expect(await listReports()).toHaveLength(1);
  });

  it("does not replace the reporter's open report of the office", async () => {
    const { dentist, office, booking } = await createConfirmedBooking(server);
    await dentist.post(`/offices/${office.id}/report`, { reason: "fraud" });

    await postReport(dentist, booking);

    expect(await listReports()).toHaveLength(2);
  });
});

describe("with open reports of a completed booking from both parties", () => {
  async function createReports() {
    const context = await createCompletedBooking(server);
    await postReport(context.dentist, context.booking, "no_access");
    await postReport(context.owner, context.booking, "damage");
    return context;
  }

  it("dismiss-report notifies the reporter, and closes the report on the booking", async () => {
    const { owner, booking } = await createReports();
    const report = (await listReports()).find(({ reason }) => reason === "damage");

    await runOperatorCommand(server, "dismiss-report", report.id);

    expect(await listNotifications(owner, "report_dismissed")).toMatchObject([
      { bookingId: booking.id },
    ]);
    expect((await fetchBooking(owner, booking)).report.status).toBe("closed");
  });

  it("refund-booking notifies the dentist of the amount, and keeps the owner's", async () => {
    const { dentist, booking } = await createReports();

    await runOperatorCommand(server, "refund-booking", booking.id, "--amount-cents=5000");

    expect(await listNotifications(dentist, "report_refunded")).toMatchObject([
      { body: expect.stringContaining("R$\u00a050,00") },
    ]);
    expect(await listReports()).toMatchObject([{ reason: "damage" }]);
  });

  it("suspend-user on the dentist notifies the owner", async () => {
    const { dentist, owner } = await createReports();

    await runOperatorCommand(server, "suspend-user", dentist.id);

    expect(await listNotifications(owner, "report_upheld")).toHaveLength(1);
  });

  it.each([
    ["suspend-user", "owner"],
    ["suspend-office", "office"],
  ])("%s on the %s keeps both", async (commandName, target) => {
    const context = await createReports();

    await runOperatorCommand(server, commandName, context[target].id);

    expect(await listReports()).toHaveLength(2);
  });
});
