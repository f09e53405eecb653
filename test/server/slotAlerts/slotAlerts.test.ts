import { listDates } from "@meumocho/contracts";
import { describe, expect, it } from "vitest";

import { getSuccessBody } from "../../support/factories/apiClient";
import { createCompletedBooking } from "../../support/factories/bookings";
import { advanceClockTo } from "../../support/factories/clock";
import { createDraftOffice, createPublishedOffice } from "../../support/factories/offices";
import { blockDentist } from "../../support/factories/regularDentists";
import {
  createBlockedSlotAlert,
  createSlotAlert,
  listSlotAlerts,
} from "../../support/factories/slotAlerts";
import { createDentist } from "../../support/factories/users";
import { runOperatorCommand } from "../../support/server/operator";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();
const SLOT = { date: "2027-03-09", period: "afternoon" };

/** 20 alerts on a paused office, for the mornings of 2 to 21 March. */
async function createDentistAtLimit() {
  const { owner, office } = await createPublishedOffice(server);
  await getSuccessBody(owner.patch(`/offices/${office.id}`, { status: "paused" }));
  const dentist = await createDentist(server);
  for (const date of listDates("2027-03-02", "2027-03-21")) {
    await createSlotAlert(dentist, office, { date, period: "morning" });
  }
  return { dentist, path: `/offices/${office.id}/slot-alerts` };
}

describe("POST /offices/:id/slot-alerts", () => {
  it("returns the same alert for a repeated request", async () => {
    const { dentist, office, alert } = await createBlockedSlotAlert(server, SLOT);

    expect(await createSlotAlert(dentist, office, SLOT)).toEqual({
      id: alert.id,
      officeId: office.id,
      officeTitle: "Consultório na Paulista",
      date: "2027-03-09",
      period: "afternoon",
    });
  });

  it.each([
    ["2027-03-01", 422],
    ["2027-03-02", 201],
    ["2027-08-28", 201],
    ["2027-08-29", 422],
  ])("answers the date %s with %i on 1 March", async (date, expectedStatus) => {
    const { office } = await createPublishedOffice(server);
    const dentist = await createDentist(server);

    const response = await dentist.post(`/offices/${office.id}/slot-alerts`, { ...SLOT, date });

    expect(response.status).toBe(expectedStatus);
  });

  it("answers 404 for a draft", async () => {
    const { office } = await createDraftOffice(server);
    const dentist = await createDentist(server);

    expect((await dentist.post(`/offices/${office.id}/slot-alerts`, SLOT)).status).toBe(404);
  });

  it("refuses a 21st alert", async () => {
    const { dentist, path } = await createDentistAtLimit();

    expect((await dentist.post(path, SLOT)).body.code).toBe("slot_alert_limit_reached");
  });

  it("does not count the unlisted alerts of a suspended office", async () => {
    const { dentist } = await createDentistAtLimit();
    const [{ officeId }] = await listSlotAlerts(dentist);
    await runOperatorCommand(server, "suspend-office", officeId);
    const { office } = await createPublishedOffice(server);

    expect((await dentist.post(`/offices/${office.id}/slot-alerts`, SLOT)).status).toBe(201);
  });

  it("accepts a 21st alert once the first has ended", async () => {
    const { dentist, path } = await createDentistAtLimit();

    await advanceClockTo(server, "2027-03-02T03:00:00Z");

    expect((await dentist.post(path, SLOT)).status).toBe(201);
  });
});

describe("offersSlotAlerts in an office's availability", () => {
  const changes = {
    "a pause": ({ owner, office }) =>
      getSuccessBody(owner.patch(`/offices/${office.id}`, { status: "paused" })),
    "a block by the owner": blockDentist,
    "a block by the dentist": ({ dentist, office }) =>
      dentist.post(`/offices/${office.id}/block-owner`),
    "a suspension": ({ office }) => runOperatorCommand(server, "suspend-office", office.id),
  };

  it.each([
    [true, "a pause"],
    [true, "a block by the owner"],
    [false, "a block by the dentist"],
    [false, "a suspension"],
  ])("is %s after %s", async (expected, changeName) => {
    const context = await createCompletedBooking(server);

    await changes[changeName](context);

    const { body } = await context.dentist.get(`/offices/${context.office.id}/availability`);
    expect(body.offersSlotAlerts).toBe(expected);
  });

  it("is false after the owner deletes the account", async () => {
    const { dentist, owner, office } = await createBlockedSlotAlert(server, SLOT);

    await getSuccessBody(owner.delete("/me"));

    const { body } = await dentist.get(`/offices/${office.id}/availability`);
    expect(body.offersSlotAlerts).toBe(false);
  });
});

describe("GET /me/slot-alerts", () => {
  it("lists the earliest slot first", async () => {
    const { dentist, office } = await createBlockedSlotAlert(server, SLOT);
    await createSlotAlert(dentist, office, { date: "2027-03-09", period: "morning" });
    await createSlotAlert(dentist, office, { date: "2027-03-08", period: "evening" });

    const alerts = await listSlotAlerts(dentist);

    expect(alerts.map((alert) => alert.period)).toEqual(["evening", "morning", "afternoon"]);
  });

  it.each([
    ["2027-03-09T02:59:59Z", 1],
    ["2027-03-09T03:00:00Z", 0],
  ])("at %s lists %i alerts for 9 March in São Paulo", async (instant, expectedCount) => {
    const { dentist } = await createBlockedSlotAlert(server, SLOT);

    await advanceClockTo(server, instant);

    expect(await listSlotAlerts(dentist)).toHaveLength(expectedCount);
  });

  it("drops an alert when the office's owner deletes the account", async () => {
    const { dentist, owner } = await createBlockedSlotAlert(server, SLOT);

    await getSuccessBody(owner.delete("/me"));

    expect(await listSlotAlerts(dentist)).toEqual([]);
  });
});

describe("DELETE /me/slot-alerts/:id", () => {
  it("removes the alert", async () => {
    const { dentist, alert } = await createBlockedSlotAlert(server, SLOT);

    await getSuccessBody(dentist.delete(`/me/slot-alerts/${alert.id}`));

    expect(await listSlotAlerts(dentist)).toEqual([]);
  });

  it("keeps another dentist's alert", async () => {
    const { dentist, alert } = await createBlockedSlotAlert(server, SLOT);
    const otherDentist = await createDentist(server);

    await otherDentist.delete(`/me/slot-alerts/${alert.id}`);

    expect(await listSlotAlerts(dentist)).toEqual([alert]);
  });
});
