import { screen } from "@testing-library/react-native";

import { pressControl, renderApp, setUpAppTests, waitUntilIdle } from "../../support/app";
import {
  getAvailablePeriods,
  openPeriods,
  setSchedule,
} from "../../support/factories/availability";
import { openCalendar } from "../calendar/openCalendar";
import { createNicknamedOffice } from "./openAgenda";

const server = setUpAppTests();

const SATURDAY = "2027-03-06";

async function createClosedOffice(options) {
  const ownedOffice = await createNicknamedOffice(server, options);
  await setSchedule(ownedOffice, { weekdays: [] });
  return ownedOffice;
}

async function openSaturdaySheet(ownedOffice) {
  await openCalendar(server, ownedOffice);
  await pressControl("Saturday, March 6, 2027");
}

it.each([
  ["month", 3, [["Calendar", "tab"], ["Saturday, March 6, 2027"]]],
  ["week", 4, [["Calendar", "tab"], ["Week", "tab"], ["Sala 1, Sat, Mar 6, Morning"]]],
])(
  "opens a Saturday morning through the %s view in %d taps",
  async (_mode, _tapCount, dateTaps) => {
    const { owner, office } = await createClosedOffice();
    await renderApp(server, { signedInAs: owner });
    const taps = [...dateTaps, ["Open only on this day Morning"]];

    for (const [name, role] of taps) await pressControl(name, role);
    await screen.findByText("Free, open only on this day");

    expect(await getAvailablePeriods(owner, office, SATURDAY)).toEqual(["morning"]);
  },
);

it("keeps a period that another phone opened after the calendar was read", async () => {
  const { owner, office } = await createClosedOffice();
  await openSaturdaySheet({ owner });
  await openPeriods({ owner, office }, SATURDAY, ["evening"]);

  await pressControl("Open only on this day Morning");
  await waitUntilIdle();

  expect(await getAvailablePeriods(owner, office, SATURDAY)).toEqual(["morning", "evening"]);
});

it("closes one period of an opening", async () => {
  const { owner, office } = await createClosedOffice();
  await openPeriods({ owner, office }, SATURDAY, ["morning", "evening"]);
  await openSaturdaySheet({ owner });

  await pressControl("Close again Morning");
  await waitUntilIdle();

  expect(await getAvailablePeriods(owner, office, SATURDAY)).toEqual(["evening"]);
});

it("opens the full day from one period if only the full day has a price", async () => {
  const prices = [{ period: "full_day", priceCents: 50_000 }];
  const { owner, office } = await createClosedOffice({ prices });
  await openSaturdaySheet({ owner });

  await pressControl("Open only on this day Morning");
  await waitUntilIdle();

  expect(await getAvailablePeriods(owner, office, SATURDAY)).toEqual(["full_day"]);
});

it("offers no opening for a period without a price", async () => {
  const prices = [{ period: "morning", priceCents: 20_000 }];

  await openSaturdaySheet(await createClosedOffice({ prices }));

  expect(screen.getAllByText("Open only on this day")).toHaveLength(1);
});

it("clears the error of a failed opening after a block succeeds", async () => {
  const ownedOffice = await createClosedOffice();
  await openPeriods(ownedOffice, SATURDAY, ["evening"]);
  const { network } = await openCalendar(server, ownedOffice);
  await pressControl("Saturday, March 6, 2027");
  network.failRequests(/openings$/);
  await pressControl("Open only on this day Morning");
  await screen.findByRole("alert");

  await pressControl("Block full day");
  await waitUntilIdle();

  expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
});

it("says why a period of today cannot be opened", async () => {
  await openCalendar(server, await createClosedOffice());

  await pressControl(/Monday, March 1, 2027/);

  expect(screen.getByText(/because bookings start tomorrow/)).toBeOnTheScreen();
});
