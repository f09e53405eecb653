import { screen } from "@testing-library/react-native";

import { pressControl, setUpAppTests, waitUntilIdle } from "../../support/app";
import { applyFilters, getCardTitles, openSearch, selectSort } from "../../support/app/search";
import { blockPeriods } from "../../support/factories/availability";
import { createPublishedOffice } from "../../support/factories/offices";
import { createOwner } from "../../support/factories/users";

const server = setUpAppTests();

async function createOfficesPricedAt(pricesInReais) {
  const owner = await createOwner(server);
  for (const reais of pricesInReais) {
    const prices = [{ period: "morning", priceCents: reais * 100 }];
    await createPublishedOffice(server, { owner, title: `Sala ${reais}`, prices });
  }
}

/** On the searched date, only the evening at R$250 is free. */
async function searchPartlyBlockedDate() {
  const ownedOffice = await createPublishedOffice(server, { title: "Sala Paulista" });
  await blockPeriods(ownedOffice, "2027-03-10", ["morning", "afternoon"]);
  await openSearch(server);
  await applyFilters({ dates: ["2027-03-10"] });
}

it("lists the cheapest office first in the sort by price", async () => {
  await createOfficesPricedAt([300, 100, 400, 200]);
  await openSearch(server);

  await selectSort("Lowest price");

  expect(getCardTitles()).toEqual(["Sala 100", "Sala 200", "Sala 300", "Sala 400"]);
});

it("omits an office above the maximum price of R$150", async () => {
  await createOfficesPricedAt([150, 200]);
  await openSearch(server);
  await pressControl("Search filters");

  await pressControl("Up to R$150", "radio");
  await pressControl("Search");
  await waitUntilIdle();

  expect(getCardTitles()).toEqual(["Sala 150"]);
});

it("names the cheapest free period of the searched date on the card", async () => {
  await searchPartlyBlockedDate();

  expect(screen.getByRole("button", { name: "Sala Paulista" })).toHaveTextContent(
    /from R\$250 · Evening/,
  );
});

it("shows the card's price in the book bar of Office detail", async () => {
  await searchPartlyBlockedDate();

  await pressControl("Sala Paulista");
  await screen.findByRole("button", { name: "Book" });
  await waitUntilIdle();

  expect(screen.getByText("from R$250")).toBeOnTheScreen();
});
