import AsyncStorage from "@react-native-async-storage/async-storage";
import { waitFor } from "@testing-library/react-native";

import { createApiClient } from "@/api/apiClient";
import { createResponseCache } from "@/api/responseCache";

import { createFakeDevice } from "../../support/app/fakes/createFakeDevice";
import { setUpAppTests } from "../../support/app/setUpAppTests";
import { createDentist, PASSWORD } from "../../support/factories/users";

const server = setUpAppTests();

/** Signs in, and reads GET /me once. */
async function createClientWithCachedUser(options = {}) {
  const dentist = await createDentist(server);
  const { services, network } = createFakeDevice(server.url, {});
  const httpAdapter = jest.fn(services.httpAdapter);
  const createClient = () => createApiClient({ ...services, httpAdapter });
  const client = createClient();
  await client.sessionManager.startSession(dentist.session);
  await client.api.getCurrentUser(options);
  const getLastStatus = async () => (await httpAdapter.mock.results.at(-1).value).status;
  return { ...client, dentist, network, createClient, getLastStatus };
}

it("returns the previous body for a 304 response", async () => {
  const { api, dentist, getLastStatus } = await createClientWithCachedUser();

  const user = await api.getCurrentUser();

  expect([await getLastStatus(), user]).toEqual([304, dentist.user]);
});

it("returns the new body once the resource has changed", async () => {
  const { api, dentist } = await createClientWithCachedUser();
  await dentist.patch("/me", { fullName: "Ana Prado" });

  const user = await api.getCurrentUser();

  expect(user.fullName).toBe("Ana Prado");
});

it.each([
  [{}, 200],
  [{ storageKey: "user" }, 304],
])("with the options %j, gets a %i after a restart", async (options, expectedStatus) => {
  const { createClient, getLastStatus } = await createClientWithCachedUser(options);

  await createClient().api.getCurrentUser(options);

  expect(await getLastStatus()).toBe(expectedStatus);
});

it.each([{}, { storageKey: "user" }])(
  "with the options %j, keeps no response after sign-out",
  async (options) => {
    const { api, dentist, sessionManager, getLastStatus } =
      await createClientWithCachedUser(options);
    await sessionManager.signOut();
    const body = { email: dentist.user.email, password: PASSWORD };
    await sessionManager.startSession(await api.logIn({ body }));

    await api.getCurrentUser(options);

    expect(await getLastStatus()).toBe(200);
  },
);

it("does not save a response that arrives after sign-out", async () => {
  const { api, sessionManager, network } = await createClientWithCachedUser();
  // The session stays valid on the server, so the paused request succeeds.
  network.failRequests("POST /auth/logout", "network");
  const resumeRequest = network.pauseRequests("GET /me/badges");
  const request = api.getBadges({ storageKey: "badges" });
  await waitFor(() => expect(network.requests).toContain("GET /me/badges"));
  await sessionManager.signOut();

  resumeRequest();
  await Promise.allSettled([request]);

  expect(await AsyncStorage.getItem("response:badges")).toBeNull();
});

it("evicts the least recently read of 51 responses", () => {
  const cache = createResponseCache();
  for (let index = 0; index < 50; index += 1) cache.set(`/${index}`, { etag: "1", body: index });
  cache.get("/0");

  cache.set("/50", { etag: "1", body: 50 });

  expect([cache.get("/0")?.body, cache.get("/1")?.body]).toEqual([0, undefined]);
});
