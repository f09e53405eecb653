import { beforeEach, describe, expect, it } from "vitest";

import { advanceClock } from "../../support/factories/clock";
import { readEmailCode, requestResetCode } from "../../support/factories/emailCodes";
import { createUser } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";

const EMAIL = "ana@example.com";

const server = setUpTestServer();
let client;

beforeEach(async () => {
  client = await createUser(server, { email: EMAIL });
});

/** Returns the sorted statuses. */
async function sendConcurrently(count, sendRequest) {
  const responses = await Promise.all(Array.from({ length: count }, sendRequest));
  return responses.map(({ status }) => status).sort();
}

describe("5 codes an hour", () => {
  const requestReset = () => client.post("/auth/password-reset/code", { email: EMAIL });
  const requestConfirmation = () => client.post("/me/email-confirmation/code");

  it("allows 5 of 7 concurrent reset requests", async () => {
    expect(await sendConcurrently(7, requestReset)).toEqual([204, 204, 204, 204, 204, 429, 429]);
  });

  it("allows 4 confirmation codes after the one from sign-up", async () => {
    expect(await sendConcurrently(5, requestConfirmation)).toEqual([204, 204, 204, 204, 429]);
  });

  it("allows another code after 60 minutes", async () => {
    await sendConcurrently(5, requestReset);

    await advanceClock(server, { minutes: 60 });

    expect((await requestReset()).status).toBe(204);
  });

  it("refuses an e-mail change over the limit, and keeps the address", async () => {
    await sendConcurrently(4, requestConfirmation);

    const response = await client.patch("/me", { email: "new@example.com" });

    expect(response.body.code).toBe("too_many_codes");
    expect((await client.get("/me")).body.email).toBe(EMAIL);
  });
});

describe("5 attempts per code", () => {
  const resetPassword = (code) =>
    client.post("/auth/password-reset", { email: EMAIL, code, password: "a new password" });
  const submitWrongCode = () => resetPassword("00000000");

  it.each([
    [4, 200],
    [5, 429],
  ])("answers the correct code after %i wrong ones with %i", async (count, expectedStatus) => {
    const code = await requestResetCode(server, EMAIL);

    await sendConcurrently(count, submitWrongCode);

    expect((await resetPassword(code)).status).toBe(expectedStatus);
  });

  it("checks 5 of 7 concurrent guesses", async () => {
    await requestResetCode(server, EMAIL);

    expect(await sendConcurrently(7, submitWrongCode)).toEqual([422, 422, 422, 422, 422, 429, 429]);
  });

  it("starts again with a new code", async () => {
    await sendConcurrently(6, submitWrongCode);

    const code = await requestResetCode(server, EMAIL);

    expect((await resetPassword(code)).status).toBe(200);
  });

  it("applies to confirmation codes", async () => {
    const code = await readEmailCode(server, EMAIL);
    await sendConcurrently(5, () => client.post("/me/email-confirmation", { code: "00000000" }));

    const response = await client.post("/me/email-confirmation", { code });

    expect(response.body.code).toBe("too_many_code_attempts");
  });
});
