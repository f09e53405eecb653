import { describe, expect, it } from "vitest";

import { DEFAULT_BEHAVIOUR, setProviderBehaviour } from "../../fakes/paymentProvider/state";
import { getSuccessBody } from "../../support/factories/apiClient";
import {
  createConfirmedBooking,
  createPendingSeries,
  payBooking,
} from "../../support/factories/bookings";
import { advanceClock } from "../../support/factories/clock";
import { createPublishedOffice } from "../../support/factories/offices";
import { createDentist } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

function postBooking({ dentist, office }) {
  const slots = [{ date: "2027-03-08", period: "morning" }];
  return dentist.post("/bookings", { officeId: office.id, slots, method: "pix" });
}

async function createParties() {
  return { ...(await createPublishedOffice(server)), dentist: await createDentist(server) };
}

/** One dentist starts `checkoutCount` checkouts, and `endCheckout` ends each. */
async function repeatCheckout(checkoutCount, endCheckout) {
  const parties = await createParties();
  for (let index = 0; index < checkoutCount; index += 1) {
    await endCheckout(parties.dentist, (await postBooking(parties)).body);
  }
  return parties;
}

const cancelBooking = (dentist, { id }) => getSuccessBody(dentist.post(`/bookings/${id}/cancel`));
const expireHold = () => advanceClock(server, { minutes: 30 });

describe("abandoned checkouts", () => {
  it("answers 429 after 10 expired holds, until 24 hours after the first", async () => {
    const response = await postBooking(await repeatCheckout(10, expireHold));

    expect(response.body).toMatchObject({
      status: 429,
      code: "too_many_abandoned_checkouts",
      retryAt: "2027-03-02T15:00:00.000Z",
      retryAfterSeconds: 68_400,
    });
  });

  it.each([
    [201, 9],
    [429, 10],
  ])("answers %i after %i unpaid cancellations", async (expectedStatus, checkoutCount) => {
    const response = await postBooking(await repeatCheckout(checkoutCount, cancelBooking));

    expect(response.status).toBe(expectedStatus);
  });

  it("accepts a checkout again after 24 hours", async () => {
    const parties = await repeatCheckout(10, cancelBooking);

    await advanceClock(server, { hours: 24 });

    expect((await postBooking(parties)).status).toBe(201);
  });

  it("counts a paid request that the dentist cancels", async () => {
    const parties = await repeatCheckout(10, async (dentist, booking) => {
      await payBooking(server, booking);
      await cancelBooking(dentist, booking);
    });

    expect((await postBooking(parties)).status).toBe(429);
  });

  it("counts an expired hold that is paid late", async () => {
    const parties = await repeatCheckout(10, async (_dentist, booking) => {
      await expireHold();
      await payBooking(server, booking);
    });

    expect((await postBooking(parties)).status).toBe(429);
  });

  it("does not count a confirmed booking that the dentist cancels", async () => {
    const parties = await repeatCheckout(9, cancelBooking);
    const { booking } = await createConfirmedBooking(server, parties);

    await cancelBooking(parties.dentist, booking);

    expect((await postBooking(parties)).status).toBe(201);
  });

  it.each([{ losesResponses: true }, { rejectionReason: "other" }])(
    "does not count a checkout that failed with provider behaviour %o",
    async (behaviour) => {
      const parties = await createParties();
      await setProviderBehaviour(server.provider, behaviour);
      for (let index = 0; index < 10; index += 1) await postBooking(parties);
      await setProviderBehaviour(server.provider, DEFAULT_BEHAVIOUR);

      await advanceClock(server, { minutes: 1 });

      expect((await postBooking(parties)).status).toBe(201);
    },
  );

  it("counts a series of 10 dates once", async () => {
    const parties = await createPendingSeries(server, { weekCount: 10 });

    await expireHold();

    expect((await postBooking(parties)).status).toBe(201);
  });
});
