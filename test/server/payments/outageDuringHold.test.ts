import { describe, expect, it } from "vitest";

import { setProviderBehaviour } from "../../fakes/paymentProvider/state";
import { createPendingBooking, fetchBooking, payBooking } from "../../support/factories/bookings";
import { advanceClock } from "../../support/factories/clock";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

/** The provider is unreachable from `paymentMinute` until after the 10-minute hold has expired. */
async function payDuringOutage(paymentMinute) {
  const context = await createPendingBooking(server, { method: "card" });
  await setProviderBehaviour(server.provider, { isAvailable: false });
  await advanceClock(server, { minutes: paymentMinute });
  await payBooking(server, context.booking);
  await advanceClock(server, { minutes: 5 });
  return context;
}

async function endOutage() {
  await setProviderBehaviour(server.provider, { isAvailable: true });
  await advanceClock(server, { minutes: 5 });
}

describe("a card that is paid during a provider outage", () => {
  it.each([
    [8, "payment_confirmed_late"],
    [10, "payment_after_expiry"],
  ])("at minute %i is refunded in full as %s", async (paymentMinute, statusReason) => {
    const { booking, dentist } = await payDuringOutage(paymentMinute);

    await endOutage();

    expect(await fetchBooking(dentist, booking)).toMatchObject({
      status: "expired",
      statusReason,
      refundCents: 22_000,
    });
  });

  it("at minute 8 is payment_confirmed_late also if another dentist has the slot", async () => {
    const { booking, dentist, office, owner } = await payDuringOutage(8);
    await setProviderBehaviour(server.provider, { isAvailable: true });
    await createPendingBooking(server, { office, owner });

    await endOutage();

    expect((await fetchBooking(dentist, booking)).statusReason).toBe("payment_confirmed_late");
  });

  it("at minute 8 notifies the dentist that they paid before the deadline", async () => {
    const { dentist } = await payDuringOutage(8);
    await dentist.patch("/me", { language: "en" });

    await endOutage();

    const { items } = (await dentist.get("/notifications")).body;
    expect(items.find(({ type }) => type === "payment_confirmed_late").body).toMatch(
      /before the deadline.*R\$220\.00/,
    );
  });
});
