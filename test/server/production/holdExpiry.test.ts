import { describe, expect, it, vi } from "vitest";

import {
  createPendingBooking,
  fetchBooking,
  getFutureDate,
  payBooking,
} from "../../support/factories/bookings";
import { advanceClock } from "../../support/factories/clock";
import { createPublishedOffice } from "../../support/factories/offices";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

describe("hold expiry during faults", () => {
  it("keeps a paid booking if the database fails just after the provider's answer", async () => {
    const { booking, dentist } = await createPendingBooking(server);
    await payBooking(server, booking, { sendWebhook: false });
    const { paymentGateway, pool } = server.dependencies;
    vi.spyOn(paymentGateway, "cancelPayment").mockImplementationOnce((paymentIntentId) => {
      vi.spyOn(pool, "connect").mockRejectedValueOnce(
        new Error("Connection terminated unexpectedly"),
      );
      return paymentGateway.getPayment(paymentIntentId);
    });

    await advanceClock(server, { minutes: 30 });
    await advanceClock(server, { minutes: 1 });

    expect((await fetchBooking(dentist, booking)).status).toBe("requested");
  });

  it("waits for a hanging provider once for 12 holds", async () => {
    const ownedOffice = await createPublishedOffice(server);
    for (let dayCount = 1; dayCount <= 12; dayCount += 1) {
      const slots = [{ date: await getFutureDate(server, dayCount), period: "morning" }];
      await createPendingBooking(server, { ...ownedOffice, slots });
    }
    const pendingCalls = [];
    vi.spyOn(server.dependencies.paymentGateway, "cancelPayment").mockImplementation(
      () => new Promise((_resolve, reject) => pendingCalls.push({ reject })),
    );

    const jobRun = advanceClock(server, { minutes: 30 });

    await expect.poll(() => pendingCalls.length, { timeout: 9_000 }).toBe(12);
    vi.restoreAllMocks();
    for (const { reject } of pendingCalls) reject(new Error("timeout"));
    await jobRun;
  });
});
