import { describe, expect, it } from "vitest";

import { getSuccessBody } from "../../support/factories/apiClient";
import { blockPeriods } from "../../support/factories/availability";
import { createConfirmedBooking, createPendingBooking } from "../../support/factories/bookings";
import { createPublishedOffice } from "../../support/factories/offices";
import { MANAUS } from "../../support/factories/search";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

// It is Monday 1 March. The default booking is an afternoon in São Paulo on Monday 8 March.

describe("GET /bookings/:id/reschedule-options", () => {
  const fetchOptions = ({ dentist, booking }) =>
    getSuccessBody(dentist.get(`/bookings/${booking.id}/reschedule-options`));

  it("counts the booking's own periods as free", async () => {
    const { days } = await fetchOptions(await createConfirmedBooking(server));

    expect(days).toContainEqual({
      date: "2027-03-08",
      availablePeriods: ["morning", "afternoon", "evening", "full_day"],
    });
  });

  it("lists the slots that start within 48 hours as non-refundable", async () => {
    const context = await createConfirmedBooking(server);
    await blockPeriods(context, "2027-03-02", ["morning", "afternoon"]);

    expect((await fetchOptions(context)).nonRefundableSlots).toEqual([
      { date: "2027-03-02", period: "evening" },
      { date: "2027-03-03", period: "morning" },
      { date: "2027-03-03", period: "full_day" },
    ]);
  });

  it("lists an afternoon in Manaus with the slots in São Paulo that it overlaps", async () => {
    const date = "2027-03-10";
    const context = await createConfirmedBooking(server);
    const { owner, office } = await createPublishedOffice(server, { ...MANAUS, title: "Sala 2" });
    const slots = [{ date, period: "afternoon" }];
    await createPendingBooking(server, { owner, office, dentist: context.dentist, slots });

    expect((await fetchOptions(context)).overlappingSlots).toEqual([
      {
        date,
        period: "afternoon",
        officeTitle: "Sala 2",
        overlappedSlots: [
          { date, period: "afternoon" },
          { date, period: "evening" },
          { date, period: "full_day" },
        ],
      },
    ]);
  });

  it("omits the booking's own slots from overlappingSlots", async () => {
    const context = await createConfirmedBooking(server);

    expect((await fetchOptions(context)).overlappingSlots).toEqual([]);
  });
});
