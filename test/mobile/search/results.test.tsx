import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import {
  goOnline,
  pressControl,
  restartApp,
  setUpAppTests,
  waitUntilIdle,
} from "../../support/app";
import {
  applyFilters,
  createOfficesInTwoCities,
  getCardTitles,
  openSearch,
  typeLocation,
} from "../../support/app/search";
import { getFutureDate } from "../../support/factories/bookings";
import { advanceClock } from "../../support/factories/clock";
import { createPublishedOffice } from "../../support/factories/offices";
import { createOwner } from "../../support/factories/users";

const server = setUpAppTests();

describe("filters", () => {
  it("fills in the state from the suggestion for `sao paulo`", async () => {
    await openSearch(server);
    await pressControl("Search filters");

    await typeLocation("sao paulo");
    await pressControl("São Paulo - SP");

    expect(screen.getByLabelText("State")).toHaveAccessibilityValue({ text: "São Paulo (SP)" });
  });

  it("keeps the equipment filter after a restart", async () => {
    await createOfficesInTwoCities(server);
    const { device } = await openSearch(server);
    await applyFilters({ equipment: ["Microscope"] });

    await restartApp(device);
    await waitUntilIdle();

    expect(getCardTitles()).toEqual(["Sala Cambuí"]);
  });

  it("removes one filter with its chip and keeps the others", async () => {
    await createOfficesInTwoCities(server);
    await openSearch(server);
    await applyFilters({ city: "sao paulo", equipment: ["Microscope"] });

    await pressControl("Remove filter: Microscope");

    await waitFor(() => expect(getCardTitles()).toEqual(["Sala Paulista"]));
  });

  it("offers to clear the filters when nothing matches", async () => {
    await createOfficesInTwoCities(server);
    await openSearch(server);
    await applyFilters({ city: "Recife" });

    await pressControl("Clear filters");

    await waitFor(() => expect(getCardTitles()).toHaveLength(2));
  });

  it("names the month once in the chip of 4 to 7 March", async () => {
    await openSearch(server);

    await applyFilters({ dates: ["2027-03-04", "2027-03-07"] });

    expect(screen.getByLabelText("Remove filter: Mar 4 – 7")).toBeOnTheScreen();
  });

  it("drops a saved date that has passed", async () => {
    await createOfficesInTwoCities(server);
    const { device } = await openSearch(server);
    await applyFilters({ dates: [await getFutureDate(server, 3)] });
    await advanceClock(server, { days: 5 });

    await restartApp(device);
    await waitUntilIdle();

    expect(getCardTitles()).toHaveLength(2);
    expect(screen.getByText("Any date · Any period")).toBeOnTheScreen();
  });
});

describe("results", () => {
  it("opens an office with the searched dates and period", async () => {
    const { office } = await createOfficesInTwoCities(server);
    const date = await getFutureDate(server, 3);
    const endDate = await getFutureDate(server, 6);
    await openSearch(server);
    await applyFilters({ dates: [date, endDate], period: "Evening" });
    const navigate = jest.spyOn(router, "navigate");

    await pressControl("Sala Paulista");

    expect(navigate).toHaveBeenCalledWith({
      pathname: "/offices/[id]",
      params: { id: office.id, date, endDate, period: "evening" },
    });
  });

  it("lists a newly published office on Search with unchanged filters", async () => {
    const { owner } = await createPublishedOffice(server);
    await openSearch(server);
    await createPublishedOffice(server, { owner });

    await applyFilters({});

    expect(getCardTitles()).toHaveLength(2);
  });

  it("keeps the filters after a 500, and lists their results on Retry", async () => {
    await createPublishedOffice(server, { title: "Sala Paulista" });
    const { device } = await openSearch(server);
    const stopFailing = device.network.failRequests("GET /offices");
    await applyFilters({ period: "Evening" });
    stopFailing();

    await pressControl("Retry");

    expect(await screen.findByText("from R$250")).toBeOnTheScreen();
  });

  it("loads the 21st office at the end of the first page", async () => {
    const owner = await createOwner(server);
    await Promise.all(Array.from({ length: 21 }, () => createPublishedOffice(server, { owner })));
    await openSearch(server);

    await fireEventAsync(screen.getByLabelText("Offices"), "endReached");

    await waitFor(() => expect(screen.getByLabelText("Offices").props.data).toHaveLength(21));
  });

  it("shows the last results with the search disabled after an offline restart", async () => {
    await createOfficesInTwoCities(server);
    const { device } = await openSearch(server);

    await restartApp(device, { isOffline: true });

    expect(await screen.findByRole("button", { name: "Search filters" })).toBeDisabled();
    expect(getCardTitles()).toHaveLength(2);
  });

  it("refetches the search on reconnection", async () => {
    await createOfficesInTwoCities(server);
    await openSearch(server, { isOffline: true });

    await goOnline();

    await waitFor(() => expect(getCardTitles()).toHaveLength(2));
    expect(screen.getByRole("button", { name: "Search filters" })).toBeEnabled();
  });
});
