import { describe, expect, it } from "vitest";

import { createPendingBooking } from "../../support/factories/bookings";
import { createPublishedOffice } from "../../support/factories/offices";
import { createRescheduleRequest } from "../../support/factories/reschedules";
import { MANAUS } from "../../support/factories/search";
import { createDentist } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

const AFTERNOON = { date: "2027-03-08", period: "afternoon" };

describe("POST /booking-quotes", () => {
  it("prices the free slots and lists the taken one", async () => {
    const { dentist, office } = await createPendingBooking(server, { slots: [AFTERNOON] });
    const slots = [AFTERNOON, { date: "2027-03-09", period: "morning" }];

    const response = await dentist.post("/booking-quotes", { officeId: office.id, slots });

    expect(response.body).toMatchObject({
      slots: [{ date: "2027-03-09", startsAt: "2027-03-09T10:00:00.000Z" }],
      unavailableSlots: [AFTERNOON],
      totalCents: 22_000,
      refundDeadlineAt: "2027-03-07T10:00:00.000Z",
    });
  });

  it.each([
    [false, 401],
    [true, 402],
  ])(
    "with isSeries %s, rounds the fee of two 2005-cent dates to %i",
    async (isSeries, expectedFeeCents) => {
      const dentist = await createDentist(server);
      const { office } = await createPublishedOffice(server, {
        prices: [{ period: "afternoon", priceCents: 2_005 }],
      });
      const slots = [AFTERNOON, { date: "2027-03-15", period: "afternoon" }];

      const response = await dentist.post("/booking-quotes", {
        officeId: office.id,
        slots,
        isSeries,
      });

      expect(response.body.feeCents).toBe(expectedFeeCents);
    },
  );
});

describe("overlappingSlots in a quote", () => {
  async function fetchOverlappingSlots(dentist, period) {
    const { office } = await createPublishedOffice(server);
    const body = { officeId: office.id, slots: [{ ...AFTERNOON, period }] };
    return (await dentist.post("/booking-quotes", body)).body.overlappingSlots;
  }

  it.each([
    ["full_day", [{ ...AFTERNOON, officeTitle: "Consultório na Paulista" }]],
    ["evening", []],
  ])(
    "compares %s with the dentist's afternoon at another office",
    async (period, expectedSlots) => {
      const { dentist } = await createPendingBooking(server, { slots: [AFTERNOON] });

      expect(await fetchOverlappingSlots(dentist, period)).toEqual(expectedSlots);
    },
  );

  it("has an afternoon in Manaus, which ends during the evening in São Paulo", async () => {
    const ownedOffice = await createPublishedOffice(server, MANAUS);
    const { dentist } = await createPendingBooking(server, { ...ownedOffice, slots: [AFTERNOON] });

    expect(await fetchOverlappingSlots(dentist, "evening")).toMatchObject([AFTERNOON]);
  });

  it("has the slot that a reschedule request holds", async () => {
    const newSlots = [{ ...AFTERNOON, period: "morning" }];
    const { dentist } = await createRescheduleRequest(server, { newSlots });

    expect(await fetchOverlappingSlots(dentist, "morning")).toMatchObject(newSlots);
  });

  it("omits a cancelled booking and another dentist's booking", async () => {
    await createPendingBooking(server, { slots: [AFTERNOON] });
    const { booking, dentist } = await createPendingBooking(server, { slots: [AFTERNOON] });
    await dentist.post(`/bookings/${booking.id}/cancel`);

    expect(await fetchOverlappingSlots(dentist, "afternoon")).toEqual([]);
  });
});
