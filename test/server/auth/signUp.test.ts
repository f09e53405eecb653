import { describe, expect, it } from "vitest";

import { createApiClient } from "../../support/factories/apiClient";
import { buildSignUpBody, PASSWORD } from "../../support/factories/users";
import { findTablesContaining } from "../../support/server/databaseScan";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

function signUp(overrides = {}) {
  return createApiClient(server).post("/auth/signup", buildSignUpBody(overrides));
}

describe("POST /auth/signup", () => {
  it("returns the user with normalised e-mail, phone and CRO", async () => {
    const response = await signUp({
      fullName: "Maria D'Ávila-Conceição",
      email: "Ana.Souza@Example.com ",
      phone: "(11) 9 8765-4321",
      cro: "CRO-SP 123.456",
    });

    expect(response.status).toBe(201);
    expect(response.body.user).toMatchObject({
      fullName: "Maria D'Ávila-Conceição",
      email: "ana.souza@example.com",
      phone: "+5511987654321",
      cro: "123456",
      croUf: "SP",
      roles: [],
      isEmailConfirmed: false,
      hasPassword: true,
      hasPasskey: false,
    });
  });

  it("does not return the password hash", async () => {
    expect((await signUp()).text).not.toContain("argon2");
  });

  it("ignores a croUf that comes without a CRO", async () => {
    expect((await signUp({ croUf: "SP" })).body.user).toMatchObject({ cro: null, croUf: null });
  });

  it.each([
    [{ password: "x".repeat(7) }, { field: "password", code: "too_short", limit: 8 }],
    [{ password: "x".repeat(129) }, { field: "password", code: "too_long", limit: 128 }],
    [{ fullName: "  " }, { field: "fullName", code: "required" }],
    [{ fullName: "Ana\u0000" }, { field: "fullName", code: "invalid_characters" }],
    [{ email: "ana@" }, { field: "email", code: "email_invalid" }],
    [{ phone: "98765-4321" }, { field: "phone", code: "phone_area_code_required" }],
    [{ cro: "123456" }, { field: "croUf", code: "cro_uf_required" }],
  ])("refuses %o with %o", async (overrides, expectedError) => {
    expect((await signUp(overrides)).body).toMatchObject({ status: 422, errors: [expectedError] });
  });

  it("refuses an e-mail that differs from an existing one only in case", async () => {
    await signUp({ email: "ana@example.com" });

    const response = await signUp({ email: "ANA@example.com" });

    expect(response.body).toMatchObject({ status: 409, code: "email_taken" });
  });

  it("creates one account for 3 concurrent requests with the same e-mail", async () => {
    const responses = await Promise.all([1, 2, 3].map(() => signUp({ email: "ana@example.com" })));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  });

  it("stores neither the password nor any part of the refresh token", async () => {
    const { refreshToken } = (await signUp()).body;

    expect(await findTablesContaining(server, [PASSWORD, ...refreshToken.split(".")])).toEqual([]);
  });

  it("records the accepted version of the terms and the time", async () => {
    const { version } = (await createApiClient(server).get("/legal")).body;

    const { user } = (await signUp()).body;

    expect(
      await server.dependencies.db.selectFrom("termsAcceptances").selectAll().execute(),
    ).toEqual([{ userId: user.id, version, acceptedAt: new Date("2027-03-01T15:00:00Z") }]);
  });
});
