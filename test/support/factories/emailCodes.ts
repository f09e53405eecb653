import { createApiClient, getSuccessBody } from "./apiClient";
import { runDueJobs } from "./clock";

/** Delivers queued mail, and returns the newest code that was e-mailed to `address`. */
export async function readEmailCode(server, address) {
  await runDueJobs(server);
  const emails = await getSuccessBody(createApiClient(server).get("/dev/emails"));
  return emails
    .filter((email) => email.to === address)
    .flatMap((email) => email.text.match(/^\d{8}$/m) ?? [])
    .at(-1);
}

export async function confirmEmail(server, client, email = client.user.email) {
  const code = await readEmailCode(server, email);
  return getSuccessBody(client.post("/me/email-confirmation", { code }));
}

export async function requestResetCode(server, email) {
  // Delivers the sign-up code first, so that the reset code is the newest.
  await runDueJobs(server);
  await getSuccessBody(createApiClient(server).post("/auth/password-reset/code", { email }));
  return readEmailCode(server, email);
}
