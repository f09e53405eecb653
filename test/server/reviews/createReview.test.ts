import { randomUUID } from "node:crypto";

import { describe, expect, it } from "vitest";

import {
  createCompletedBooking,
  createConfirmedBooking,
  createConfirmedSeries,
} from "../../support/factories/bookings";
import { advanceClockTo } from "../../support/factories/clock";
import { createReviewedBooking } from "../../support/factories/reviews";
import { createDentist } from "../../support/factories/users";
import { setClock } from "../../support/server/setClock";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

/** Ends on 9 March at 18:00 in São Paulo. */
const slots = [{ date: "2027-03-09", period: "afternoon" }];

describe("POST /bookings/:id/review", () => {
  it("returns the review of a completed booking", async () => {
    const { dentist, office, booking } = await createCompletedBooking(server, { slots });

    const response = await dentist.post(`/bookings/${booking.id}/review`, {
      stars: 4,
      text: "Ótima sala.",
    });

    expect(response.status).toBe(201);
    expect(response.body).toEqual({
      id: expect.any(String),
      bookingId: booking.id,
      officeId: office.id,
      authorId: dentist.id,
      stars: 4,
      text: "Ótima sala.",
      createdAt: "2027-03-09T21:00:00.000Z",
    });
  });

  it("raises the office's rating count by 1", async () => {
    const { dentist, office } = await createReviewedBooking(server, { stars: 4 });

    expect((await dentist.get(`/offices/${office.id}`)).body).toMatchObject({
      ratingAvg: 4,
      ratingCount: 1,
    });
  });

  it("refuses a second review", async () => {
    const { dentist, booking } = await createReviewedBooking(server);

    const response = await dentist.post(`/bookings/${booking.id}/review`, { stars: 1 });

    expect(response.body).toMatchObject({ status: 409, code: "already_reviewed" });
  });

  it.each([
    ["2027-03-09T17:59:59.999-03:00", 409, "booking_not_completed"],
    ["2027-03-09T18:00:00.000-03:00", 201, undefined],
    ["2027-04-08T17:59:59.999-03:00", 201, undefined],
    ["2027-04-08T18:00:00.000-03:00", 409, "review_window_closed"],
  ])("at %s answers %i, although no job has run", async (instant, status, code) => {
    const { dentist, booking } = await createConfirmedBooking(server, { slots });
    await setClock(server, instant);

    const response = await dentist.post(`/bookings/${booking.id}/review`, { stars: 4 });

    expect([response.status, response.body.code]).toEqual([status, code]);
  });

  it("refuses a cancelled booking after its date", async () => {
    const { dentist, booking } = await createConfirmedBooking(server, { slots });
    await dentist.post(`/bookings/${booking.id}/cancel`);
    await advanceClockTo(server, "2027-03-10T12:00:00-03:00");

    const response = await dentist.post(`/bookings/${booking.id}/review`, { stars: 1 });

    expect(response.body).toMatchObject({ status: 409, code: "booking_not_completed" });
  });

  it("returns 403 to the owner", async () => {
    const { owner, booking } = await createCompletedBooking(server);

    const response = await owner.post(`/bookings/${booking.id}/review`, { stars: 5 });

    expect(response.body).toMatchObject({ status: 403, code: "wrong_party" });
  });

  it("returns 404 to an unrelated dentist", async () => {
    const { booking } = await createCompletedBooking(server);
    const unrelatedDentist = await createDentist(server);

    const response = await unrelatedDentist.post(`/bookings/${booking.id}/review`, { stars: 1 });

    expect(response.status).toBe(404);
  });

  it.each([
    ["blank text", " \n ", null],
    ["1,000 emoji", "🦷".repeat(1000), "🦷".repeat(1000)],
    ["CRLF line ends", " Boa.\r\nVoltarei. ", "Boa.\nVoltarei."],
  ])("accepts %s", async (_name, text, expected) => {
    const { dentist, booking } = await createCompletedBooking(server);

    const response = await dentist.post(`/bookings/${booking.id}/review`, { stars: 5, text });

    expect(response.body.text).toBe(expected);
  });

  it.each([
    ["0 stars", { stars: 0 }, "stars"],
    ["6 stars", { stars: 6 }, "stars"],
    ["4.5 stars", { stars: 4.5 }, "stars"],
    ["1,001 characters", { stars: 4, text: "a".repeat(1001) }, "text"],
    ["a NUL character", { stars: 4, text: "a\u0000" }, "text"],
  ])("refuses %s", async (_name, body, field) => {
    const dentist = await createDentist(server);

    const response = await dentist.post(`/bookings/${randomUUID()}/review`, body);

    expect(response.body).toMatchObject({ status: 422, errors: [{ field }] });
  });
});

describe("concurrent reviews", () => {
  it("of one booking count once", async () => {
    const { dentist, office, booking } = await createCompletedBooking(server);

    const responses = await Promise.all(
      Array.from({ length: 4 }, () => dentist.post(`/bookings/${booking.id}/review`, { stars: 5 })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
    expect((await dentist.get(`/offices/${office.id}`)).body.ratingCount).toBe(1);
  });

  it("of 5 bookings, with 1 to 5 stars, average 3", async () => {
    const { dentist, office, series } = await createConfirmedSeries(server, { weekCount: 5 });
    await advanceClockTo(server, series.bookings.at(-1).endsAt);

    await Promise.all(
      series.bookings.map(({ id }, index) =>
        dentist.post(`/bookings/${id}/review`, { stars: index + 1 }),
      ),
    );

    expect((await dentist.get(`/offices/${office.id}`)).body).toMatchObject({
      ratingAvg: 3,
      ratingCount: 5,
    });
  });
});
