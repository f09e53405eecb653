import { listDates } from "@meumocho/contracts";
import { describe, expect, it } from "vitest";

import { getSuccessBody } from "../../support/factories/apiClient";
import { fetchBooking } from "../../support/factories/bookings";
import { advanceClockTo } from "../../support/factories/clock";
import { createPublishedOffice } from "../../support/factories/offices";
import { MANAUS, RIO_BRANCO } from "../../support/factories/search";
import { createDentist } from "../../support/factories/users";
import { restrictPayoutAccount } from "../../support/server/payoutAccounts";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

const AFTERNOON = { date: "2027-03-08", period: "afternoon" };

async function createCheckoutScenario(officeFields = {}) {
  const { owner, office } = await createPublishedOffice(server, officeFields);
  const dentist = await createDentist(server);
  const postBooking = (fields = {}, client = dentist) =>
    client.post("/bookings", { officeId: office.id, slots: [AFTERNOON], method: "pix", ...fields });
  return { owner, office, dentist, postBooking };
}

describe("POST /bookings", () => {
  it("prices one R$200 afternoon at subtotal 20000, fee 2000 and total 22000", async () => {
    const { postBooking } = await createCheckoutScenario();

    const response = await postBooking();

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      status: "pending_payment",
      subtotalCents: 20_000,
      feeCents: 2_000,
      totalCents: 22_000,
    });
  });

  it.each([
    [
      "pix",
      {
        holdExpiresAt: "2027-03-01T15:30:00.000Z",
        pixCode: expect.stringContaining("5406220.00"),
        checkoutUrl: null,
      },
    ],
    [
      "card",
      {
        holdExpiresAt: "2027-03-01T15:10:00.000Z",
        pixCode: null,
        checkoutUrl: expect.stringContaining("/dev/checkout/"),
      },
    ],
  ])("returns the hold deadline and the payment fields of method %s", async (method, expected) => {
    const { postBooking } = await createCheckoutScenario();

    const response = await postBooking({ method });

    expect(response.body).toMatchObject(expected);
  });

  it("computes the refund deadline in the office's time zone", async () => {
    const { postBooking } = await createCheckoutScenario(MANAUS);

    const response = await postBooking({ slots: [{ date: "2027-03-10", period: "morning" }] });

    expect(response.body.refundDeadlineAt).toBe("2027-03-08T11:00:00.000Z");
  });

  it.each([
    ["today", "2027-03-01", 422],
    ["tomorrow", "2027-03-02", 201],
    ["day 180", "2027-08-28", 201],
    ["day 181", "2027-08-29", 422],
  ])("answers a slot on %s (%s) with %i", async (_name, date, expectedStatus) => {
    const { postBooking } = await createCheckoutScenario();

    const response = await postBooking({ slots: [{ date, period: "morning" }] });

    expect(response.status).toBe(expectedStatus);
  });

  it("accepts 2 March in Rio Branco when it is already that date in São Paulo", async () => {
    const { postBooking } = await createCheckoutScenario(RIO_BRANCO);
    await advanceClockTo(server, "2027-03-02T04:59:00Z");

    const response = await postBooking({ slots: [{ date: "2027-03-02", period: "morning" }] });

    expect(response.status).toBe(201);
  });

  it("accepts 30 slots", async () => {
    const { postBooking } = await createCheckoutScenario();
    const slots = listDates("2027-03-02", "2027-03-31").map((date) => ({
      date,
      period: "morning",
    }));

    const response = await postBooking({ slots });

    expect(response.body.totalCents).toBe(660_000);
  });

  it.each([
    ["no slot", [], { field: "slots", code: "too_few_items" }],
    [
      "31 slots",
      listDates("2027-03-02", "2027-04-01").map((date) => ({ date, period: "morning" })),
      { field: "slots", code: "too_many_items" },
    ],
    ["a duplicate slot", [AFTERNOON, AFTERNOON], { field: "slots.1", code: "slots_overlap" }],
    [
      "a full day over an afternoon",
      [AFTERNOON, { ...AFTERNOON, period: "full_day" }],
      { field: "slots.1", code: "slots_overlap" },
    ],
  ])("refuses %s", async (_name, slots, expectedError) => {
    const { postBooking } = await createCheckoutScenario();

    const response = await postBooking({ slots });

    expect(response.body).toMatchObject({ status: 422, errors: [expectedError] });
  });

  it("names the slot that is taken", async () => {
    const { postBooking } = await createCheckoutScenario();
    await postBooking({}, await createDentist(server));

    const response = await postBooking({
      slots: [{ date: "2027-03-09", period: "morning" }, AFTERNOON],
    });

    expect(response.body).toMatchObject({
      status: 409,
      code: "slot_unavailable",
      errors: [{ field: "slots.1" }],
    });
  });

  it("refuses a period that has no price", async () => {
    const { postBooking } = await createCheckoutScenario({
      prices: [{ period: "morning", priceCents: 20_000 }],
    });

    const response = await postBooking();

    expect(response.body.code).toBe("slot_unavailable");
  });

  it("refuses expectedTotalCents 22000 after the price rose to R$250", async () => {
    const { owner, office, postBooking } = await createCheckoutScenario();
    await owner.patch(`/offices/${office.id}`, {
      prices: [{ period: "afternoon", priceCents: 25_000 }],
    });

    const response = await postBooking({ expectedTotalCents: 22_000 });

    expect(response.body).toMatchObject({ status: 409, code: "price_changed" });
  });

  it("refuses a paused office", async () => {
    const { owner, office, postBooking } = await createCheckoutScenario();
    await owner.patch(`/offices/${office.id}`, { status: "paused" });

    const response = await postBooking();

    expect(response.body).toMatchObject({ status: 409, code: "office_unavailable" });
  });

  it("refuses an office whose owner lost verification", async () => {
    const { owner, postBooking } = await createCheckoutScenario();
    await restrictPayoutAccount(server, owner);

    const response = await postBooking();

    expect(response.body.code).toBe("office_unavailable");
  });

  it("refuses the office's own owner", async () => {
    const { owner, postBooking } = await createCheckoutScenario();
    await owner.patch("/me", { roles: ["dentist", "advertiser"], cro: "SP 4321" });

    const response = await postBooking({}, owner);

    expect(response.body).toMatchObject({ status: 403, code: "own_office" });
  });

  it("keeps the title and the price after the office is edited", async () => {
    const { owner, office, dentist, postBooking } = await createCheckoutScenario({
      title: "Sala 1",
    });
    const { body: booking } = await postBooking();

    await getSuccessBody(
      owner.patch(`/offices/${office.id}`, {
        title: "Sala 2",
        prices: [{ period: "afternoon", priceCents: 25_000 }],
      }),
    );

    expect(await fetchBooking(dentist, booking)).toMatchObject({
      office: { title: "Sala 1" },
      slots: [{ priceCents: 20_000 }],
    });
  });
});
