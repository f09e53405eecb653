import { slotAlertJob } from "@meumocho/server/modules/slotAlerts/slotAlertJob";
import { describe, expect, it } from "vitest";

import { getSuccessBody } from "../../support/factories/apiClient";
import { blockPeriods, openPeriods, setSchedule } from "../../support/factories/availability";
import { createConfirmedBooking, createPendingBooking } from "../../support/factories/bookings";
import { advanceClock, advanceClockTo, runDueJobs } from "../../support/factories/clock";
import { listNotifications, registerDevice } from "../../support/factories/notifications";
import { createPublishedOffice } from "../../support/factories/offices";
import {
  createBlockedSlotAlert,
  createSlotAlert,
  listSlotAlerts,
} from "../../support/factories/slotAlerts";
import { createDentist } from "../../support/factories/users";
import { restrictPayoutAccount } from "../../support/server/payoutAccounts";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();
const SLOT = { date: "2027-03-09", period: "afternoon" };
const MONDAYS_ONLY = { weekdays: [{ weekday: 1, periods: ["full_day"] }] };

function updateOffice({ owner, office }, changes) {
  return getSuccessBody(owner.patch(`/offices/${office.id}`, changes));
}

function unblockSlot(ownedOffice) {
  return blockPeriods(ownedOffice, SLOT.date, []);
}

async function pollNotifications(dentist) {
  await runDueJobs(server);
  return listNotifications(dentist, "slot_available");
}

