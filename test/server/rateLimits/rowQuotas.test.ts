import { describe, expect, it } from "vitest";

import { createPublishedOffice } from "../../support/factories/offices";
import { createDentist, logIn } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

/** Runs `insertion`, in which `$1` is `userId` and `other` has `rowCount` offices with distinct owners. */
function insertRows(insertion, userId, rowCount) {
  return server.dependencies.pool.query(
    `with owners as (
       insert into users (full_name, email, phone, language, created_at)
       select 'Ana Prado', gen_random_uuid() || '@example.com', '+5511987654321', 'en', now()
       from generate_series(1, $2) returning id
     ), other as (
       insert into offices (owner_id, title, status, created_at)
       select id, 'Sala', 'paused', now() from owners returning id, owner_id
     ) ${insertion} from other`,
    [userId, rowCount],
  );
}

describe.each([
  {
    code: "favourite_limit_reached",
    quota: 500,
    insertion: "insert into favourites (user_id, office_id, created_at) select $1, id, now()",
    addRow: (user, office) => user.put(`/me/favourites/${office.id}`),
  },
  {
    code: "block_limit_reached",
    quota: 500,
    insertion:
      "insert into user_blocks (blocker_id, blocked_id, created_at) select $1, owner_id, now()",
    addRow: (user, office) => user.post(`/offices/${office.id}/block-owner`),
  },
  {
    code: "report_limit_reached",
    quota: 100,
    insertion:
      "insert into reports (reporter_id, office_id, reason, created_at) select $1, id, 'other', now()",
    addRow: (user, office) => user.post(`/offices/${office.id}/report`, { reason: "misleading" }),
  },
])("the quota of $quota rows behind $code", ({ code, quota, insertion, addRow }) => {
  async function createUserWithRows(rowCount) {
    const { office } = await createPublishedOffice(server);
    const user = await createDentist(server);
    await insertRows(insertion, user.id, rowCount);
    return { user, office };
  }

  it("refuses one more row", async () => {
    const { user, office } = await createUserWithRows(quota);

    expect((await addRow(user, office)).body.code).toBe(code);
  });

  it("accepts a repeat of the call that added the last row", async () => {
    const { user, office } = await createUserWithRows(quota - 1);
    await addRow(user, office);

    expect((await addRow(user, office)).status).toBe(204);
  });
});

describe("the quota of 50 sessions", () => {
  it.each([
    [50, 200],
    [51, 401],
  ])("at session %i, answers the least recently used one with %i", async (count, status) => {
    const oldestClient = await createDentist(server);
    await server.dependencies.pool.query(
      `insert into sessions (id, user_id, family_key_hash, refresh_token_hash, authenticated_at, expires_at)
       select gen_random_uuid(), user_id, gen_random_uuid(), '', authenticated_at, expires_at + '1 hour'
       from sessions, generate_series(1, $2) where user_id = $1`,
      [oldestClient.id, count - 2],
    );

    await logIn(server, oldestClient.user.email);

    expect((await oldestClient.get("/me")).status).toBe(status);
  });
});
