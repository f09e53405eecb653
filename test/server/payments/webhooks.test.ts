import { describe, expect, it, vi } from "vitest";

import { createPayment, getFakePayment } from "../../fakes/paymentProvider/payments";
import {
  createChargeWebhook,
  createWebhook,
  sendWebhook,
} from "../../fakes/paymentProvider/webhooks";
import { createApiClient } from "../../support/factories/apiClient";
import {
  createPendingBooking,
  createRequestedBooking,
  fetchBooking,
  payBooking,
} from "../../support/factories/bookings";
import { advanceClock } from "../../support/factories/clock";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

describe("payment webhooks", () => {
  it("refuses a body that the signature does not cover", async () => {
    const { headers } = createWebhook({ paymentIntentIds: ["pay_1"] });
    const { body } = createWebhook({ paymentIntentIds: ["pay_2"] });

    const response = await createApiClient(server).post("/webhooks/payments", body, headers);

    expect(response.status).toBe(400);
  });

  it("answers 200", async () => {
    expect(await sendWebhook(server.url, {})).toBe(200);
  });

  it("finds a payment by the charge that a signed query parameter names", async () => {
    const { dentist, booking } = await createPendingBooking(server);
    await payBooking(server, booking, { sendWebhook: false });
    const { chargeId } = await getFakePayment(server.provider, booking.paymentIntentId);
    const { search, body, headers } = createChargeWebhook(chargeId);

    await createApiClient(server).post(`/webhooks/payments${search}`, body, headers);

    expect((await fetchBooking(dentist, booking)).status).toBe("requested");
  });

  it("accepts a synchronous parseWebhook", async () => {
    const { dentist, booking } = await createPendingBooking(server);
    await payBooking(server, booking, { sendWebhook: false });
    vi.spyOn(server.dependencies.paymentGateway, "parseWebhook").mockReturnValueOnce({
      paymentIntentIds: [booking.paymentIntentId],
      payoutAccountIds: [],
    });

    await createApiClient(server).post("/webhooks/payments");

    expect((await fetchBooking(dentist, booking)).status).toBe("requested");
  });

  it("applies a payment once when its webhook arrives five times together", async () => {
    const { dentist, booking } = await createPendingBooking(server);

    await Promise.all([1, 2, 3, 4, 5].map(() => payBooking(server, booking)));

    expect((await fetchBooking(dentist, booking)).events).toMatchObject([
      { type: "created" },
      { type: "payment_succeeded" },
    ]);
  });

  it("leaves a booking unpaid after a webhook for a pending payment", async () => {
    const { dentist, booking } = await createPendingBooking(server);

    await sendWebhook(server.url, { paymentIntentIds: [booking.paymentIntentId] });

    expect((await fetchBooking(dentist, booking)).status).toBe("pending_payment");
  });

  it("ignores a declined-card event that arrives after success", async () => {
    const { dentist, booking } = await createRequestedBooking(server, { method: "card" });

    await dentist.post(`/dev/checkout/${booking.paymentIntentId}`, { outcome: "declined" });

    expect((await fetchBooking(dentist, booking)).status).toBe("requested");
  });

  it("ignores a stale read that says cancelled after success", async () => {
    const { owner, booking } = await createRequestedBooking(server);
    vi.spyOn(server.dependencies.paymentGateway, "getPayment").mockResolvedValueOnce({
      status: "cancelled",
      paidAt: null,
      refunds: [],
    });

    await sendWebhook(server.url, { paymentIntentIds: [booking.paymentIntentId] });
    await advanceClock(server, { minutes: 5 });

    expect(await fetchBooking(owner, booking)).toMatchObject({
      status: "requested",
      refundCents: null,
    });
  });

  it("finds a payment by polling when its webhook is lost", async () => {
    const { dentist, booking } = await createPendingBooking(server);
    await payBooking(server, booking, { sendWebhook: false });

    await advanceClock(server, { seconds: 15 });

    expect((await fetchBooking(dentist, booking)).status).toBe("requested");
  });

  it("finds a payment whose webhook arrived before createPayment returned", async () => {
    vi.spyOn(server.dependencies.paymentGateway, "createPayment").mockImplementationOnce(
      async (request) => {
        const createdPayment = await createPayment(server.provider, request);
        await payBooking(server, createdPayment);
        return createdPayment;
      },
    );
    const { dentist, booking } = await createPendingBooking(server);

    await advanceClock(server, { seconds: 15 });

    expect((await fetchBooking(dentist, booking)).status).toBe("requested");
  });
});
