import type { SearchFilters } from "@meumocho/contracts";
import { expect, it } from "vitest";

import { searchBaseline } from "../../../benchmarks/baselineSearch";
import { listAllPages } from "../../support/factories/search";
import { setUpSeededServer } from "../../support/server/seededServer";

const OFFICE_COUNT = 400;

const server = setUpSeededServer(OFFICE_COUNT);

function toComparedFields({ id, lowestPriceCents, lowestPricePeriod, distanceMeters }) {
  return [id, lowestPriceCents, lowestPricePeriod, distanceMeters && Math.round(distanceMeters)];
}

it.each<SearchFilters>([
  {},
  { uf: "SP", period: "full_day" },
  { city: "São Paulo", date: "2027-03-10", period: "morning", equipment: ["wifi", "autoclave"] },
  { city: "São Paulo", neighbourhood: "bairro 3", sort: "price" },
  { date: "2027-03-26", endDate: "2027-03-28", period: "full_day" },
  { date: "2027-03-15" },
  { date: "2027-03-10", sort: "price" },
  { date: "2027-03-10", maxPriceCents: 15_000 },
  { uf: "SP", period: "evening", sort: "price", maxPriceCents: 30_000 },
  { lat: -23.5503, lng: -46.6339 },
  { lat: -23.5503, lng: -46.6339, uf: "RJ", sort: "rating" },
  { lat: -8.0631, lng: -34.8711, date: "2027-03-13", period: "evening" },
  { north: -20, south: -24, east: -43, west: -47 },
])("pages through the rows of the baseline query for %j", async (filters) => {
  const expectedRows = await searchBaseline(server.dependencies.pool, {
    viewerId: server.dentist.id,
    filters,
    now: server.clock.now(),
    limit: OFFICE_COUNT,
    offset: 0,
  });

  const cards = await listAllPages(server.dentist, "/offices", { ...filters, limit: 30 });

  expect(cards).not.toEqual([]);
  expect(cards.map(toComparedFields)).toEqual(expectedRows.map(toComparedFields));
});
