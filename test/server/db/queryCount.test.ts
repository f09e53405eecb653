import { endpoints } from "@meumocho/contracts";
import { expect, it } from "vitest";

import { LARGE_OWNER_EMAIL } from "../../../benchmarks/seed/seedDatabase";
import { TEST_LOGINS } from "../../../dev/server/testLogins";
import { getSuccessBody } from "../../support/factories/apiClient";
import { logIn } from "../../support/factories/users";
import { setUpSeededServer } from "../../support/server/seededServer";
import { collectSqlStatements } from "../../support/server/sqlStatements";

const server = setUpSeededServer(200);

/** Each list reads the parameters that it knows. */
const QUERY = { role: "advertiser", month: "2027-02", q: "sa", city: "São Paulo" };

const LIST_PATHS = Object.values(endpoints)
  .filter((endpoint) => endpoint.query?.shape.limit)
  .map((endpoint) => endpoint.path);

/** Adds rows to the large owner's lists that the benchmark seed leaves empty. */
async function seedFullLists() {
  const owner = await logIn(server, LARGE_OWNER_EMAIL, TEST_LOGINS.owner.password);
  const { rows } = await server.dependencies.pool.query(
    `with new_favourites as (insert into favourites select $1, id, now() from offices),
       new_users as (
         insert into users (full_name, email, phone, language, created_at)
         select '', n, '', 'en', now() from generate_series(1, 20) as n returning id
       ),
       new_blocks as (
         insert into user_blocks (blocker_id, blocked_id, created_at)
         select $1, id, now() from new_users
       ),
       new_trust as (insert into trusted_dentists select $1, id, now() from new_users),
       new_passkeys as (
         insert into passkeys (user_id, credential_id, public_key, signature_count, created_at)
         select $1, n, '', 0, now() from generate_series(1, 20) as n
       )
     select office_id from reviews group by office_id order by count(*) desc limit 1`,
    [owner.id],
  );
  return { owner, officeId: rows[0].office_id };
}

async function readPage(client, path, limit) {
  let page;
  const statements = await collectSqlStatements(async () => {
    page = await getSuccessBody(client.get(`${path}?${new URLSearchParams({ ...QUERY, limit })}`));
  });
  return { itemCount: page.items.length, queryCount: statements.length };
}

it("runs as many queries for 20 items as for 1 at every list endpoint", async () => {
  const { owner, officeId } = await seedFullLists();
  expect(LIST_PATHS).toContain("/bookings");

  for (const path of LIST_PATHS.map((pattern) => pattern.replace(":id", officeId))) {
    const { queryCount } = await readPage(owner, path, 1);

    expect(queryCount, path).toBeGreaterThan(1);
    expect(await readPage(owner, path, 20), path).toEqual({ itemCount: 20, queryCount });
  }
});
