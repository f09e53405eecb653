import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { openSettings } from "expo-linking";
import { BackHandler } from "react-native";

import { formatDistance } from "@/helpers/search/formatDistance";

import {
  fillFields,
  pressControl,
  returnToForeground,
  setUpAppTests,
  waitUntilIdle,
} from "../../support/app";
import { applyFilters, getCardTitles, openSearch } from "../../support/app/search";
import { createPublishedOffice } from "../../support/factories/offices";
import { CAMPINAS } from "../../support/factories/search";

const server = setUpAppTests();

async function createOfficesInTwoCities() {
  const { owner } = await createPublishedOffice(server, { title: "Sala Cambuí", ...CAMPINAS });
  await createPublishedOffice(server, { owner, title: "Sala Paulista" });
}

it("requests cities for the first and the last of six quick keystrokes", async () => {
  const { device } = await openSearch(server);
  await pressControl("Search filters");
  const cityField = screen.getByLabelText("City");

  for (const text of ["s", "sa", "san", "sant", "santo", "santos"]) {
    fireEvent.changeText(cityField, text);
  }
  await screen.findByText("Santos - SP");

  expect(device.network.requests.filter((request) => request === "GET /cities")).toHaveLength(2);
});

it("keeps the suggestions for `recife` when the request for `santos` finishes later", async () => {
  const { device } = await openSearch(server);
  await pressControl("Search filters");
  const resumeFirstRequest = device.network.pauseNextRequest("GET /cities");
  await fillFields({ City: "santos" });
  await waitFor(() => expect(device.network.requests).toContain("GET /cities"));
  await fillFields({ City: "recife" });
  await screen.findByText("Recife - PE");

  resumeFirstRequest();
  await waitUntilIdle();

  expect(screen.getByText("Recife - PE")).toBeOnTheScreen();
  expect(screen.queryByText("Santos - SP")).toBeNull();
});

it("suggests Recife, PE after a search in Campinas, SP", async () => {
  await openSearch(server);
  await applyFilters({ state: "São Paulo (SP)", city: "Campinas" });
  await pressControl("Search filters");

  await fillFields({ City: "recife" });

  expect(await screen.findByText("Recife - PE")).toBeOnTheScreen();
});

describe("Near me", () => {
  it("replaces the city filter, and lists the nearest office first with distances", async () => {
    await createOfficesInTwoCities();
    await openSearch(server);
    await applyFilters({ city: "Campinas" });

    await pressControl("Near me", "checkbox");

    expect(await screen.findByText("84 km")).toBeOnTheScreen();
    expect(getCardTitles()).toEqual(["Sala Paulista", "Sala Cambuí"]);
  });

  it("writes neither the position nor a distance to storage", async () => {
    await createOfficesInTwoCities();
    await openSearch(server, { location: { position: { lat: -23.56123, lng: -46.65567 } } });

    await pressControl("Near me", "checkbox");
    await screen.findByText("84 km");
    await waitUntilIdle();

    const storedText = (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).join();
    expect(storedText).toContain("Sala Paulista");
    expect(storedText).not.toMatch(/23\.56123|46\.65567|"distanceMeters":\d/);
  });

  it("offers Settings on denial, and is hidden afterwards", async () => {
    await openSearch(server, { location: { promptAnswer: "denied" } });

    await pressControl("Near me", "checkbox");
    await pressControl("Open Settings");

    expect(openSettings).toHaveBeenCalledTimes(1);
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

  it.each([
    [499, "< 500 m"],
    [1240, "1.2 km"],
    [9960, "10 km"],
  ])("formats %d m as %s", (distanceMeters, expected) => {
    const formatter = { formatDecimal: (value, digitCount) => value.toFixed(digitCount) };

    expect(formatDistance(distanceMeters, formatter)).toBe(expected);
  });
});

describe("map", () => {
  it("shows a card for each of two offices that share a point", async () => {
    const { owner } = await createPublishedOffice(server, { title: "Sala 1" });
    const prices = [{ period: "morning", priceCents: 15_000 }];
    await createPublishedOffice(server, { owner, title: "Sala 2", prices });
    await openSearch(server);
    await pressControl("Map");

    await pressControl("2 offices, from R$150");

    expect(getCardTitles().sort()).toEqual(["Sala 1", "Sala 2"]);
  });

  it("returns to the list on Android's back button", async () => {
    await createPublishedOffice(server);
    await openSearch(server);
    const addBackListener = jest.spyOn(BackHandler, "addEventListener");
    await pressControl("Map");
    const [, handleBack] = addBackListener.mock.lastCall;

    const isHandled = await act(async () => handleBack());

    expect(isHandled).toBe(true);
    expect(screen.getByLabelText("Offices")).toBeOnTheScreen();
  });

  it("moves to the results of a new city", async () => {
    await createOfficesInTwoCities();
    await openSearch(server);
    await pressControl("Map");

    await applyFilters({ city: "Campinas" });

    expect(screen.getByTestId("map").props.region).toMatchObject({
      lat: expect.closeTo(-22.9, 1),
      lng: expect.closeTo(-47.06, 1),
    });
  });

  it("searches the visible area in place of the city", async () => {
    await createOfficesInTwoCities();
    await openSearch(server);
    await applyFilters({ city: "São Paulo" });
    await pressControl("Map");
    const bounds = { north: -22.8, south: -23, east: -47, west: -47.2 };

    await fireEventAsync(screen.getByTestId("map"), "userMove", bounds);
    await pressControl("Search this area");

    expect(await screen.findByLabelText("Sala Cambuí, from R$200")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Sala Paulista, from R$200")).not.toBeOnTheScreen();
  });
});
