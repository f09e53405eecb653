import { listDates } from "@meumocho/contracts";
import { getBookableOffice } from "@meumocho/server/modules/checkout/bookableOffice";
import { planCheckout } from "@meumocho/server/modules/checkout/checkoutPlan";
import { insertCheckout } from "@meumocho/server/modules/checkout/insertCheckout";
import { describe, expect, it } from "vitest";

import {
  createConfirmedSeries,
  createRequestedBooking,
  fetchBooking,
  fetchLedger,
} from "../../support/factories/bookings";
import { advanceClock, runDueJobs } from "../../support/factories/clock";
import { createPublishedOffice } from "../../support/factories/offices";
import { createDentist } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

function postBooking(dentist, office, slot, headers = {}) {
  return dentist.post("/bookings", { officeId: office.id, slots: [slot], method: "pix" }, headers);
}

async function getSortedStatuses(pendingResponses) {
  return (await Promise.all(pendingResponses)).map((response) => response.status).sort();
}

describe("concurrent checkouts", () => {
  it("gives exactly one booking when full_day races with morning, on each of 10 dates", async () => {
    const { office } = await createPublishedOffice(server);

    for (const date of listDates("2027-03-08", "2027-03-17")) {
      const [first, second] = await Promise.all([createDentist(server), createDentist(server)]);
      const statuses = await getSortedStatuses([
        postBooking(first, office, { date, period: "full_day" }),
        postBooking(second, office, { date, period: "morning" }),
      ]);

      expect(statuses).toEqual([201, 409]);
    }
  });

  it("gives exactly one booking in that race without the office lock, by the primary key", async () => {
    const { clock, db } = server.dependencies;
    const { id: officeId } = (await createPublishedOffice(server)).office;
    const { id: dentistId } = await createDentist(server);
    const office = await getBookableOffice(db, officeId, dentistId);
    const now = clock.now();
    const newCheckouts = await Promise.all(
      ["full_day", "morning"].map(async (period) => {
        const slots = [{ date: "2027-03-08", period }];
        const checkout = {
          officeId,
          dentistId,
          slots,
          method: "pix",
          isSeries: false,
          origin: server.url,
        };
        return {
          checkout,
          office,
          now,
          requestIdentity: { idempotencyKey: null, requestHash: period },
          plan: await planCheckout(db, office, checkout, now),
        };
      }),
    );

    const results = await Promise.allSettled(
      newCheckouts.map((newCheckout) =>
        db.transaction().execute((transaction) => insertCheckout(transaction, newCheckout)),
      ),
    );

    expect(results.map((result) => result.reason?.constraint ?? result.status).sort()).toEqual([
      "fulfilled",
      "slot_occupancies_pkey",
    ]);
  });

  it("allows a dentist 3 of 5 concurrent unpaid checkouts", async () => {
    const { office } = await createPublishedOffice(server);
    const dentist = await createDentist(server);

    const statuses = await getSortedStatuses(
      listDates("2027-03-08", "2027-03-12").map((date) =>
        postBooking(dentist, office, { date, period: "morning" }),
      ),
    );

    expect(statuses).toEqual([201, 201, 201, 429, 429]);
  });
});

describe("Idempotency-Key", () => {
  const SLOT = { date: "2027-03-08", period: "morning" };
  const HEADERS = { "Idempotency-Key": "key-1" };

  it("returns one booking and one payment to three concurrent repeats", async () => {
    const { office } = await createPublishedOffice(server);
    const dentist = await createDentist(server);

    const responses = await Promise.all(
      [1, 2, 3].map(() => postBooking(dentist, office, SLOT, HEADERS)),
    );

    expect(responses.map((response) => response.status)).toEqual([201, 201, 201]);
    expect(new Set(responses.map(({ body }) => body.id + body.paymentIntentId)).size).toBe(1);
  });

  it("refuses the same key with other slots", async () => {
    const { office } = await createPublishedOffice(server);
    const dentist = await createDentist(server);
    await postBooking(dentist, office, SLOT, HEADERS);

    const response = await postBooking(dentist, office, { ...SLOT, period: "evening" }, HEADERS);

    expect(response.body.code).toBe("idempotency_key_reused");
  });

  it("does not return another dentist's booking for the same key", async () => {
    const { office } = await createPublishedOffice(server);
    await postBooking(await createDentist(server), office, SLOT, HEADERS);

    const response = await postBooking(await createDentist(server), office, SLOT, HEADERS);

    expect(response.body.code).toBe("slot_unavailable");
  });
});

describe("concurrent answers", () => {
  it.each([1, 2, 3, 4])(
    "lets either accept or a cancel for the total succeed, run %i",
    async () => {
      const { dentist, owner, booking } = await createRequestedBooking(server);

      const [acceptance, cancellation] = await Promise.all([
        owner.post(`/bookings/${booking.id}/accept`),
        dentist.post(`/bookings/${booking.id}/cancel`, { expectedRefundCents: 22_000 }),
      ]);
      await runDueJobs(server);

      const { refundedCents } = await fetchLedger(server, booking);
      expect([acceptance.status, cancellation.status, refundedCents]).toBeOneOf([
        [200, 409, 0],
        [409, 200, 22_000],
      ]);
    },
  );

  it.each([1, 2, 3, 4])("lets either accept or the timeout succeed, run %i", async () => {
    const { owner, booking } = await createRequestedBooking(server);
    await advanceClock(server, { hours: 23, minutes: 59, seconds: 59 });
    await fetchBooking(owner, booking);

    const [acceptance] = await Promise.all([
      owner.post(`/bookings/${booking.id}/accept`),
      advanceClock(server, { seconds: 1 }),
    ]);
    await runDueJobs(server);

    const { status } = await fetchBooking(owner, booking);
    const { refundedCents } = await fetchLedger(server, booking);
    expect([acceptance.status, status, refundedCents]).toBeOneOf([
      [200, "confirmed", 0],
      [409, "declined", 22_000],
    ]);
  });

  it("refunds one date of a series once when both parties cancel it together", async () => {
    const { dentist, owner, series } = await createConfirmedSeries(server);
    const [booking] = series.bookings;

    await Promise.all(
      [dentist, owner].map((party) => party.post(`/bookings/${booking.id}/cancel`)),
    );
    await runDueJobs(server);

    expect((await fetchLedger(server, booking)).refundedCents).toBeOneOf([20_000, 22_000]);
  });
});