describe("slot_available", () => {
  it.each([
    {
      cause: "a cancellation",
      close: (context) => createConfirmedBooking(server, { ...context, slots: [SLOT] }),
      open: (_context, { dentist, booking }) => dentist.post(`/bookings/${booking.id}/cancel`),
    },
    {
      cause: "the end of a hold",
      close: (context) => createPendingBooking(server, { ...context, slots: [SLOT] }),
      open: () => advanceClock(server, { minutes: 30 }),
    },
    {
      cause: "an unblock",
      close: (context) => blockPeriods(context, SLOT.date, ["full_day"]),
      open: unblockSlot,
    },
    {
      cause: "a schedule change",
      close: (context) => setSchedule(context, MONDAYS_ONLY),
      open: (context) => setSchedule(context, {}),
    },
    {
      cause: "an opening",
      close: (context) => setSchedule(context, MONDAYS_ONLY),
      open: (context) => openPeriods(context, SLOT.date, [SLOT.period]),
    },
    {
      cause: "a new price",
      close: (context) => updateOffice(context, { priceChanges: { afternoon: null } }),
      open: (context) => updateOffice(context, { priceChanges: { afternoon: 20_000 } }),
    },
    {
      cause: "publishing a paused office",
      close: (context) => updateOffice(context, { status: "paused" }),
      open: (context) => updateOffice(context, { status: "published" }),
    },
    {
      cause: "payout verification",
      close: ({ owner }) => restrictPayoutAccount(server, owner),
      open: ({ owner }) => owner.post(`/dev/payout-accounts/${owner.user.payoutAccountId}/verify`),
    },
  ])("is sent after $cause, and not before", async ({ close, open }) => {
    const context = await createPublishedOffice(server);
    const closeResult = await close(context);
    const dentist = await createDentist(server);
    await createSlotAlert(dentist, context.office, SLOT);
    expect(await pollNotifications(dentist)).toEqual([]);

    await open(context, closeResult);

    expect(await pollNotifications(dentist)).toHaveLength(1);
  });

  it("names the office and the slot in the inbox", async () => {
    const context = await createBlockedSlotAlert(server, SLOT);

    await unblockSlot(context);

    expect(await pollNotifications(context.dentist)).toMatchObject([
      {
        officeId: context.office.id,
        bookingId: null,
        slot: { date: "2027-03-09", period: "afternoon" },
        title: "O período que você queria vagou",
        body: "Já dá para reservar Consultório na Paulista (9 de março, tarde). O período fica com quem reservar primeiro.",
      },
    ]);
  });

  it("carries the office and the slot in the push message", async () => {
    const context = await createBlockedSlotAlert(server, SLOT);
    await registerDevice(context.dentist, "phone");

    await unblockSlot(context);
    await runDueJobs(server);

    expect(server.pushSender.messages.map((message) => message.data)).toEqual([
      { officeId: context.office.id, date: "2027-03-09", period: "afternoon" },
    ]);
  });

  it("ends its alert", async () => {
    const context = await createBlockedSlotAlert(server, SLOT);

    await unblockSlot(context);
    await runDueJobs(server);

    expect(await listSlotAlerts(context.dentist)).toEqual([]);
  });

  it("is sent once when three instances process the alert together", async () => {
    const context = await createBlockedSlotAlert(server, SLOT);
    await unblockSlot(context);

    await Promise.all(
      [1, 2, 3].map(() => slotAlertJob.process(server.dependencies, context.alert.id)),
    );

    expect(await pollNotifications(context.dentist)).toHaveLength(1);
  });

  it("is not sent if the slot is unavailable again when the alert is processed", async () => {
    const { dentist, alert } = await createBlockedSlotAlert(server, SLOT);

    await slotAlertJob.process(server.dependencies, alert.id);

    expect(await listSlotAlerts(dentist)).toEqual([alert]);
  });

  it("is not sent for a full day whose evening is still blocked", async () => {
    const context = await createBlockedSlotAlert(server, { ...SLOT, period: "full_day" });

    await blockPeriods(context, SLOT.date, ["evening"]);

    expect(await pollNotifications(context.dentist)).toEqual([]);
  });

  it("is not sent on the slot's own date", async () => {
    const context = await createPublishedOffice(server);
    await updateOffice(context, { status: "paused" });
    const dentist = await createDentist(server);
    await createSlotAlert(dentist, context.office, SLOT);
    await advanceClockTo(server, "2027-03-09T02:59:59Z");
    await updateOffice(context, { status: "published" });

    await advanceClock(server, { seconds: 1 });

    expect(await pollNotifications(dentist)).toEqual([]);
  });

  it("is not sent to a user who removed the dentist role", async () => {
    const context = await createBlockedSlotAlert(server, SLOT);
    await getSuccessBody(context.dentist.patch("/me", { roles: ["dentist", "advertiser"] }));
    await getSuccessBody(context.dentist.delete("/me/roles/dentist"));

    await unblockSlot(context);

    expect(await pollNotifications(context.dentist)).toEqual([]);
  });

  it.each([
    ["dentist", "owner"],
    ["owner", "dentist"],
  ])("is not sent when the %s has blocked the %s", async (blocker, blocked) => {
    const context = await createBlockedSlotAlert(server, SLOT);
    await server.dependencies.pool.query(
      "insert into user_blocks (blocker_id, blocked_id, created_at) values ($1, $2, now())",
      [context[blocker].user.id, context[blocked].user.id],
    );

    await unblockSlot(context);

    expect(await pollNotifications(context.dentist)).toEqual([]);
  });

  it("is sent by the second poll when 600 unavailable alerts come first", async () => {
    const context = await createBlockedSlotAlert(server, { ...SLOT, date: "2027-08-20" });
    const pausedOffice = await updateOffice(await createPublishedOffice(server), {
      status: "paused",
    });
    await server.dependencies.pool.query(
      `insert into slot_alerts (user_id, office_id, date, period, created_at, expires_at)
       select $1, office_id, date '2027-03-02' + n, period, now(), date '2027-03-02' + n
       from period_prices, generate_series(1, 150) as n where office_id = $2`,
      [context.dentist.user.id, pausedOffice.id],
    );
    await blockPeriods(context, "2027-08-20", []);

    await runDueJobs(server);

    expect(await pollNotifications(context.dentist)).toHaveLength(1);
  });
});
