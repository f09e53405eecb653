import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { openSettings } from "expo-linking";

import { pressControl, returnToForeground, setUpAppTests, waitUntilIdle } from "../../support/app";
import {
  applyFilters,
  createOfficesInTwoCities,
  getCardTitles,
  openSearch,
  selectSort,
} from "../../support/app/search";

const server = setUpAppTests();

async function searchNearMe() {
  await createOfficesInTwoCities(server);
  const { device } = await openSearch(server);
  await pressControl("Near me", "checkbox");
  await screen.findByText("84 km");
  return device;
}

describe("Near me", () => {
  it("lists the offices of every city, nearest first, in place of the city filter", async () => {
    await createOfficesInTwoCities(server);
    await openSearch(server);
    await applyFilters({ city: "Campinas" });

    await pressControl("Near me", "checkbox");

    await waitUntilIdle();
    expect(getCardTitles()).toEqual(["Sala Paulista", "Sala Cambuí"]);
  });

  it("shows a distance of 84 km for Campinas", async () => {
    await createOfficesInTwoCities(server);
    await openSearch(server);

    await pressControl("Near me", "checkbox");

    expect(await screen.findByText("84 km")).toBeOnTheScreen();
  });

  it("writes neither the position nor a distance to storage", async () => {
    await createOfficesInTwoCities(server);
    await openSearch(server, { location: { position: { lat: -23.56123, lng: -46.65567 } } });

    await pressControl("Near me", "checkbox");
    await screen.findByText("84 km");
    await waitUntilIdle();

    const storedText = (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).join();
    expect(storedText).toContain("Sala Paulista");
    expect(storedText).not.toMatch(/23\.56123|46\.65567|"distanceMeters":\d/);
  });

  it("switches off when its permission is revoked", async () => {
    const device = await searchNearMe();
    device.location.permission = "denied";

    await returnToForeground();

    await waitFor(() => expect(screen.queryByText("Current location")).toBeNull());
  });

  it("switches off with Clear filters", async () => {
    await searchNearMe();
    await pressControl("Search filters");

    await pressControl("Clear filters");
    await pressControl("Search");

    expect(await screen.findByRole("checkbox", { name: "Near me" })).not.toBeChecked();
  });

  it("is replaced by a typed city, without the state of an earlier search", async () => {
    await createOfficesInTwoCities(server);
    await openSearch(server);
    await applyFilters({ state: "Bahia (BA)" });
    await pressControl("Near me", "checkbox");
    await screen.findByText("84 km");

    await applyFilters({ city: "Campinas" });

    expect(getCardTitles()).toEqual(["Sala Cambuí"]);
  });

  it("switches on with the sort by distance", async () => {
    await openSearch(server);

    await selectSort("Nearest");

    expect(await screen.findByRole("checkbox", { name: "Near me" })).toBeChecked();
  });

  it("omits an office 84 km away in the sort by price", async () => {
    await searchNearMe();

    await selectSort("Lowest price");

    expect(getCardTitles()).toEqual(["Sala Paulista"]);
  });

  it("offers Settings on denial", async () => {
    await openSearch(server, { location: { promptAnswer: "denied" } });

    await pressControl("Near me", "checkbox");
    await pressControl("Open Settings");

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it("is hidden after a denial", async () => {
    await openSearch(server, { location: { promptAnswer: "denied" } });

    await pressControl("Near me", "checkbox");
    await pressControl("Not now");

    expect(screen.queryByText("Near me")).not.toBeOnTheScreen();
  });

  it("reappears once the permission is granted in Settings", async () => {
    const { device } = await openSearch(server, { location: { permission: "denied" } });
    device.location.permission = "granted";

    await returnToForeground();

    expect(await screen.findByRole("checkbox", { name: "Near me" })).toBeOnTheScreen();
  });

  it("stays off and says so when the phone has no position", async () => {
    await openSearch(server, { location: { position: null } });

    await pressControl("Near me", "checkbox");
    await screen.findByText("Could not find your location");
    await pressControl("Not now");

    expect(await screen.findByRole("checkbox", { name: "Near me" })).not.toBeChecked();
  });
});
