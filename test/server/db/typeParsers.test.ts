import { sql } from "kysely";
import { expect, it } from "vitest";

import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

it.each(["UTC", "America/Sao_Paulo", "Asia/Kolkata"])(
  "reads a timestamp from a session in the time zone %s",
  async (timeZone) => {
    const { rows } = await server.dependencies.db.transaction().execute(async (transaction) => {
      await sql`select set_config('timezone', ${timeZone}, true)`.execute(transaction);
      return sql`select timestamptz '2027-03-01 01:00:00.05Z' as instant`.execute(transaction);
    });

    expect(rows[0].instant.toISOString()).toBe("2027-03-01T01:00:00.050Z");
  },
);

it("reads a text array with quoted elements", async () => {
  const { rows } = await server.dependencies.pool.query(`select array['a', 'b, "c"', ''] as texts`);

  expect(rows[0].texts).toEqual(["a", 'b, "c"', ""]);
});
