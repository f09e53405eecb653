import { endpoints } from "@meumocho/contracts";
import { waitFor } from "@testing-library/react-native";

import { createApiClient } from "@/api/apiClient";
import { getServerTime } from "@/services/serverClock";
import { useSessionStore } from "@/stores/sessionStore";

import { createFakeDevice } from "../../support/app/fakes/createFakeDevice";
import { setUpAppTests } from "../../support/app/setUpAppTests";
import { advanceClock } from "../../support/factories/clock";
import { createDentist } from "../../support/factories/users";

const server = setUpAppTests();
const REFRESH_REQUEST = "POST /auth/refresh";

async function createSignedInClient() {
  const dentist = await createDentist(server, { roles: ["dentist", "advertiser"] });
  const device = createFakeDevice(server.url, {});
  const client = createApiClient(device.services);
  await client.sessionManager.startSession(dentist.session);
  return { ...client, ...device, dentist };
}

function expireAccessTokens() {
  return advanceClock(server, { minutes: 16 });
}

it("refreshes once when three requests get 401 together", async () => {
  const { api, network } = await createSignedInClient();
  await expireAccessTokens();

  await Promise.all([api.getCurrentUser(), api.getCurrentUser(), api.getCurrentUser()]);

  expect(network.requests).toEqual([
    ...Array(3).fill("GET /me"),
    REFRESH_REQUEST,
    ...Array(3).fill("GET /me"),
  ]);
});

it("shares one refresh between a request and a file download", async () => {
  const { api, fileTransfer, network } = await createSignedInClient();
  await expireAccessTokens();

  await Promise.all([
    api.getCurrentUser(),
    fileTransfer.shareFile(endpoints.getCurrentUser, { fileName: "user.json" }),
  ]);

  expect(network.requests.filter((request) => request === REFRESH_REQUEST)).toHaveLength(1);
});

it("sends an upload's idempotency key, so a repeated upload returns the same media", async () => {
  const { api, fileTransfer, services, queuePickedMedia } = await createSignedInClient();
  const office = await api.createOffice({ body: { title: "Sala 2" } });
  queuePickedMedia([{}]);
  const selection = await services.mediaPicker.pickFromLibrary(1);
  const request = {
    params: { id: office.id },
    headers: { "idempotency-key": "photo-1" },
    fileUri: selection.status === "picked" ? selection.items[0]!.uri : "",
    mimeType: "image/jpeg",
  };

  const firstMedia = await fileTransfer.uploadFile(endpoints.uploadMedia, request);
  const secondMedia = await fileTransfer.uploadFile(endpoints.uploadMedia, request);

  expect(secondMedia).toMatchObject({ id: firstMedia.id, kind: "photo" });
});

it.each([
  [503, "service_unavailable"],
  ["timeout", "timeout"],
  ["network", "network"],
  ["lost_response", "timeout"],
] as const)("keeps the session when the refresh fails with %s", async (failure, expectedCode) => {
  const { api, network } = await createSignedInClient();
  await expireAccessTokens();
  const stopFailing = network.failRequests(REFRESH_REQUEST, failure);
  await expect(api.getCurrentUser()).rejects.toMatchObject({ code: expectedCode });

  stopFailing();

  await expect(api.getCurrentUser()).resolves.toMatchObject({ fullName: "Ana Souza" });
});

it("signs out when the refresh is refused", async () => {
  const { api, dentist } = await createSignedInClient();
  await dentist.post("/auth/logout", { refreshToken: dentist.session.refreshToken });
  await expireAccessTokens();

  await expect(api.getCurrentUser()).rejects.toMatchObject({ code: "invalid_refresh_token" });

  expect(useSessionStore.getState().user).toBeNull();
});

it("does not refresh after 401 invalid_credentials", async () => {
  const { api, dentist, network } = await createSignedInClient();

  const login = api.logIn({ body: { email: dentist.user.email, password: "wrong password" } });

  await expect(login).rejects.toMatchObject({ code: "invalid_credentials" });
  expect(network.requests).toEqual(["POST /auth/login"]);
});

it.each(["GET /me", REFRESH_REQUEST])(
  "discards a response to %s that arrives after the next account signs in",
  async (request) => {
    const { api, sessionManager, network } = await createSignedInClient();
    if (request === REFRESH_REQUEST) await expireAccessTokens();
    const nextDentist = await createDentist(server, { fullName: "Beatriz Rocha" });
    // The first session stays valid on the server, so its late response is a success.
    network.failRequests("POST /auth/logout");
    const resumeRequests = network.pauseRequests(request);
    const lateResponse = api.getCurrentUser();
    await waitFor(() => expect(network.requests).toContain(request));

    await sessionManager.signOut();
    await sessionManager.startSession(nextDentist.session);
    resumeRequests();

    await expect(lateResponse).rejects.toMatchObject({ code: "cancelled" });
    await expect(api.getCurrentUser()).resolves.toMatchObject({ fullName: "Beatriz Rocha" });
  },
);

it("reports a 200 from a captive portal as a network error", async () => {
  const { api, network } = await createSignedInClient();
  network.failRequests("GET /me", 200);

  await expect(api.getCurrentUser()).rejects.toMatchObject({ code: "network" });
});

it("follows a server clock that is 3 days ahead", async () => {
  const { api } = await createSignedInClient();
  const serverTime = await advanceClock(server, { days: 3 });

  await api.checkHealth();

  expect(Math.abs(getServerTime() - serverTime.getTime())).toBeLessThan(60_000);
});
