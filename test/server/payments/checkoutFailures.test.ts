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

  it("does not repeat createPayment once the provider has forgotten the key", async () => {
    await failCheckout();
    await advanceClock(server, { hours: 24 });
    await restoreProvider();
    const createPaymentSpy = vi.spyOn(server.dependencies.paymentGateway, "createPayment");

    await advanceClock(server, { minutes: 5 });

    expect(createPaymentSpy).not.toHaveBeenCalled();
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

  it("is resumed by polling", async () => {
    const { dentist } = await crashCheckout();

    await advanceClock(server, { seconds: 15 });

    expect((await dentist.get("/bookings")).body.items).toMatchObject([
      { pixCode: expect.any(String) },
    ]);
  });
});
