import { describe, expect, it } from "vitest";

import { advanceClock } from "../../support/factories/clock";
import { createDentist, createUser } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

describe("PATCH /me", () => {
  it.each([
    [{ phone: "55 99123-4567" }, { phone: "+5555991234567" }],
    [{ taxId: "529.982.247-25" }, { taxId: "52998224725" }],
    [
      { cro: "012345", croUf: "MG" },
      { cro: "12345", croUf: "MG" },
    ],
    [{ roles: ["advertiser", "advertiser"] }, { roles: ["advertiser"] }],
    [
      { roles: ["dentist"], cro: "123456/SP" },
      { roles: ["dentist"], cro: "123456", croUf: "SP" },
    ],
    [
      { language: "en", isPushEnabled: false },
      { language: "en", isPushEnabled: false },
    ],
  ])("stores %j as %j and changes nothing else", async (changes, expected) => {
    const client = await createUser(server);

    await client.patch("/me", changes);

    expect((await client.get("/me")).body).toEqual({ ...client.user, ...expected });
  });

  it("ignores fields that are not editable", async () => {
    const client = await createUser(server);

    await client.patch("/me", { payoutVerified: true, isEmailConfirmed: true, hasPasskey: true });

    expect((await client.get("/me")).body).toEqual(client.user);
  });

  it("clears taxId when it is blank", async () => {
    const client = await createUser(server);
    await client.patch("/me", { taxId: "529.982.247-25" });

    expect((await client.patch("/me", { taxId: " " })).body.taxId).toBeNull();
  });

  it.each([{ roles: ["dentist"] }, { croUf: "SP" }])(
    "refuses %j without a CRO",
    async (changes) => {
      const client = await createUser(server);

      expect((await client.patch("/me", changes)).body.errors).toEqual([
        { field: "cro", code: "cro_required" },
      ]);
    },
  );

  it("refuses to clear a dentist's CRO", async () => {
    const dentist = await createDentist(server);

    expect((await dentist.patch("/me", { cro: "" })).body.errors).toEqual([
      { field: "cro", code: "cro_required" },
    ]);
  });

  it("refuses another account's e-mail", async () => {
    const client = await createUser(server);
    await createUser(server, { email: "taken@example.com" });

    expect((await client.patch("/me", { email: "taken@example.com" })).body.code).toBe(
      "email_taken",
    );
  });

  it.each([
    ["new@example.com", 401],
    ["Ana@example.com", 200],
  ])(
    "without recent authentication answers ana@example.com's change to %s with %i",
    async (email, expectedStatus) => {
      const client = await createUser(server, { email: "ana@example.com" });
      await advanceClock(server, { minutes: 11 });

      expect((await client.patch("/me", { email })).status).toBe(expectedStatus);
    },
  );
});
