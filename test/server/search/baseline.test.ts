import { expect, it } from "vitest";

import { searchBaseline } from "../../../benchmarks/baselineSearch";
import { seedDatabase } from "../../../benchmarks/seed/seedDatabase";
import { listAllPages } from "../../support/factories/search";
import { createDentist } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

const FILTER_COMBINATIONS = [
  {},
  { uf: "SP", period: "full_day" },
  { city: "São Paulo", date: "2027-03-10", period: "morning", equipment: ["wifi", "autoclave"] },
  { date: "2027-03-26", endDate: "2027-03-28", period: "full_day" },
  { date: "2027-03-15" },
  { lat: -23.5503, lng: -46.6339 },
  { lat: -8.0631, lng: -34.8711, date: "2027-03-13", period: "evening" },
  { north: -20, south: -24, east: -43, west: -47 },
];

function toComparedFields({ id, lowestPriceCents, distanceMeters }) {
  return { id, lowestPriceCents, distanceMeters: distanceMeters && Math.round(distanceMeters) };
}

it("pages through the rows of the baseline query on 400 seeded offices", async () => {
  await seedDatabase(server.dependencies.config.DATABASE_URL, 400, server.clock.now());
  const dentist = await createDentist(server);

  for (const filters of FILTER_COMBINATIONS) {
    const request = {
      viewerId: dentist.id,
      filters,
      now: server.clock.now(),
      limit: 400,
      offset: 0,
    };
    const expectedRows = await searchBaseline(server.dependencies.pool, request);

    const cards = await listAllPages(dentist, "/offices", { ...filters, limit: 30 });

    expect(cards, JSON.stringify(filters)).not.toEqual([]);
    expect(cards.map(toComparedFields), JSON.stringify(filters)).toEqual(
      expectedRows.map(toComparedFields),
    );
  }
});
