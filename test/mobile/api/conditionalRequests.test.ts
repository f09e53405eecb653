import { createApiClient } from "@/api/apiClient";

import { createFakeDevice } from "../../support/app/fakes/createFakeDevice";
import { setUpAppTests } from "../../support/app/setUpAppTests";
import { createDentist, PASSWORD } from "../../support/factories/users";

const server = setUpAppTests();

/** Signs in, and reads GET /me once. */
async function createClientWithCachedUser() {
  const dentist = await createDentist(server);
  const { services } = createFakeDevice(server.url, {});
  const httpAdapter = jest.fn(services.httpAdapter);
  const client = createApiClient({ ...services, httpAdapter });
  await client.sessionManager.startSession(dentist.session);
  await client.api.getCurrentUser();
  const getLastStatus = async () => (await httpAdapter.mock.results.at(-1).value).status;
  return { ...client, dentist, getLastStatus };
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

it("keeps no response after sign-out", async () => {
  const { api, dentist, sessionManager, getLastStatus } = await createClientWithCachedUser();
  await sessionManager.signOut();
  const body = { email: dentist.user.email, password: PASSWORD };
  await sessionManager.startSession(await api.logIn({ body }));

  await api.getCurrentUser();

  expect(await getLastStatus()).toBe(200);
});
