import { fireEvent, fireEventAsync, screen, waitFor, within } from "@testing-library/react-native";

import { pressControl, restartApp, setUpAppTests, waitUntilIdle } from "../../support/app";
import { applyFilters, getCardTitles, openSearch, typeLocation } from "../../support/app/search";
import { createPublishedOffice } from "../../support/factories/offices";
import { MANAUS } from "../../support/factories/search";

const server = setUpAppTests();

async function searchSuggestion(text, suggestion) {
  await pressControl("Search filters");
  await typeLocation(text);
  await fireEventAsync.press(
    await within(await screen.findByLabelText("Suggestions")).findByText(suggestion),
  );
  await pressControl("Search");
  await waitUntilIdle();
}

it("requests locations for the first and the last of six quick keystrokes", async () => {
  const { device } = await openSearch(server);
  await pressControl("Search filters");
  const cityField = screen.getByLabelText("City or neighbourhood");

  for (const text of ["s", "sa", "san", "sant", "santo", "santos"]) {
    fireEvent.changeText(cityField, text);
  }
  await screen.findByText("Santos - SP");

  expect(device.network.requests.filter((request) => request === "GET /locations")).toHaveLength(2);
});

it("keeps the suggestions for `recife` when the request for `santos` finishes later", async () => {
  const { device } = await openSearch(server);
  await pressControl("Search filters");
  const resumeFirstRequest = device.network.pauseNextRequest("GET /locations");
  await typeLocation("santos");
  await waitFor(() => expect(device.network.requests).toContain("GET /locations"));
  await typeLocation("recife");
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

  await typeLocation("recife");

  expect(await screen.findByText("Recife - PE")).toBeOnTheScreen();
});

it("keeps the chosen state when another city is typed", async () => {
  await openSearch(server);
  await applyFilters({ state: "Minas Gerais (MG)", city: "Uberaba" });
  await pressControl("Search filters");

  await typeLocation("Viçosa");

  expect(screen.getByLabelText("State")).toHaveAccessibilityValue({ text: "Minas Gerais (MG)" });
});

it("lists only the offices of a picked neighbourhood", async () => {
  const { owner } = await createPublishedOffice(server);
  await createPublishedOffice(server, {
    owner,
    title: "Sala Mariana",
    neighbourhood: "Vila Mariana",
  });
  await openSearch(server);

  await searchSuggestion("vila mari", "Vila Mariana, São Paulo - SP");

  expect(getCardTitles()).toEqual(["Sala Mariana"]);
});

it("offers an earlier location as a recent choice after a restart", async () => {
  const { device } = await openSearch(server);
  await searchSuggestion("recife", "Recife - PE");
  await pressControl("Clear filters");
  await restartApp(device);
  await pressControl("Search filters");

  await pressControl("Recent: Recife - PE");

  expect(screen.getByLabelText("City or neighbourhood")).toHaveDisplayValue("Recife");
});

describe("a city that is not recognised", () => {
  it("is named, with the chosen state, in place of the empty results", async () => {
    await openSearch(server);

    await applyFilters({ state: "Rio de Janeiro (RJ)", city: "Parati" });

    expect(screen.getByText("We could not find the city “Parati” in RJ")).toBeOnTheScreen();
  });

  it("is replaced by the similar name that the user picks", async () => {
    await createPublishedOffice(server, { title: "Sala Manaus", ...MANAUS });
    await openSearch(server);
    await applyFilters({ city: "Manaos" });

    await pressControl("Manaus - AM");

    await waitFor(() => expect(getCardTitles()).toEqual(["Sala Manaus"]));
  });
});

describe("the first results of a dentist with a CRO from SP", () => {
  async function createOfficesInTwoStates() {
    const { owner } = await createPublishedOffice(server, { title: "Sala Paulista" });
    await createPublishedOffice(server, { owner, title: "Sala Manaus", ...MANAUS });
  }

  it("come from SP", async () => {
    await createOfficesInTwoStates();

    await openSearch(server);

    expect(getCardTitles()).toEqual(["Sala Paulista"]);
  });

  it("come from every state if SP has no office", async () => {
    await createPublishedOffice(server, { title: "Sala Manaus", ...MANAUS });

    await openSearch(server);

    await waitFor(() => expect(getCardTitles()).toEqual(["Sala Manaus"]));
  });

  it("come from every state after the filter's removal and a restart", async () => {
    await createOfficesInTwoStates();
    const { device } = await openSearch(server);
    await pressControl("Remove filter: São Paulo (SP)");

    await restartApp(device);

    await waitFor(() => expect(getCardTitles()).toHaveLength(2));
  });

  it("do not restrict a typed city to SP", async () => {
    await createOfficesInTwoStates();
    await openSearch(server);

    await applyFilters({ city: "Manaus" });

    expect(getCardTitles()).toEqual(["Sala Manaus"]);
  });
});
