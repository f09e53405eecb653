import { screen } from "@testing-library/react-native";

import {
  fillFields,
  pressControl,
  renderApp,
  renderIdleApp,
  setUpAppTests,
  waitUntilIdle,
} from "../../support/app";
import { signOut, submitCredentials } from "../../support/app/accountFlows";
import { advanceClock, runDueJobs } from "../../support/factories/clock";
import { readEmailCode, requestResetCode } from "../../support/factories/emailCodes";
import { createUnverifiedOwner, PASSWORD } from "../../support/factories/users";

const server = setUpAppTests();
const EMAIL = "carlos@example.com";
const NEW_PASSWORD = "cadeira verde 27";

async function signUpWithPasskey() {
  const device = await renderApp(server, { route: "/sign-up" });
  await fillFields({ "Full name": "Carlos Lima", "E-mail": EMAIL, Phone: "11 3456-7890" });
  await pressControl("Passkey", "tab");
  await pressControl("Create account");
  await pressControl("Advertiser");
  await pressControl("Profile", "tab");
  return device;
}

async function openWithPasswordAccount(route: string) {
  const owner = await createUnverifiedOwner(server, { email: EMAIL, language: "en" });
  const device = await renderIdleApp(server, { signedInAs: owner, route });
  return device;
}

async function savePasswordAfterMinutes(minutes: number) {
  await advanceClock(server, { minutes });
  await fillFields({ "New password": NEW_PASSWORD });
  await pressControl("Save password");
}

/** `formatCode` turns the e-mailed code into what the user types. */
async function submitResetCode(formatCode = (code: string) => code) {
  await pressControl("Send code");
  await screen.findByLabelText("8-digit code");
  const code = await readEmailCode(server, EMAIL);
  await fillFields({ "8-digit code": formatCode(code), "New password": NEW_PASSWORD });
  await pressControl("Save and continue");
}

describe("passkeys", () => {
  it("signs in with the passkey from sign-up, without an e-mail", async () => {
    await signUpWithPasskey();
    await signOut();

    await pressControl("Use a passkey");

    expect(await screen.findByRole("tab", { name: "My offices" })).toBeSelected();
  });

  it("shows no error when the system prompt is dismissed", async () => {
    await renderApp(server);

    await pressControl("Use a passkey");

    await waitUntilIdle();
    expect(screen.queryByRole("alert")).toBeNull();
  });

  it("names the cause when the platform finds no credential", async () => {
    const { services } = await renderApp(server);
    jest.spyOn(services.passkeys, "getCredential").mockRejectedValue(new Error("NoCredentials"));

    await pressControl("Use a passkey");

    expect(await screen.findByRole("alert")).toHaveTextContent(
      /could not find a Meu Mocho passkey/,
    );
  });

  it("names Face ID as the cause when the phone has no usable biometrics", async () => {
    const { services } = await renderApp(server);
    jest
      .spyOn(services.passkeys, "getCredential")
      .mockResolvedValue({ status: "biometrics_unavailable" });

    await pressControl("Use a passkey");

    expect(await screen.findByRole("alert")).toHaveTextContent(/needs Face ID or Touch ID/);
  });

  it("returns to the empty list after an added passkey is removed", async () => {
    await openWithPasswordAccount("/account/passkeys");
    await pressControl("Add a passkey");

    await pressControl(/^Remove /);
    await pressControl("Yes, remove");

    expect(await screen.findByText("Sign in without a password")).toBeOnTheScreen();
  });

  it("refuses to remove the only credential", async () => {
    await signUpWithPasskey();
    await pressControl("Passkeys");

    await pressControl(/^Remove /);
    await pressControl("Yes, remove");

    expect(await screen.findByRole("alert")).toHaveTextContent(/your only way to sign in/);
  });
});

describe("password", () => {
  async function openPasswordReset() {
    await createUnverifiedOwner(server, { email: EMAIL });
    await runDueJobs(server);
    await renderApp(server);
    await fillFields({ "E-mail": "Carlos@Example.com " });
    await pressControl("Forgot password?");
  }

  it("is reset for the e-mail from Sign in with a code typed as 1234 5678", async () => {
    await openPasswordReset();

    await submitResetCode((code) => `${code.slice(0, 4)} ${code.slice(4)}`);

    expect(await screen.findByRole("tab", { name: "My offices" })).toBeSelected();
  });

  it("is reset with the fifth code of an hour when a sixth is refused", async () => {
    await openPasswordReset();
    for (let index = 0; index < 5; index++) await requestResetCode(server, EMAIL);

    await submitResetCode();

    expect(await screen.findByRole("tab", { name: "My offices" })).toBeSelected();
  });

  it("is not reset with a wrong code", async () => {
    await openPasswordReset();

    await submitResetCode((code) => (code === "00000000" ? "11111111" : "00000000"));

    expect(await screen.findByText(/This code is wrong or has expired/)).toBeOnTheScreen();
  });

  it("signs in after a passkey account creates its first one", async () => {
    await signUpWithPasskey();
    await pressControl("Create password");
    await savePasswordAfterMinutes(0);
    await pressControl("Done");
    await signOut();

    await submitCredentials(EMAIL, NEW_PASSWORD);

    expect(await screen.findByRole("tab", { name: "My offices" })).toBeSelected();
  });
});

describe("reauthentication 11 minutes after sign-in", () => {
  async function openPasswordDialog() {
    const device = await openWithPasswordAccount("/account/password");
    await savePasswordAfterMinutes(11);
    return device;
  }

  it("repeats the call after the password is confirmed, with no refresh in between", async () => {
    const { network } = await openPasswordDialog();

    await fillFields({ Password: PASSWORD });
    await pressControl("Confirm");

    await screen.findByText("Password saved");
    expect(network.requests.slice(-3)).toEqual([
      "PUT /me/password",
      "POST /auth/reauthenticate",
      "PUT /me/password",
    ]);
  });

  it("stays open with a field error for a wrong password", async () => {
    await openPasswordDialog();

    await fillFields({ Password: "wrong password" });
    await pressControl("Confirm");

    expect(await screen.findByText("Wrong password.")).toBeOnTheScreen();
  });

  it("fails the call when the dialog is cancelled", async () => {
    await openPasswordDialog();

    await pressControl("Cancel");

    expect(await screen.findByRole("alert")).toHaveTextContent(/confirm that it is you/);
  });

  it("accepts a passkey", async () => {
    await signUpWithPasskey();
    await pressControl("Create password");
    await savePasswordAfterMinutes(11);

    await pressControl("Use a passkey");

    expect(await screen.findByText("Password saved")).toBeOnTheScreen();
  });

  it("accepts an e-mailed code from a passkey account on a phone without passkeys", async () => {
    const { services } = await signUpWithPasskey();
    jest.spyOn(services.passkeys, "isSupported").mockReturnValue(false);
    await advanceClock(server, { minutes: 11 });
    await pressControl("Personal data");
    await fillFields({ "E-mail": "lima@example.com" });
    await pressControl("Save");

    await pressControl("Get a code by e-mail");
    await submitResetCode();
    await pressControl("Done");
    await pressControl("Save");

    expect(await screen.findByText(/code that we sent to lima@example.com/)).toBeOnTheScreen();
  });
});
