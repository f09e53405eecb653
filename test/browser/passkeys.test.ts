import { startHttpServer } from "@meumocho/server/httpServer";
import { afterAll, beforeEach, describe, expect, it } from "vitest";

import { addVirtualAuthenticator } from "../../dev/scripts/chromium";
import { setUpBrowser } from "../support/browser";
import { createApiClient, getSuccessBody } from "../support/factories/apiClient";
import { buildSignUpBody } from "../support/factories/users";
import { setUpTestServer } from "../support/server/testServer";

// WebAuthn needs a page, and the server needs its origin before it starts.
const pageServer = await startHttpServer((_request, response) => response.end("passkeys"), 0);
const allowedOrigin = `http://localhost:${pageServer.port}`;

const server = setUpTestServer({ PASSKEY_ORIGIN: allowedOrigin });
const anonymous = createApiClient(server);
const browser = setUpBrowser();

afterAll(() => pageServer.stop());

beforeEach(async () => {
  await browser.page.goto(allowedOrigin);
  await addVirtualAuthenticator(browser.page);
});

async function signUpWithPasskey() {
  const profile = buildSignUpBody({ password: undefined });
  const options = await getSuccessBody(anonymous.post("/auth/passkey/signup/options", profile));
  const credential = await browser.page.evaluate(async (json) => {
    const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(json);
    return (await navigator.credentials.create({ publicKey })).toJSON();
  }, options);
  return anonymous.post("/auth/passkey/signup", { ...profile, credential });
}

async function createAssertion() {
  const options = await getSuccessBody(anonymous.post("/auth/passkey/login/options"));
  return browser.page.evaluate(async (json) => {
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(json);
    return (await navigator.credentials.get({ publicKey })).toJSON();
  }, options);
}

function logIn(credential) {
  return anonymous.post("/auth/passkey/login", { credential });
}

function openOtherOrigin() {
  return browser.page.goto(`http://localhost:${new URL(server.url).port}/legal/terms`);
}

const ORIGIN_REFUSAL = { code: "passkey_rejected", detail: expect.stringContaining("origin") };

describe("a passkey in Chromium's virtual authenticator", () => {
  it("signs up, then signs in without an e-mail", async () => {
    const { user } = await getSuccessBody(signUpWithPasskey());

    const session = await getSuccessBody(logIn(await createAssertion()));

    expect((await createApiClient(server, session).get("/me")).body.id).toBe(user.id);
  });

  it("cannot sign in with a replayed challenge", async () => {
    await getSuccessBody(signUpWithPasskey());
    const credential = await createAssertion();
    await getSuccessBody(logIn(credential));

    expect((await logIn(credential)).body.detail).toBe("The challenge is unknown, used or expired");
  });

  it("cannot sign up from another origin", async () => {
    await openOtherOrigin();

    expect((await signUpWithPasskey()).body).toMatchObject(ORIGIN_REFUSAL);
  });

  it("cannot sign in from another origin", async () => {
    await getSuccessBody(signUpWithPasskey());

    await openOtherOrigin();

    expect((await logIn(await createAssertion())).body).toMatchObject(ORIGIN_REFUSAL);
  });
});
