import { beforeAll, describe, expect, it } from "vitest";

import { listNotifications } from "../../support/factories/notifications";
import { bookingIds } from "./fixtures/0.1.0/ids.json";
import { setUpUpgradedServer } from "./upgradedServer";

const server = setUpUpgradedServer(beforeAll);
const { users } = server;

describe("the inbox of 0.1.0", () => {
  it.each([
    ["ana", 47],
    ["bruno", 21],
    ["carlos", 36],
  ])("of %s keeps its %i notifications", async (userName, notificationCount) => {
    const response = await users[userName].get("/notifications?limit=100");

    expect(response.body.items).toHaveLength(notificationCount);
  });

  it("keeps the unread and pending counts", async () => {
    const response = await users.carlos.get("/me/badges");

    expect(response.body).toMatchObject({ unreadNotificationCount: 5, pendingRequestCount: 2 });
  });
});

describe("a notification of 0.1.0", () => {
  async function fetchBody(user, type, bookingName) {
    const notifications = await listNotifications(user, type);
    const { body } = notifications.find(({ bookingId }) => bookingId === bookingIds[bookingName]);
    return body.replaceAll("\u00a0", " ");
  }

  it.each([
    ["booking_requested", "requestedInManaus", "Sala em Manaus (5 e 19 de março, tarde)"],
    ["booking_requested", "requestedInManaus", "até 2 de março, às 10:57"],
    ["response_reminder", "timedOut", "(12 de março, manhã) até 23 de fevereiro, às 12:05"],
    ["request_missed", "timedOut", "(12 de março, manhã)"],
    ["cancelled_by_dentist", "cancelledLate", "Você fica com R$ 250,00."],
    ["cancelled_by_dentist", "cancelledEarly", "O repasse será estornado."],
  ])("keeps the owner's %s of %s: %s", async (type, bookingName, expected) => {
    expect(await fetchBody(users.carlos, type, bookingName)).toContain(expected);
  });

  it.each([
    ["booking_confirmed", "completedWithDeletedOwner", "de Consultório (24 de fevereiro, manhã)"],
    ["booking_declined", "declined", "R$ 220,00"],
    ["request_timed_out", "timedOut", "R$ 220,00"],
    ["cancelled_by_owner", "externalPartialThenFailed", "R$ 170,00"],
    ["booking_expired", "expired", "(25 de março, manhã)"],
    ["late_payment_received", "paidLate", "R$ 220,00"],
    ["refund_succeeded", "cancelledEarly", "R$ 200,00"],
    ["refund_succeeded", "refundSettledManually", "R$ 220,00"],
    // 0.1.0 rendered the amount of the later refund here.
    ["refund_succeeded", "externalPartialThenFailed", "R$ 50,00"],
    ["refund_needs_attention", "externalPartialThenFailed", "R$ 170,00"],
    ["cancelled_by_refund", "externalFull", "R$ 220,00"],
    [
      "booking_reminder",
      "completed",
      "(24 de fevereiro, tarde) espera por você a partir das 13:00",
    ],
    ["review_reminder", "completed", "Consultório na Paulista (24 de fevereiro, tarde)"],
  ])("keeps the dentist's %s of %s: %s", async (type, bookingName, expected) => {
    expect(await fetchBody(users.ana, type, bookingName)).toContain(expected);
  });

  it.each([
    ["booking_declined", "(9 and 16 March, afternoon). You will get R$440.00 back."],
    ["refund_succeeded", "R$440.00 for Consultório na Paulista (11 and 18 March, afternoon)"],
    ["cancelled_by_owner", "(21 March, afternoon) was cancelled. You will get R$220.00 back."],
  ])("gets the dates and the sum of a series' %s from the timeline", async (type, expected) => {
    const notifications = await listNotifications(users.bruno, type);

    expect(notifications.map(({ body }) => body)).toContainEqual(expect.stringContaining(expected));
  });
});
