import { screen, within } from "@testing-library/react-native";

import { setUpAppTests } from "../support/app";
import { applyFilters, getCardTitles, openSearch } from "../support/app/search";
import { getFutureDate } from "../support/factories/bookings";
import { createPublishedOffice } from "../support/factories/offices";
import { CAMPINAS } from "../support/factories/search";

const server = setUpAppTests();

it('check 3: a search for SP, São Paulo, a date and the afternoon shows "from R$200"', async () => {
  await createPublishedOffice(server, {
    title: "Sala Paulista",
    prices: [
      { period: "morning", priceCents: 15_000 },
      { period: "afternoon", priceCents: 20_000 },
    ],
  });
  const date = await getFutureDate(server, 7);
  await openSearch(server);

  await applyFilters({
    state: "São Paulo (SP)",
    city: "São Paulo",
    dates: [date],
    period: "Afternoon",
  });

  const card = screen.getByRole("button", { name: "Sala Paulista" });
  expect(within(card).getByText("from R$200")).toBeOnTheScreen();
});

it('check 12: with location denied, "Near me" is hidden and state and city search works', async () => {
  const { owner } = await createPublishedOffice(server, { title: "Sala Paulista" });
  await createPublishedOffice(server, { owner, title: "Sala Cambuí", ...CAMPINAS });
  await openSearch(server, { location: { permission: "denied" } });

  await applyFilters({ state: "São Paulo (SP)", city: "Campinas" });

  expect(screen.queryByText("Near me")).not.toBeOnTheScreen();
  expect(getCardTitles()).toEqual(["Sala Cambuí"]);
});
