import { beforeEach, describe, expect, it } from "vitest";

import { settlePendingRefunds } from "../../fakes/paymentProvider/refunds";
import { setProviderBehaviour } from "../../fakes/paymentProvider/state";
import { getSuccessBody } from "../../support/factories/apiClient";
import { fetchBooking, fetchLedger, fetchSeries } from "../../support/factories/bookings";
import { advanceClock, advanceClockTo, runDueJobs } from "../../support/factories/clock";
import { readEmailCode } from "../../support/factories/emailCodes";
import { listNotifications } from "../../support/factories/notifications";
import { bookingIds, seriesIds } from "./fixtures/0.1.0/ids.json";
import { setUpUpgradedServer } from "./upgradedServer";

const server = setUpUpgradedServer(beforeEach);
const { users } = server;

function fetchStoredBooking(name) {
  return fetchBooking(users.ana, { id: bookingIds[name] });
}

describe("the payments that 0.1.0 left open", () => {
  it("records a payment whose webhook was lost", async () => {
    await advanceClock(server, { minutes: 1 });

    expect(await fetchStoredBooking("paidWithoutWebhook")).toMatchObject({ status: "requested" });
  });

  it("sends the one unsent refund of R$200, and repeats no other", async () => {
    await advanceClock(server, { hours: 23 });

    const newRefunds = await server.provider.db
      .selectFrom("refunds")
      .select(["ownerCents", "platformCents"])
      .where("createdAt", ">", new Date("2027-03-01T15:00:00Z"))
      .execute();
    expect(newRefunds).toEqual([{ ownerCents: 20_000, platformCents: 0 }]);
  });

  it("records the settlement of a refund that was pending at the provider", async () => {
    await settlePendingRefunds(server.provider, "succeeded");

    await advanceClock(server, { hours: 1 });

    expect(await fetchStoredBooking("refundPending")).toMatchObject({ refundStatus: "succeeded" });
  });

  it("leaves no payment unreconciled after reading each one again", async () => {
    await advanceClock(server, { days: 2 });

    const { rows } = await server.dependencies.pool.query(
      "select * from operator.unreconciled_payments",
    );
    expect(rows).toEqual([]);
  });

  it("refunds R$220 in all when the owner cancels after an external refund of R$50", async () => {
    await getSuccessBody(users.carlos.post(`/bookings/${bookingIds.externalPartial}/cancel`));
    await runDueJobs(server);

    const ledger = await fetchLedger(server, await fetchStoredBooking("externalPartial"));
    expect(ledger.refundedCents).toBe(22_000);
  });
});

describe("the reminders that 0.1.0 scheduled", () => {
  it.each([
    ["response_reminder", "2027-03-02T01:00:00Z", "carlos", "requestedInManaus"],
    ["booking_reminder", "2027-03-02T21:00:00Z", "ana", "confirmed"],
    ["review_reminder", "2027-03-04T13:00:00Z", "ana", "confirmed"],
  ])("sends the %s at %s", async (type, dueAt, userName, bookingName) => {
    await advanceClockTo(server, dueAt);

    const [newest] = await listNotifications(users[userName], type);
    expect(newest.bookingId).toBe(bookingIds[bookingName]);
  });
});

it("sends the renewal reminder of a series that 0.1.0 confirmed for 10 and 17 March", async () => {
  await advanceClockTo(server, "2027-03-10T13:00:00Z");

  const { bookings } = await fetchSeries(users.bruno, { id: seriesIds.externalPartial });
  const reminders = await listNotifications(users.bruno, "renewal_reminder");
  expect(reminders.map(({ bookingId }) => bookingId)).toContain(bookings[1].id);
});

describe("the jobs that 0.1.0 queued", () => {
  it("delivers each created, retrying and interrupted message once, and no failed one", async () => {
    // Keeps the open payments from adding notifications.
    await setProviderBehaviour(server.provider, { isAvailable: false });

    await server.dependencies.jobQueue.expire();
    await advanceClock(server, { minutes: 1 });

    const recipients = server.smtpServer.emails.map((email) => email.to);
    expect(recipients.sort()).toEqual([
      "ana@example.com",
      "bruno@example.com",
      "carlos@example.com",
    ]);
    expect(server.pushSender.messages).toMatchObject([{ title: "O dentista cancelou" }]);
  });

  it("sends a code that confirms the e-mail", async () => {
    const code = await readEmailCode(server, "bruno@example.com");

    const response = await users.bruno.post("/me/email-confirmation", { code });

    expect(response.body.isEmailConfirmed).toBe(true);
  });

  it("reads the payout account that the provider restricted", async () => {
    await runDueJobs(server);

    expect((await users.marta.get("/me")).body.payoutAccountStatus).toBe("restricted");
  });
});
