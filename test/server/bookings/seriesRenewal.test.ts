import { planRenewalSlots } from "@meumocho/server/modules/checkout/seriesRenewal";
import { describe, expect, it } from "vitest";

import { getSuccessBody } from "../../support/factories/apiClient";
import { createConfirmedSeries } from "../../support/factories/bookings";
import { requestReschedule, rescheduleBooking } from "../../support/factories/reschedules";
import { setUpTestServer } from "../../support/server/testServer";

describe("planRenewalSlots", () => {
  const window = { firstDate: "2027-03-02", lastDate: "2027-08-28" };

  it.each([
    ["a fortnightly series", ["03-02", "03-16", "03-30"], ["04-13", "04-27", "05-11"]],
    ["a series of every 4 weeks", ["03-02", "03-30"], ["04-27", "05-25"]],
    [
      "a weekly series with a skipped date",
      ["03-02", "03-16", "03-23"],
      ["03-30", "04-06", "04-13"],
    ],
    [
      "two fortnightly weekdays",
      ["03-02", "03-04", "03-16", "03-18"],
      ["03-30", "04-01", "04-13", "04-15"],
    ],
    ["dates without a repeated weekday", ["03-02", "03-11"], ["03-16", "03-18"]],
    ["a series that ended before firstDate", ["01-12", "01-26"], ["03-09", "03-23"]],
    ["a series that ends a week before lastDate", ["08-14", "08-21"], ["08-28"]],
    ["a series that ends on lastDate", ["08-21", "08-28"], []],
  ])("continues %s", (_case, dates, expectedDates) => {
    const toSlot = (date) => ({ date: `2027-${date}`, period: "morning" as const });

    expect(planRenewalSlots(dates.map(toSlot), window, [])).toEqual(expectedDates.map(toSlot));
  });

  it("returns no overlapping slots for a morning and a full day on one weekday", () => {
    const slots = [
      { date: "2027-03-02", period: "morning" as const },
      { date: "2027-03-09", period: "full_day" as const },
    ];

    expect(planRenewalSlots(slots, window, [])).toEqual([
      { date: "2027-03-16", period: "morning" },
      { date: "2027-03-23", period: "morning" },
    ]);
  });
});

describe("GET /booking-series/:id/renewal", () => {
  const server = setUpTestServer();

  it("continues the paid Mondays after the last one moves to a Friday", async () => {
    const { dentist, office, owner, series } = await createConfirmedSeries(server, {
      weekCount: 2,
    });
    const path = `/bookings/${series.bookings[1].id}/reschedule`;
    await dentist.post(path, { slots: [{ date: "2027-03-12", period: "morning" }] });
    await getSuccessBody(owner.post(`${path}/accept`));

    const response = await dentist.get(`/booking-series/${series.id}/renewal`);

    expect(response.body).toEqual({
      officeId: office.id,
      quote: expect.objectContaining({ totalCents: 44_000 }),
      slots: [
        { date: "2027-03-22", period: "afternoon" },
        { date: "2027-03-29", period: "afternoon" },
      ],
    });
  });

  it.each([
    ["has moved", rescheduleBooking],
    ["has a request to move", requestReschedule],
  ])("starts on 29 March if the last date %s to 22 March", async (_case, moveBooking) => {
    const parties = await createConfirmedSeries(server, { weekCount: 2 });
    const { dentist, series } = parties;
    await moveBooking({ ...parties, booking: series.bookings[1] }, [
      { date: "2027-03-22", period: "afternoon" },
    ]);

    const response = await dentist.get(`/booking-series/${series.id}/renewal`);

    expect(response.body.slots).toMatchObject([{ date: "2027-03-29" }, { date: "2027-04-05" }]);
  });
});
