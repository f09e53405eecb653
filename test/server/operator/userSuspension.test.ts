import { describe, expect, it } from "vitest";

import { getSuccessBody } from "../../support/factories/apiClient";
import {
  createCompletedBooking,
  createConfirmedBooking,
  createConfirmedSeries,
  createPendingBooking,
  createRequestedBooking,
  fetchBooking,
  fetchLedger,
  payBooking,
} from "../../support/factories/bookings";
import { advanceClock, runDueJobs } from "../../support/factories/clock";
import { listNotifications } from "../../support/factories/notifications";
import { createPublishedOffice } from "../../support/factories/offices";
import { createRescheduleRequest } from "../../support/factories/reschedules";
import { createDentist, logIn, PASSWORD, postLogin } from "../../support/factories/users";
import { findAuditViolations } from "../../support/server/audit";
import { raceForRowLock } from "../../support/server/lockQueue";
import { runOperatorCommand } from "../../support/server/operator";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer({ SUPPORT_EMAIL: "support@example.com" });

function suspendUser(user) {
  return runOperatorCommand(server, "suspend-user", user.id);
}

describe("a suspended user", () => {
  async function createSuspendedUser() {
    const dentist = await createDentist(server);
    await suspendUser(dentist);
    return dentist;
  }

  it("has no session", async () => {
    const dentist = await createSuspendedUser();

    expect((await dentist.get("/me")).status).toBe(401);
  });

  it("is refused at sign-in with the support address", async () => {
    const { user } = await createSuspendedUser();

    const response = await postLogin(server, user.email, PASSWORD);

    expect(response.body).toMatchObject({
      status: 403,
      code: "account_suspended",
      supportEmail: "support@example.com",
    });
  });

  it("is not disclosed by a sign-in with a wrong password", async () => {
    const { user } = await createSuspendedUser();

    const response = await postLogin(server, user.email, "wrong password");

    expect(response.body.code).toBe("invalid_credentials");
  });

  it("is notified by e-mail", async () => {
    await createSuspendedUser();

    await runDueJobs(server);

    expect(server.smtpServer.emails.map(({ subject }) => subject)).toContain(
      "Sua conta do Meu Mocho foi suspensa",
    );
  });

  it("is refused a checkout that was in flight", async () => {
    const dentist = await createDentist(server);
    const { office } = await createPublishedOffice(server);
    const slots = [{ date: "2027-03-09", period: "afternoon" }];

    const [, response] = await raceForRowLock(server, "users", dentist.id, [
      () => suspendUser(dentist),
      () => dentist.post("/bookings", { officeId: office.id, slots, method: "pix" }),
    ]);

    expect(response.status).toBe(401);
  });

  it("has no calendar feed", async () => {
    const dentist = await createDentist(server);
    const { url } = (await dentist.post("/me/calendar-feed")).body;

    await suspendUser(dentist);

    expect((await fetch(url)).status).toBe(404);
  });

  it("gets no slot alert", async () => {
    const { owner, office, booking } = await createConfirmedBooking(server);
    const dentist = await createDentist(server);
    const [{ date, period }] = booking.slots;
    await getSuccessBody(dentist.post(`/offices/${office.id}/slot-alerts`, { date, period }));
    await suspendUser(dentist);

    await owner.post(`/bookings/${booking.id}/cancel`);
    await runDueJobs(server);

    const notifications = server.dependencies.db.selectFrom("notifications").select("type");
    expect(await notifications.where("userId", "=", dentist.id).execute()).toEqual([]);
  });

  it("cannot be suspended twice", async () => {
    await expect(suspendUser(await createSuspendedUser())).rejects.toThrow("is already suspended");
  });
});

describe.each([
  ["dentist", "owner", "office_booking_cancelled_by_operator"],
  ["owner", "dentist", "cancelled_by_operator"],
])("suspend-user on the %s", (party, otherParty, notificationType) => {
  it.each([
    ["requested", createRequestedBooking],
    ["confirmed", createConfirmedBooking],
  ])("cancels a %s booking for tomorrow with a full refund", async (_status, createBooking) => {
    const context = await createBooking(server, {
      slots: [{ date: "2027-03-02", period: "afternoon" }],
    });

    await suspendUser(context[party]);
    await runDueJobs(server);

    expect(await fetchBooking(context[otherParty], context.booking)).toMatchObject({
      status: "cancelled",
      statusReason: "operator_cancelled",
      refundCents: 22_000,
      refundStatus: "succeeded",
    });
  });

  it("refunds a payment that arrives for a cancelled hold", async () => {
    const context = await createPendingBooking(server);
    await suspendUser(context[party]);

    await payBooking(server, context.booking);
    await runDueJobs(server);

    expect(await fetchLedger(server, context.booking)).toMatchObject({
      ownerCents: 0,
      platformCents: 0,
    });
  });

  it("keeps a completed booking", async () => {
    const context = await createCompletedBooking(server);

    await suspendUser(context[party]);

    expect((await fetchBooking(context[otherParty], context.booking)).status).toBe("completed");
  });

  it(`notifies the ${otherParty} once for a series`, async () => {
    const context = await createConfirmedSeries(server);

    await suspendUser(context[party]);

    expect(await listNotifications(context[otherParty], notificationType)).toHaveLength(1);
  });

  it("releases the slots of an open reschedule request", async () => {
    const context = await createRescheduleRequest(server);

    await suspendUser(context[party]);

    const now = await runDueJobs(server);
    expect(await findAuditViolations({ pool: server.dependencies.pool, now })).toEqual([]);
  });
});

describe("suspend-user on an owner", () => {
  it("removes all of their offices from search", async () => {
    const { owner } = await createPublishedOffice(server);
    await createPublishedOffice(server, { owner });

    await suspendUser(owner);

    const dentist = await createDentist(server);
    expect((await dentist.get("/offices?uf=SP")).body.items).toEqual([]);
  });

  it("prints a summary of the changes", async () => {
    const { owner } = await createConfirmedSeries(server);

    expect(await suspendUser(owner)).toBe(
      `Suspended user ${owner.id} and ended their sessions. Offices suspended: 1. Bookings cancelled: 3. Refunds queued: R$660.00.`,
    );
  });

  it("makes lift-suspension refuse their office", async () => {
    const { owner, office } = await createPublishedOffice(server);
    await suspendUser(owner);

    await expect(runOperatorCommand(server, "lift-suspension", office.id)).rejects.toThrow(
      "The office's owner is suspended",
    );
  });
});

describe("reinstate-user", () => {
  async function reinstateAndPublish({ owner, office }) {
    await runOperatorCommand(server, "reinstate-user", owner.id);
    const client = await logIn(server, owner.user.email);
    return client.patch(`/offices/${office.id}`, { status: "published" });
  }

  it("lets the owner sign in and publish", async () => {
    const context = await createPublishedOffice(server);
    await suspendUser(context.owner);

    expect((await reinstateAndPublish(context)).body.status).toBe("published");
  });

  it("keeps the earlier suspension of an office", async () => {
    const context = await createPublishedOffice(server);
    await runOperatorCommand(server, "suspend-office", context.office.id);
    await advanceClock(server, { minutes: 1 });
    await suspendUser(context.owner);

    expect((await reinstateAndPublish(context)).body.code).toBe("office_suspended");
  });
});
