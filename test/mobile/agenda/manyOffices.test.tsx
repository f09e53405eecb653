import { screen } from "@testing-library/react-native";
import { FlatList } from "react-native";

import {
  fillFields,
  goOffline,
  pressControl,
  renderIdleApp,
  restartApp,
  setUpAppTests,
} from "../../support/app";
import { createConfirmedBooking } from "../../support/factories/bookings";
import { openCalendar } from "../calendar/openCalendar";
import { createNicknamedOffice, getChipText, openAgenda } from "./openAgenda";

const server = setUpAppTests();

/** Returns the oldest office, "Sala Z", which is the last by name too. The others are numbered. */
async function createOffices(officeCount) {
  const { owner, office } = await createNicknamedOffice(server, { nickname: "Sala Z" });
  await server.insertOfficeCopies(office.id, officeCount - 1);
  return { owner, office };
}

describe("the agenda", () => {
  it("mounts 6 of 200 offices in the week view", async () => {
    await openAgenda(server, await createOffices(200), "Week");

    expect(screen.getAllByText(/^Sala \d+$/)).toHaveLength(6);
  });

  it("finds tomorrow's booking at the last of 200 offices offline", async () => {
    const ownedOffice = await createOffices(200);
    const slots = [{ date: "2027-03-02", period: "evening" }];
    await createConfirmedBooking(server, { ...ownedOffice, slots });
    const device = await openAgenda(server, ownedOffice, "Week");

    await restartApp(device, { isOffline: true });
    await pressControl(/^Tomorrow/);
    await fillFields({ "Search by name": "sala z" });

    expect(getChipText("Sala Z, Tue, Mar 2, Evening")).toBe("Booked, Ana Souza");
  });

  it("keeps its list mounted while the next week loads", async () => {
    const device = await openAgenda(server, await createOffices(1), "Week");
    const officeHeading = screen.getByText("Sala Z");
    device.network.pauseRequests("GET /me/agenda");

    await pressControl("Next week");

    expect(officeHeading).toBeOnTheScreen();
    expect(screen.queryByText("Free")).not.toBeOnTheScreen();
  });

  it("cannot be shared while the next week loads", async () => {
    const device = await openAgenda(server, await createOffices(1), "Week");
    device.network.pauseRequests("GET /me/agenda");

    await pressControl("Next week");

    expect(screen.getByRole("button", { name: "Share this week" })).toBeDisabled();
  });

  it("shows the offline state for a week that was never loaded", async () => {
    await openAgenda(server, await createOffices(1), "Week");
    await goOffline();

    await pressControl("Next week");

    expect(screen.getByText("No connection")).toBeOnTheScreen();
  });
});

it("finds an office of the second page on My offices", async () => {
  const { owner } = await createOffices(101);
  await renderIdleApp(server, { signedInAs: owner });

  await fillFields({ "Search by name or place": "sala z" });

  expect(screen.getByText(/^Sala \w+$/)).toHaveTextContent("Sala Z");
});

it("sets no gap on My offices or the agenda, because it would defeat virtualization", async () => {
  await renderIdleApp(server, { signedInAs: (await createOffices(1)).owner });

  await pressControl(/^Tomorrow/);
  await screen.findAllByText("Free");

  const lists = screen.UNSAFE_getAllByType(FlatList);
  expect(lists.map(({ props }) => props.contentContainerStyle.gap)).toEqual([0, 0]);
});

describe("the office picker", () => {
  async function openPicker() {
    await openCalendar(server, await createOffices(21));
    await pressControl("Office");
  }

  it("lists the first 20 of 21 offices by name", async () => {
    await openPicker();

    const options = screen.getAllByRole("radio");
    expect(options).toHaveLength(20);
    expect(options[9]).toHaveAccessibleName("Sala 10");
  });

  it("lists the 21st office after Show all", async () => {
    await openPicker();

    await pressControl("Show all 21 offices");

    expect(screen.getByRole("radio", { name: "Sala Z" })).toBeOnTheScreen();
  });
});
