import { beforeAll, expect, it } from "vitest";

import { searchTitles } from "../../support/factories/search";
import { setUpUpgradedServer } from "./upgradedServer";

const server = setUpUpgradedServer(beforeAll);

it("finds the offices of 0.1.0 by neighbourhood in the order by price", async () => {
  const query = { city: "São Paulo", neighbourhood: "bela vista", sort: "price" };

  expect(await searchTitles(server.users.ana, query)).toEqual([
    "Consultório na Paulista",
    "Sala da Marta",
  ]);
});
