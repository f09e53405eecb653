import { describe, expect, it } from "vitest";

import { createApiClient } from "../../support/factories/apiClient";
import { createDraftOffice, TINY_PHOTO } from "../../support/factories/offices";
import { createUser } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer({ MIN_APP_VERSION: "0.10.2", APPLE_APP_ID: "1234567890" });
const anonymous = createApiClient(server);
const OUTDATED_APP = { "x-app-version": "0.2.0" };

describe("with MIN_APP_VERSION 0.10.2", () => {
  it.each([
    ["0.9.9", 426],
    ["0.10.1", 426],
    ["0.10.2", 200],
    ["0.10.10", 200],
    ["1.0.0", 200],
  ])("answers x-app-version %s with %i", async (version, expectedStatus) => {
    const response = await anonymous.get("/support-contact", { "x-app-version": version });

    expect(response.status).toBe(expectedStatus);
  });

  it("serves a request without x-app-version", async () => {
    expect((await anonymous.get("/support-contact")).status).toBe(200);
  });

  it("answers an outdated app's call to an unknown route with the store URLs", async () => {
    expect((await anonymous.get("/removed-route", OUTDATED_APP)).body).toMatchObject({
      code: "app_update_required",
      storeUrls: {
        android: "https://play.google.com/store/apps/details?id=br.com.meumocho.app",
        ios: "https://apps.apple.com/app/id1234567890",
      },
    });
  });

  it("refuses an outdated app's upload", async () => {
    const { owner, office } = await createDraftOffice(server);

    const response = await owner.upload(
      `/offices/${office.id}/media`,
      TINY_PHOTO,
      "room.jpg",
      OUTDATED_APP,
    );

    expect(response.status).toBe(426);
  });

  it("ends an outdated app's session on sign-out", async () => {
    const client = await createUser(server);

    await client.post("/auth/logout", { refreshToken: client.session.refreshToken }, OUTDATED_APP);

    expect((await client.get("/me")).status).toBe(401);
  });
});
