import { describe, expect, it } from "vitest";

import { blockPeriods, openPeriods, setSchedule } from "../../support/factories/availability";
import { runDueJobs } from "../../support/factories/clock";
import { listNotifications } from "../../support/factories/notifications";
import { createPublishedOffice } from "../../support/factories/offices";
import {
  acceptReschedule,
  createRescheduleRequest,
  withdrawReschedule,
} from "../../support/factories/reschedules";
import { createSlotAlert } from "../../support/factories/slotAlerts";
import { createDentist } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

const OLD_SLOT = { date: "2027-03-08", period: "afternoon" };
const NEW_SLOT = { date: "2027-03-09", period: "afternoon" };

async function createDentistWithAlerts(office, slots) {
  const dentist = await createDentist(server);
  for (const slot of slots) await createSlotAlert(dentist, office, slot);
  return dentist;
}

async function listNotifiedSlots(dentist) {
  await runDueJobs(server);
  return (await listNotifications(dentist, "slot_available")).map(({ slot }) => slot);
}

describe("alerts on both slots of a reschedule request", () => {
  function createRequest() {
    return createRescheduleRequest(server, { slots: [OLD_SLOT], newSlots: [NEW_SLOT] });
  }

  it.each([
    ["acceptance", OLD_SLOT, acceptReschedule],
    ["withdrawal", NEW_SLOT, withdrawReschedule],
  ])("notify after its %s only of %j", async (_outcome, expectedSlot, closeRequest) => {
    const context = await createRequest();
    const dentist = await createDentistWithAlerts(context.office, [OLD_SLOT, NEW_SLOT]);

    await closeRequest(context);

    expect(await listNotifiedSlots(dentist)).toEqual([expectedSlot]);
  });

  it("do not notify of a released slot that was blocked with keepBookings", async () => {
    const context = await createRequest();
    const dentist = await createDentistWithAlerts(context.office, [OLD_SLOT, NEW_SLOT]);
    await blockPeriods(context, OLD_SLOT.date, ["afternoon"], { keepBookings: true });

    await acceptReschedule(context);

    expect(await listNotifiedSlots(dentist)).toEqual([]);
  });
});

it("notifies only of the closed period that an opening covers", async () => {
  const context = await createPublishedOffice(server);
  await setSchedule(context, { weekdays: [{ weekday: 1, periods: ["full_day"] }] });
  const morning = { ...NEW_SLOT, period: "morning" };
  const dentist = await createDentistWithAlerts(context.office, [morning, NEW_SLOT]);

  await openPeriods(context, NEW_SLOT.date, ["afternoon"]);

  expect(await listNotifiedSlots(dentist)).toEqual([NEW_SLOT]);
});
