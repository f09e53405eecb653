import { setUpAppTests } from "../../support/app";
import { createFakeDevice } from "../../support/app/fakes/createFakeDevice";
import { createApiClient, getSuccessBody } from "../../support/factories/apiClient";
import { createDentist } from "../../support/factories/users";

const server = setUpAppTests();

async function registerPasskey() {
  const { passkeys } = createFakeDevice(server.url, {}).services;
  const dentist = await createDentist(server, { email: "ana@example.com" });
  const options = await getSuccessBody(dentist.post("/me/passkeys/options"));
  await getSuccessBody(dentist.post("/me/passkeys", await passkeys.createCredential(options)));
  return passkeys;
}

it("signs an assertion that starts the session of the passkey's user", async () => {
  const passkeys = await registerPasskey();
  const client = createApiClient(server);
  const options = await getSuccessBody(client.post("/auth/passkey/login/options"));

  const response = await client.post("/auth/passkey/login", await passkeys.getCredential(options));

  expect(response.body.user.email).toBe("ana@example.com");
});

it("cancels when allowCredentials lists no stored passkey", async () => {
  const passkeys = await registerPasskey();

  const result = await passkeys.getCredential({
    challenge: "Y2hhbGxlbmdl",
    allowCredentials: [{ id: "b3RoZXI" }],
  });

  expect(result).toEqual({ status: "cancelled" });
});
