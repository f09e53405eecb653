// The numbered planner assumptions of server/src/modules/search/searchQuery.ts.
import type { SearchQuery } from "@meumocho/contracts";
import { searchOffices } from "@meumocho/server/modules/search/searchOffices";
import { resolveSearchScope } from "@meumocho/server/modules/search/searchScope";
import pg from "pg";
import { describe, expect, it, vi } from "vitest";

import { setUpSeededServer } from "../../support/server/seededServer";

const server = setUpSeededServer(1000);

const PRACA_DA_SE = { lat: -23.5503, lng: -46.6339 };
const HALF_PAST_MIDNIGHT_IN_BRASILIA = new Date("2027-03-02T03:30:00Z");

function sumOfficeRows(node) {
  const rowsPerLoop = node["Actual Rows"] + (node["Rows Removed by Filter"] ?? 0);
  const ownRowCount = node["Relation Name"] === "offices" ? rowsPerLoop * node["Actual Loops"] : 0;
  return (node.Plans ?? []).reduce((sum, child) => sum + sumOfficeRows(child), ownRowCount);
}

/** The number of `offices` rows that PostgreSQL reads for a page of 5. */
async function countReadOffices(filters: Partial<SearchQuery>, now = server.clock.now()) {
  const { db, pool } = server.dependencies;
  const querySpy = vi.spyOn(pg.Client.prototype, "query");
  const query = { date: "2027-03-10", ...filters, limit: 5 };
  await searchOffices(db, { viewerId: server.dentist.id, query, now, origin: "" });
  const call = querySpy.mock.calls.find(([text]) => String(text).includes("sort_value"));
  if (!call) return 0;

  const { rows } = await pool.query(`explain (analyze, format json) ${call[0]}`, call[1]);
  return sumOfficeRows(rows[0]["QUERY PLAN"][0].Plan);
}

describe("a search of 1,000 offices", () => {
  it("reads under 30 in the order by rating (assumption 1)", async () => {
    expect(await countReadOffices({ uf: "SP" })).toBeLessThan(30);
  });

  it("reads under 30 in the order by distance (assumption 2)", async () => {
    expect(await countReadOffices(PRACA_DA_SE)).toBeLessThan(30);
  });

  it("reads under 30 in the order by price (assumption 3)", async () => {
    expect(await countReadOffices({ city: "São Paulo", sort: "price" })).toBeLessThan(30);
  });

  it("reads none for a maxPriceCents below every price of the period", async () => {
    expect(
      await countReadOffices({ ...PRACA_DA_SE, period: "full_day", maxPriceCents: 15_000 }),
    ).toBe(0);
  });

  it("reads none in SP for today at 00:30 in Brasília", async () => {
    const filters = { uf: "SP", date: "2027-03-02" } as const;

    expect(await countReadOffices(filters, HALF_PAST_MIDNIGHT_IN_BRASILIA)).toBe(0);
  });

  it("skips the longitudes east of 49.3° W for today at 00:30 in Brasília", () => {
    const scope = resolveSearchScope({ date: "2027-03-02" }, null, HALF_PAST_MIDNIGHT_IN_BRASILIA);

    expect(scope.bookableRegion.east).toBeCloseTo(-49.3, 1);
  });
});
