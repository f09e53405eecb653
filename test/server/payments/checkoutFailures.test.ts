import { holdSlots } from "@meumocho/server/modules/checkout/holdSlots";
import { describe, expect, it, vi } from "vitest";

import { listPendingPayments } from "../../fakes/paymentProvider/payments";
import { setProviderBehaviour } from "../../fakes/paymentProvider/state";
import { advanceClock, runDueJobs } from "../../support/factories/clock";
import { createPublishedOffice } from "../../support/factories/offices";
import { createDentist } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

async function createCheckoutRequest() {
  const { office } = await createPublishedOffice(server);
  const dentist = await createDentist(server);
  const body = {
    officeId: office.id,
    slots: [{ date: "2027-03-08", period: "morning" }],
    method: "pix",
  };
  return {
    dentist,
    body,
    postBooking: () => dentist.post("/bookings", body, { "Idempotency-Key": "key-1" }),
  };
}

function restoreProvider() {
  return setProviderBehaviour(server.provider, { isAvailable: true, losesResponses: false });
}

describe.each([
  ["before", { isAvailable: false }],
  ["after", { losesResponses: true }],
])("createPayment failing %s it takes effect", (_timing, behaviour) => {
  async function failCheckout() {
    const request = await createCheckoutRequest();
    await setProviderBehaviour(server.provider, behaviour);
    return { ...request, response: await request.postBooking() };
  }

  it("answers 503", async () => {
    const { response } = await failCheckout();

    expect(response.body).toMatchObject({ status: 503, code: "payment_provider_unavailable" });
  });

  it("leaves no booking in the dentist's list", async () => {
    const { dentist } = await failCheckout();

    expect((await dentist.get("/bookings")).body.items).toEqual([]);
  });

  it("lets a retry book the same slot", async () => {
    const { postBooking } = await failCheckout();
    await restoreProvider();

    const response = await postBooking();

    expect(response.body).toMatchObject({ status: "pending_payment", pixCode: expect.any(String) });
  });

  it("leaves no payment open at the provider", async () => {
    await failCheckout();
    await restoreProvider();

    await runDueJobs(server);

    expect(await listPendingPayments(server.provider)).toEqual([]);
  });

  it("does not repeat createPayment after expiresAt", async () => {
    await failCheckout();
    await advanceClock(server, { minutes: 30 });
    await restoreProvider();
    const createPaymentSpy = vi.spyOn(server.dependencies.paymentGateway, "createPayment");

    await advanceClock(server, { minutes: 5 });

    expect(createPaymentSpy).not.toHaveBeenCalled();
  });
});

describe("a payment that the provider rejects", () => {
  async function rejectCheckout(behaviour) {
    const request = await createCheckoutRequest();
    await setProviderBehaviour(server.provider, behaviour);
    return { ...request, response: await request.postBooking() };
  }

  it("answers 422 with the rejectionReason", async () => {
    const { response } = await rejectCheckout({ rejectionReason: "payer_rejected" });

    expect(response.body).toMatchObject({
      status: 422,
      code: "payment_rejected",
      rejectionReason: "payer_rejected",
    });
  });

  it("leaves no booking in the dentist's list", async () => {
    const { dentist } = await rejectCheckout({ rejectionReason: "payer_rejected" });

    expect((await dentist.get("/bookings")).body.items).toEqual([]);
  });

  it("is not repeated by polling", async () => {
    await rejectCheckout({ rejectionReason: "payer_rejected" });
    const createPaymentSpy = vi.spyOn(server.dependencies.paymentGateway, "createPayment");

    await advanceClock(server, { minutes: 1 });

    expect(createPaymentSpy).not.toHaveBeenCalled();
  });

  it("succeeds with the same Idempotency-Key once the required taxId is saved", async () => {
    const { dentist, postBooking } = await rejectCheckout({ requiresTaxId: true });
    await dentist.patch("/me", { taxId: "529.982.247-25" });

    const response = await postBooking();

    expect(response.body).toMatchObject({ status: "pending_payment", pixCode: expect.any(String) });
  });
});

describe("a crash between the commit and createPayment", () => {
  async function crashCheckout() {
    const request = await createCheckoutRequest();
    await holdSlots(server.dependencies, {
      ...request.body,
      dentistId: request.dentist.id,
      isSeries: false,
      idempotencyKey: "key-1",
      origin: server.url,
    });
    return request;
  }

  it("is resumed by the client's retry", async () => {
    const { postBooking } = await crashCheckout();

    const response = await postBooking();

    expect(response.body).toMatchObject({ status: "pending_payment", pixCode: expect.any(String) });
  });

  it("answers the client's retry with the rejection that polling has recorded", async () => {
    const { postBooking } = await crashCheckout();
    await setProviderBehaviour(server.provider, { requiresTaxId: true });
    await advanceClock(server, { seconds: 15 });

    expect((await postBooking()).body.rejectionReason).toBe("tax_id_required");
  });

  it("is resumed by polling", async () => {
    const { dentist } = await crashCheckout();

    await advanceClock(server, { seconds: 15 });

    expect((await dentist.get("/bookings")).body.items).toMatchObject([
      { pixCode: expect.any(String) },
    ]);
  });
});
