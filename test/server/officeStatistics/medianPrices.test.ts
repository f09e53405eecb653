import { describe, expect, it } from "vitest";

import { getSuccessBody } from "../../support/factories/apiClient";
import { createPublishedOffice } from "../../support/factories/offices";
import { CAMPINAS } from "../../support/factories/search";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

const FOUR_PRICES = [10_000, 12_000, 15_000, 90_000];

function publishMorning(priceCents, options = {}) {
  return createPublishedOffice(server, { prices: [{ period: "morning", priceCents }], ...options });
}

/** One owner in São Paulo for each of `amounts`. */
function publishMornings(amounts) {
  return Promise.all(amounts.map((priceCents) => publishMorning(priceCents)));
}

/** As one more owner in São Paulo, whose own morning costs R$5,000. */
async function fetchMedianPrices() {
  const { owner, office } = await publishMorning(500_000);
  return (await getSuccessBody(owner.get(`/offices/${office.id}/median-prices`))).items;
}

describe("GET /offices/:id/median-prices", () => {
  it("returns the middle price of 5 other owners", async () => {
    await publishMornings([...FOUR_PRICES, 20_000]);

    expect(await fetchMedianPrices()).toEqual([{ period: "morning", priceCents: 15_000 }]);
  });

  it("rounds the mean of the 2 middle prices half up", async () => {
    await publishMornings([...FOUR_PRICES, 20_001, 30_000]);

    expect(await fetchMedianPrices()).toEqual([{ period: "morning", priceCents: 17_501 }]);
  });

  it("is empty for 5 offices of 4 other owners", async () => {
    const [{ owner }] = await publishMornings(FOUR_PRICES);
    await publishMorning(20_000, { owner });

    expect(await fetchMedianPrices()).toEqual([]);
  });

  it("counts neither a paused office nor one in another city", async () => {
    const [{ owner, office }] = await publishMornings([...FOUR_PRICES, 20_000]);
    await owner.patch(`/offices/${office.id}`, { status: "paused" });
    await publishMorning(20_000, CAMPINAS);

    expect(await fetchMedianPrices()).toEqual([]);
  });
});
