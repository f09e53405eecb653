import { addDays, LANGUAGES, NOTIFICATION_TYPES } from "@meumocho/contracts";
import { renderNotification } from "@meumocho/server/modules/notifications/renderNotification";
import { describe, expect, it } from "vitest";

function renderRow(overrides) {
  return renderNotification({
    type: "booking_requested",
    language: "en",
    deviceTimeZone: "America/Sao_Paulo",
    officeTitle: "Sala 1",
    officeTimeZone: "America/Sao_Paulo",
    slots: [{ date: "2027-03-09", period: "evening" }],
    deadlineAt: new Date("2027-03-02T03:30:00Z"),
    statusReason: null,
    amountCents: 22_000,
    ...overrides,
  });
}

describe("renderNotification", () => {
  it.each([
    ["America/Noronha", "2 March at 01:30"],
    ["America/Sao_Paulo", "2 March at 00:30"],
    ["America/Manaus", "1 March at 23:30"],
    ["America/Rio_Branco", "1 March at 22:30"],
  ])("gives a deadline of 03:30 UTC to a phone in %s as %s", (deviceTimeZone, expected) => {
    expect(renderRow({ deviceTimeZone }).body).toContain(`Answer by ${expected}.`);
  });

  it("labels a deadline as the office's time when deviceTimeZone is null", () => {
    const { body } = renderRow({ deviceTimeZone: null, officeTimeZone: "America/Manaus" });

    expect(body).toContain("Answer by 1 March at 23:30 (office time).");
  });

  it.each([
    ["01-22 evening", "22 de janeiro, noite"],
    ["01-22 morning, 01-22 evening", "22 de janeiro, manhã e noite"],
    ["01-22 afternoon, 02-12 afternoon", "22 de janeiro e 12 de fevereiro, tarde"],
    ["01-01 full_day, 01-08 full_day, 01-15 full_day", "1, 8 e 15 de janeiro, diária"],
    ["01-01 morning, 01-02 evening, 01-08 morning", "1 e 8 de janeiro, manhã; 2 de janeiro, noite"],
  ])("names the slots %s as %s", (slotList, expected) => {
    const slots = slotList.split(", ").map((slot) => {
      const [monthAndDay, period] = slot.split(" ");
      return { date: `2027-${monthAndDay}`, period };
    });

    expect(renderRow({ language: "pt-BR", slots }).body).toContain(`Sala 1 (${expected})`);
  });

  it.each([
    [6, "(1, 2, 3, 4, 5 and 6 March, morning)"],
    [7, "(1, 2, 3, 4, 5 and 6 March, morning, and 1 more date)"],
    [30, "(1, 2, 3, 4, 5 and 6 March, morning, and 24 more dates)"],
  ])("names at most 6 of %i dates", (length, expected) => {
    const slots = Array.from({ length }, (_, index) => ({
      date: addDays("2027-03-01", index),
      period: "morning",
    }));

    expect(renderRow({ slots }).body).toContain(expected);
  });

  it.each([
    [20_000, "You keep R$200.00."],
    [0, "Its payout will be reversed."],
  ])(
    "gives the outcome of a cancellation that leaves the owner %i cents",
    (amountCents, expected) => {
      expect(renderRow({ type: "cancelled_by_dentist", amountCents }).body).toContain(expected);
    },
  );

  it.each(LANGUAGES)("names the amount in every refund notification in %s", (language) => {
    const refundTypes = NOTIFICATION_TYPES.filter((type) =>
      /refund|charge|booking_declined|request_timed_out|by_owner|late_payment/.test(type),
    );

    const typesWithoutAmount = refundTypes.filter(
      (type) => !renderRow({ type, language }).body.includes("220"),
    );

    expect(typesWithoutAmount).toEqual([]);
  });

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

      expect(types).toEqual(["payout_refunded", "refund_succeeded", "cancelled_by_refund"]);
    },
  );
});
