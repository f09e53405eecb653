import { readdir } from "node:fs/promises";

import { describe, expect, it } from "vitest";

import { getSuccessBody } from "../../support/factories/apiClient";
import { fetchBooking } from "../../support/factories/bookings";
import { runDueJobs } from "../../support/factories/clock";
import {
  createDraftOffice,
  createPublishedOffice,
  uploadPhotos,
} from "../../support/factories/offices";
import { createDentist, createUser, postLogin } from "../../support/factories/users";
import { countRows, findTablesContaining } from "../../support/server/databaseScan";
import { createFullAccount, PERSONAL_VALUES } from "../../support/server/fullAccount";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

describe("DELETE /me", () => {
  it("requires recent authentication", async () => {
    const client = await createUser(server);
    await server.clock.advance(11 * 60_000);

    expect((await client.delete("/me")).body.code).toBe("reauthentication_required");
  });

  it("answers 204 and ends the session", async () => {
    const client = await createUser(server);

    expect((await client.delete("/me")).status).toBe(204);
    expect((await client.get("/me")).status).toBe(401);
  });

  it.each([
    ["the deletion", true, (client) => client.delete("/me")],
    ["a sign-out", false, (client) => client.post("/auth/logout", client.session)],
  ])(
    "refuses a refresh after %s with isAccountDeleted %s",
    async (_cause, isAccountDeleted, endSession) => {
      const client = await createUser(server);

      await endSession(client);

      expect((await client.post("/auth/refresh", client.session)).body).toMatchObject({
        code: "invalid_refresh_token",
        isAccountDeleted,
      });
    },
  );

  it("stops the password from signing in", async () => {
    const client = await createUser(server, { email: "ana@example.com" });
    await client.delete("/me");

    const response = await postLogin(server, "ana@example.com");

    expect(response.body.code).toBe("invalid_credentials");
  });

  it("lets the e-mail sign up again as a new user", async () => {
    const client = await createUser(server, { email: "ana@example.com" });
    await client.delete("/me");

    expect((await createUser(server, { email: "ana@example.com" })).id).not.toBe(client.id);
  });

  it("pauses a published office", async () => {
    const { owner, office } = await createPublishedOffice(server);
    const dentist = await createDentist(server);

    await owner.delete("/me");

    expect((await dentist.get(`/offices/${office.id}`)).body).toMatchObject({
      status: "paused",
      isBookable: false,
      media: [],
    });
  });

  it("deletes a draft and its files", async () => {
    const { owner, office } = await createDraftOffice(server);
    const [{ fileId }] = await uploadPhotos(owner, office.id, 1);
    const listFiles = async () =>
      (await readdir(server.mediaDirectory, { recursive: true })).join();
    expect(await listFiles()).toContain(fileId);

    await owner.delete("/me");
    await runDueJobs(server);

    expect(await countRows(server, "offices")).toBe(0);
    expect(await listFiles()).not.toContain(fileId);
  });
});

describe("deleting an account with a row in every table", () => {
  it("leaves no name, e-mail, phone, CRO or CPF in any table", async () => {
    const { client } = await createFullAccount(server);
    for (const value of PERSONAL_VALUES) {
      expect(await findTablesContaining(server, [value])).toContain("public.users");
    }

    await getSuccessBody(client.delete("/me"));

    expect(await findTablesContaining(server, PERSONAL_VALUES)).toEqual([]);
  });

  it("deletes the openings of the offices that are kept", async () => {
    const { client } = await createFullAccount(server);

    await getSuccessBody(client.delete("/me"));

    expect(await countRows(server, "openings")).toBe(0);
  });

  it("leaves the user id only in the records that are kept", async () => {
    const { client } = await createFullAccount(server);

    await getSuccessBody(client.delete("/me"));

    expect(await findTablesContaining(server, [client.id])).toEqual([
      "public.bookings",
      "public.offices",
      "public.payments",
      "public.reports",
      "public.reviews",
      "public.terms_acceptances",
      "public.users",
    ]);
  });

  it("keeps the other parties' past bookings readable", async () => {
    const { client, asOwner, asDentist } = await createFullAccount(server);

    await getSuccessBody(client.delete("/me"));

    expect(await fetchBooking(asOwner.dentist, asOwner.booking)).toMatchObject({
      totalCents: 22_000,
      address: { street: "Avenida Paulista" },
      owner: { fullName: null },
    });
    expect(await fetchBooking(asDentist.owner, asDentist.booking)).toMatchObject({
      payoutCents: 20_000,
      dentist: { fullName: null, cro: null },
    });
  });

  it("keeps the 4 stars of a review in the list and in the office's rating", async () => {
    const { client, asDentist } = await createFullAccount(server);
    const { owner, office } = asDentist;

    await getSuccessBody(client.delete("/me"));

    expect((await owner.get(`/offices/${office.id}`)).body).toMatchObject({
      ratingAvg: 4,
      ratingCount: 1,
    });
    expect((await owner.get(`/offices/${office.id}/reviews`)).body.items).toMatchObject([
      { stars: 4, text: null, authorName: null },
    ]);
  });
});

describe("the schema", () => {
  // A new table belongs in the deletion, in the export and in createFullAccount before it is listed.
  it("refers to users only from the tables that deletion and export handle", async () => {
    const { rows } = await server.dependencies.pool.query(
      "select distinct conrelid::regclass::text as name from pg_constraint where confrelid = 'users'::regclass",
    );

    expect(rows.map(({ name }) => name).sort()).toEqual([
      "bookings",
      "calendar_feeds",
      "devices",
      "email_codes",
      "favourites",
      "notifications",
      "offices",
      "passkeys",
      "payments",
      "refunds",
      "reports",
      "review_replies",
      "reviews",
      "security_notices",
      "sessions",
      "slot_alerts",
      "terms_acceptances",
      "trusted_dentists",
      "user_blocks",
    ]);
  });
});
