import { act, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import {
  goOffline,
  pressControl,
  renderApp,
  restartApp,
  setUpAppTests,
  shareMessage,
  waitUntilIdle,
} from "../../support/app";
import { blockPeriods } from "../../support/factories/availability";
import {
  createConfirmedBooking,
  createPendingBooking,
  createRequestedBooking,
} from "../../support/factories/bookings";
import { createRescheduleRequest } from "../../support/factories/reschedules";
import { createNicknamedOffice, getChipText, openAgenda } from "./openAgenda";

const server = setUpAppTests();

function buildTuesdaySlots(period) {
  return [{ date: "2027-03-02", period }];
}

describe("a chip", () => {
  it("distinguishes a booking, a request, a reschedule request and an unpaid hold", async () => {
    const ownedOffice = await createNicknamedOffice(server);
    await createRescheduleRequest(server, {
      ...ownedOffice,
      slots: [{ date: "2027-03-06", period: "morning" }],
      newSlots: [{ date: "2027-03-07", period: "morning" }],
    });
    await createRequestedBooking(server, { ...ownedOffice, slots: buildTuesdaySlots("afternoon") });
    await createPendingBooking(server, { ...ownedOffice, slots: buildTuesdaySlots("evening") });

    await openAgenda(server, ownedOffice, "Week");

    expect(getChipText("Sala 1, Sat, Mar 6, Morning")).toBe("Booked, Ana Souza");
    expect(getChipText("Sala 1, Sun, Mar 7, Morning")).toBe("Reschedule, Ana Souza");
    expect(getChipText("Sala 1, Tue, Mar 2, Afternoon")).toBe("Request, Ana Souza");
    expect(getChipText("Sala 1, Tue, Mar 2, Evening")).toBe("Held");
  });

  it("opens its booking", async () => {
    const ownedOffice = await createNicknamedOffice(server);
    await createConfirmedBooking(server, { ...ownedOffice, slots: buildTuesdaySlots("afternoon") });
    await openAgenda(server, ownedOffice, "Week");

    await pressControl("Sala 1, Tue, Mar 2, Afternoon");

    expect(await screen.findByRole("button", { name: "WhatsApp" })).toBeOnTheScreen();
  });

  it.each([
    [[], "Blocked"],
    [["evening"], "Free"],
  ])("with the blocks %j is %s after a press", async (blockedPeriods, expected) => {
    const ownedOffice = await createNicknamedOffice(server);
    await blockPeriods(ownedOffice, "2027-03-01", blockedPeriods);
    await openAgenda(server, ownedOffice, "Day");

    await pressControl("Sala 1, Mon, Mar 1, Evening");
    await waitUntilIdle();

    expect(getChipText("Sala 1, Mon, Mar 1, Evening")).toBe(expected);
  });

  it("is blocked with one request", async () => {
    const ownedOffice = await createNicknamedOffice(server);
    const { network } = await openAgenda(server, ownedOffice, "Week");
    const previousCount = network.requests.length;

    await pressControl("Sala 1, Tue, Mar 2, Evening");
    await waitUntilIdle();

    expect(network.requests.slice(previousCount)).toEqual([
      `PATCH /offices/${ownedOffice.office.id}/blocks`,
    ]);
  });

  it("shows a block of the week view in the offline day view", async () => {
    await openAgenda(server, await createNicknamedOffice(server), "Week");
    await pressControl("Sala 1, Mon, Mar 1, Evening");
    await waitUntilIdle();
    await goOffline();

    await pressControl("Day", "tab");

    expect(getChipText("Sala 1, Mon, Mar 1, Evening")).toBe("Blocked");
  });

  it("explains that a booking stays if it was made after the agenda was read", async () => {
    const ownedOffice = await createNicknamedOffice(server);
    await openAgenda(server, ownedOffice, "Week");
    await createConfirmedBooking(server, { ...ownedOffice, slots: buildTuesdaySlots("evening") });

    await pressControl("Sala 1, Tue, Mar 2, Evening");

    expect(await screen.findByText(/^A block cancels no booking or hold/)).toBeOnTheScreen();
  });

  it("is blocked by Retry after a failed press", async () => {
    const device = await openAgenda(server, await createNicknamedOffice(server), "Day");
    const stopFailing = device.network.failRequests(/^PATCH /);
    await pressControl("Sala 1, Mon, Mar 1, Evening");
    await waitUntilIdle();
    stopFailing();

    await pressControl("Retry");
    await waitUntilIdle();

    expect(getChipText("Sala 1, Mon, Mar 1, Evening")).toBe("Blocked");
  });
});

it.each([
  ["Day", -120, "Tue, Mar 2"],
  ["Day", -20, "Mon, Mar 1"],
  ["Week", 120, "Feb 22 – 28"],
])("in the %s view, a swipe of %d points shows %s", async (mode, translationX, expected) => {
  await openAgenda(server, await createNicknamedOffice(server), mode);

  await act(async () => fireGestureHandler(getByGestureTestId("swipePager"), [{ translationX }]));

  expect(await screen.findByRole("heading", { name: expected })).toBeOnTheScreen();
});

it("labels an office that its owner paused Paused", async () => {
  const { owner, office } = await createNicknamedOffice(server);
  await owner.patch(`/offices/${office.id}`, { status: "paused" });

  await openAgenda(server, { owner }, "Day");

  expect(screen.getByText("Paused")).toBeOnTheScreen();
});

it("labels an office that the operator suspended Suspended", async () => {
  const { owner, office } = await createNicknamedOffice(server);
  await server.runOperatorCommand("suspend-office", office.id);

  await openAgenda(server, { owner }, "Day");

  expect(screen.getByText("Suspended")).toBeOnTheScreen();
});

it("shows tomorrow offline, although Calendar was never opened", async () => {
  const ownedOffice = await createNicknamedOffice(server);
  await createConfirmedBooking(server, { ...ownedOffice, slots: buildTuesdaySlots("afternoon") });
  const route = "/advertiser/profile";
  const device = await renderApp(server, { signedInAs: ownedOffice.owner, route });

  await restartApp(device, { isOffline: true, route: "/advertiser/calendar" });
  await pressControl("Day", "tab");
  await pressControl("Next day");

  expect(getChipText("Sala 1, Tue, Mar 2, Afternoon")).toBe("Booked, Ana Souza");
});

describe("sharing", () => {
  it("lists a day by period across offices, and marks a request", async () => {
    const first = await createNicknamedOffice(server);
    const second = await createNicknamedOffice(server, { owner: first.owner, nickname: "Sala 2" });
    await createRequestedBooking(server, { ...first, slots: buildTuesdaySlots("evening") });
    await createConfirmedBooking(server, { ...second, slots: buildTuesdaySlots("full_day") });
    await openAgenda(server, first, "Day");
    await pressControl("Next day");

    expect((await shareMessage("Share this day")).split("\n")).toEqual([
      "Tuesday, March 2, 2027",
      "Full day 07:00–22:00 · Sala 2 · Ana Souza",
      "Evening 18:00–22:00 · Sala 1 · Ana Souza (not confirmed yet)",
    ]);
  });

  it("ends a week with its Sunday, also without bookings", async () => {
    await openAgenda(server, await createNicknamedOffice(server), "Week");

    const paragraphs = (await shareMessage("Share this week")).split("\n\n");

    expect(paragraphs.slice(6)).toEqual(["Sunday, March 7, 2027\nNo bookings"]);
  });
});
