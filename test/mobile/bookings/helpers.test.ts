import { BOOKING_STATUS_REASONS } from "@meumocho/contracts";
import { Platform } from "react-native";

import { buildDirectionsUrl } from "@/helpers/bookings/links";
import { getDetailPollInterval } from "@/helpers/bookings/polling";
import { en } from "@/i18n/locales/en";

describe("getDetailPollInterval", () => {
  const deadlines = { refundDeadlineAt: "2027-03-01T16:00:00Z", endsAt: "2027-03-03T21:00:00Z" };

  it.each([
    ["pending_payment", null, "2027-02-01T00:00:00Z", 4_000],
    ["requested", null, "2027-02-01T00:00:00Z", 15_000],
    ["confirmed", null, "2027-01-01T00:00:00Z", 3_600_000],
    ["confirmed", null, "2027-03-01T15:59:00Z", 60_000],
    ["confirmed", null, "2027-03-03T20:58:00Z", 120_000],
    ["confirmed", null, "2027-03-03T21:00:01Z", 4_000],
    ["cancelled", "pending", "2027-02-01T00:00:00Z", 4_000],
    ["cancelled", "on_hold", "2027-02-01T00:00:00Z", false],
    ["cancelled", "succeeded", "2027-02-01T00:00:00Z", false],
    ["completed", null, "2027-03-04T00:00:00Z", false],
  ] as const)("for %s with refundStatus %s at %s is %s", (status, refundStatus, now, expected) => {
    const refunds = refundStatus ? [{ cause: "booking_rules", status: refundStatus }] : [];
    const booking = { ...deadlines, status, refunds, rescheduleRequest: null };

    expect(getDetailPollInterval(booking, Date.parse(now))).toBe(expected);
  });
});

it("builds a geo: URL for Directions on Android, with the pin as the query and the address as its label", () => {
  jest.replaceProperty(Platform, "OS", "android");
  const address = {
    street: "Rua A&B (Sul)",
    number: "#1",
    complement: "Sala 2",
    cep: null,
    lat: -3.1,
    lng: -60,
  };

  const url = buildDirectionsUrl(address, { neighbourhood: "Centro", city: "Manaus", uf: "AM" });

  expect(url).toBe(
    "geo:-3.1,-60?q=-3.1,-60(Rua%20A%26B%20Sul%2C%20%231%20-%20Centro%2C%20Manaus%20-%20AM)",
  );
});

it("explains every status reason", () => {
  expect(BOOKING_STATUS_REASONS.filter((reason) => !(reason in en.bookings.status))).toEqual([]);
});
