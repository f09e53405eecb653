import { screen } from "@testing-library/react-native";

import {
  firePushMessage,
  pressControl,
  renderApp,
  setUpAppTests,
  waitUntilIdle,
} from "../../support/app";
import { blockPeriods } from "../../support/factories/availability";
import { createConfirmedBooking } from "../../support/factories/bookings";
import { runDueJobs } from "../../support/factories/clock";
import { listNotifications } from "../../support/factories/notifications";
import { createPublishedOffice } from "../../support/factories/offices";
import { createBlockedSlotAlert, listSlotAlerts } from "../../support/factories/slotAlerts";
import { createDentist } from "../../support/factories/users";

const server = setUpAppTests();
const SLOT = { date: "2027-03-09", period: "afternoon" } as const;
const ALERT_ACTION = "Tell me if it frees up";

async function openAlertSheet(closeSlots) {
  const ownedOffice = await createPublishedOffice(server);
  await closeSlots(ownedOffice);
  const dentist = await createDentist(server);
  const route = `/offices/${ownedOffice.office.id}`;
  await renderApp(server, { signedInAs: dentist, route });
  await pressControl(ALERT_ACTION);
  return { ...ownedOffice, dentist };
}

async function unblockDate(ownedOffice, date: string = SLOT.date) {
  await blockPeriods(ownedOffice, date, []);
  await runDueJobs(server);
}

describe("Office detail", () => {
  it("registers the phone for the push message of a first alert", async () => {
    const context = await openAlertSheet((office) =>
      blockPeriods(office, "2027-03-02", ["evening"]),
    );

    await pressControl("Evening", "switch");
    await waitUntilIdle();
    await unblockDate(context, "2027-03-02");

    expect((await context.dentist.get("/dev/pushes")).body).toMatchObject([
      { data: { officeId: context.office.id, date: "2027-03-02", period: "evening" } },
    ]);
  });

  it("creates an alert on a date with no available period", async () => {
    const { dentist } = await openAlertSheet((office) =>
      blockPeriods(office, SLOT.date, ["full_day"]),
    );

    await pressControl("Tuesday, March 9, 2027");
    await pressControl("Afternoon", "switch");

    await screen.findByText("Alert on");
    expect(await listSlotAlerts(dentist)).toMatchObject([SLOT]);
  });

  it("turns an alert of a paused office on and off again", async () => {
    const { dentist } = await openAlertSheet(({ owner, office }) =>
      owner.patch(`/offices/${office.id}`, { status: "paused" }),
    );
    await pressControl("Morning", "switch");
    await screen.findByText("My alerts (1 of 20)");

    await pressControl("Morning", "switch");

    await screen.findByText("My alerts (0 of 20)");
    expect(await listSlotAlerts(dentist)).toEqual([]);
  });

  it("offers no alert at a suspended office", async () => {
    const { dentist, office } = await createConfirmedBooking(server);
    await server.runOperatorCommand("suspend-office", office.id);

    await renderApp(server, { signedInAs: dentist, route: `/offices/${office.id}` });

    await screen.findByRole("heading", { name: "Availability" });
    await waitUntilIdle();
    expect(screen.queryByText(ALERT_ACTION)).toBeNull();
  });

  it("offers no alert for the dentist's own booking", async () => {
    const { dentist, office } = await createConfirmedBooking(server);

    await renderApp(server, { signedInAs: dentist, route: `/offices/${office.id}` });

    await screen.findByRole("checkbox", { name: "Morning" });
    expect(screen.queryByText(ALERT_ACTION)).toBeNull();
  });

  it("offers no alert under the dentist's own booking although another date is blocked", async () => {
    const { dentist, owner, office } = await createConfirmedBooking(server);
    await blockPeriods({ owner, office }, SLOT.date, [SLOT.period]);

    await renderApp(server, {
      signedInAs: dentist,
      route: `/offices/${office.id}?date=2027-03-08`,
    });

    await screen.findByRole("heading", { name: "Monday, March 8, 2027" });
    expect(screen.queryByText(ALERT_ACTION)).toBeNull();
  });
});

describe("a slot_available notification", () => {
  function findSelectedPeriod() {
    return screen.findByRole("checkbox", { name: "Afternoon", checked: true });
  }

  it("opens the office with the slot selected from the inbox", async () => {
    const context = await createBlockedSlotAlert(server, SLOT);
    await unblockDate(context);
    await renderApp(server, { signedInAs: context.dentist, route: "/dentist/notifications" });

    await pressControl(/Consultório na Paulista/);

    await findSelectedPeriod();
    expect(screen.getByRole("heading", { name: "Tuesday, March 9, 2027" })).toBeOnTheScreen();
  });

  it("selects the slot when its push message is tapped over the office's stale calendar", async () => {
    const { dentist, owner, office } = await createBlockedSlotAlert(server, SLOT);
    const route = `/offices/${office.id}?date=2027-03-09&period=afternoon`;
    const device = await renderApp(server, { signedInAs: dentist, route });
    await pressControl("Morning", "checkbox");
    await unblockDate({ owner, office });

    const availableSlot = { officeId: office.id, ...SLOT };
    await firePushMessage(device, { wasTapped: true, bookingId: null, availableSlot });

    expect(await findSelectedPeriod()).toBeOnTheScreen();
  });

  it("is marked as read when its push message launches the app", async () => {
    const { dentist, owner, office } = await createBlockedSlotAlert(server, SLOT);
    await unblockDate({ owner, office });

    const tappedMessage = { bookingId: null, availableSlot: { officeId: office.id, ...SLOT } };
    await renderApp(server, { signedInAs: dentist, tappedMessage });

    await findSelectedPeriod();
    await waitUntilIdle();
    expect(await listNotifications(dentist, "slot_available")).toMatchObject([
      { readAt: expect.any(String) },
    ]);
  });

  it("shows the slot as just taken if another dentist has booked it", async () => {
    const { dentist, owner, office } = await createBlockedSlotAlert(server, SLOT);
    await unblockDate({ owner, office });
    await createConfirmedBooking(server, { owner, office, slots: [SLOT] });
    await renderApp(server, { signedInAs: dentist, route: "/dentist/notifications" });

    await pressControl(/Consultório na Paulista/);

    expect(await screen.findByText("This period was just taken")).toBeOnTheScreen();
  });
});

it("opens the list of alerts from Profile, with the limit", async () => {
  const { dentist } = await createBlockedSlotAlert(server, SLOT);
  await renderApp(server, { signedInAs: dentist, route: "/dentist/profile" });

  await pressControl("Period alerts");

  expect(await screen.findByText(/^1 of 20 alerts/)).toBeOnTheScreen();
});
