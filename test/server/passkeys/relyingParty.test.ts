import { describe, expect, it } from "vitest";

import { createAuthenticator } from "../../fakes/authenticator";
import { createApiClient } from "../../support/factories/apiClient";
import { createUser } from "../../support/factories/users";
import { postRegistration } from "../../support/server/passkeys";
import { setUpTestServer } from "../../support/server/testServer";

const FINGERPRINT = Array(32).fill("FB").join(":");

const server = setUpTestServer({
  PASSKEY_DOMAIN: "meumocho.invalid",
  PASSKEY_ORIGIN: "",
  APPLE_TEAM_ID: "ABCDE12345",
  ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINT.toLowerCase(),
});

describe("relying party meumocho.invalid", () => {
  it.each([
    ["https://meumocho.invalid", 201],
    ["android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s", 201],
    ["android:apk-key-hash:AAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA", 422],
    ["http://meumocho.invalid", 422],
    ["http://localhost:8081", 422],
  ])("answers a credential from %s with %i", async (origin, expectedStatus) => {
    const client = await createUser(server);

    const response = await postRegistration(client, "/me/passkeys", createAuthenticator(), {
      origin,
      rpId: "meumocho.invalid",
    });

    expect(response.status).toBe(expectedStatus);
  });

  it("names the iOS app in apple-app-site-association", async () => {
    const response = await createApiClient(server).get("/.well-known/apple-app-site-association");

    expect(response.body).toEqual({
      webcredentials: { apps: ["ABCDE12345.br.com.meumocho.app"] },
      applinks: {
        details: [
          { appIDs: ["ABCDE12345.br.com.meumocho.app"], components: [{ "/": "/share/offices/*" }] },
        ],
      },
    });
  });

  it("names the Android app and its certificate in assetlinks.json", async () => {
    const response = await createApiClient(server).get("/.well-known/assetlinks.json");

    expect(response.body).toEqual([
      {
        relation: expect.arrayContaining(["delegate_permission/common.get_login_creds"]),
        target: {
          namespace: "android_app",
          package_name: "br.com.meumocho.app",
          sha256_cert_fingerprints: [FINGERPRINT],
        },
      },
    ]);
  });
});
