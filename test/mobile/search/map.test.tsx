import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { pressControl, setUpAppTests } from "../../support/app";
import {
  applyFilters,
  createOfficesInTwoCities,
  getCardTitles,
  openSearch,
} from "../../support/app/search";
import { createPublishedOffice } from "../../support/factories/offices";
import { searchOffices } from "../../support/factories/search";

const server = setUpAppTests();

describe("map", () => {
  it("opens a cluster on the card whose price the marker shows", async () => {
    const { owner } = await createPublishedOffice(server, { title: "Sala 1" });
    await createPublishedOffice(server, { owner, title: "Sala 2" });
    const [firstCard, secondCard] = await searchOffices(owner);
    await owner.patch(`/offices/${secondCard.id}`, {
      prices: [{ period: "morning", priceCents: 15_000 }],
    });
    await openSearch(server);
    await pressControl("Map");

    await pressControl("2 offices, from R$150");

    expect(getCardTitles()).toEqual([secondCard.title, firstCard.title]);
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
    await createOfficesInTwoCities(server);
    await openSearch(server);
    await pressControl("Map");

    await applyFilters({ city: "Campinas" });

    expect(screen.getByTestId("map").props.region).toMatchObject({
      lat: expect.closeTo(-22.9, 1),
      lng: expect.closeTo(-47.06, 1),
    });
  });

  it("searches the visible area in place of the city", async () => {
    await createOfficesInTwoCities(server);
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
