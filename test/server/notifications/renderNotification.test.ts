import { LANGUAGES, NOTIFICATION_TYPES } from "@meumocho/contracts";
import type { NotificationRow } from "@meumocho/server/modules/notifications/notificationQueries";
import { renderNotification } from "@meumocho/server/modules/notifications/renderNotification";
import { describe, expect, it } from "vitest";

function renderRow(overrides: Partial<NotificationRow>) {
  return renderNotification({
    id: "notification-id",
    type: "booking_requested",
    bookingId: "booking-id",
    bookingCount: 1,
    slotStartsAt: null,
    language: "en",
    officeTitle: "Sala 1",
    timeZone: "America/Sao_Paulo",
    startsAt: new Date("2027-03-09T18:00:00-03:00"),
    endsAt: new Date("2027-03-09T22:00:00-03:00"),
    responseDeadlineAt: new Date("2027-03-02T03:30:00Z"),
    statusReason: null,
    subtotalCents: 20_000,
    ownerRefundCents: 20_000,
    refundCents: 22_000,
    ...overrides,
  });
}

describe("renderNotification", () => {
  it.each([
    ["America/Noronha", "2 March at 01:30"],
    ["America/Sao_Paulo", "2 March at 00:30"],
    ["America/Manaus", "1 March at 23:30"],
    ["America/Rio_Branco", "1 March at 22:30"],
  ])("gives a deadline of 03:30 UTC in %s as %s", (timeZone, expected) => {
    expect(renderRow({ timeZone }).body).toContain(`Answer by ${expected}.`);
  });

  it("gives one date for an evening that ends on the next UTC day", () => {
    expect(renderRow({}).body).toContain("Sala 1 (9 March)");
  });

  it("gives the range of a booking with several dates", () => {
    const endsAt = new Date("2027-04-02T12:00:00-03:00");

    expect(renderRow({ endsAt }).body).toContain("Sala 1 (9 March to 2 April)");
  });

  it.each([
    [1, "Your refund of R$220.00 for Sala 1 (9 March) has been sent."],
    [12, "Your refund for Sala 1 (12 dates) has been sent."],
  ])("states a refund amount only for one booking: bookingCount %i", (bookingCount, expected) => {
    expect(renderRow({ type: "refund_succeeded", bookingCount }).body).toBe(expected);
  });

  it.each([
    [0, "You keep R$200.00."],
    [20_000, "Its payout will be reversed."],
  ])(
    "gives the owner's outcome of a cancellation that reverses %i cents",
    (ownerRefundCents, expected) => {
      expect(renderRow({ type: "cancelled_by_dentist", ownerRefundCents }).body).toContain(
        expected,
      );
    },
  );

  it.each([
    ["slot_unavailable", "This period was just taken"],
    ["payment_after_expiry", "Your payment arrived too late"],
  ] as const)("titles a late payment with statusReason %s", (statusReason, expected) => {
    expect(renderRow({ type: "late_payment_received", statusReason }).title).toBe(expected);
  });

  it.each(LANGUAGES)(
    "says in %s that money was returned only after a settled refund",
    (language) => {
      const settledPattern = /refunded|been sent|reembolsado|foi (enviado|devolvido|estornado)/i;

      const types = NOTIFICATION_TYPES.filter((type) =>
        settledPattern.test(JSON.stringify(renderRow({ type, language }))),
      );

      expect(types).toEqual(["refund_succeeded", "cancelled_by_refund"]);
    },
  );
});
