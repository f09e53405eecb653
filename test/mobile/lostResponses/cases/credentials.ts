import { screen } from "@testing-library/react-native";

import { fillFields, pressControl, renderApp } from "../../../support/app";
import { openAsDentist } from "../../../support/app/accountFlows";
import { runDueJobs } from "../../../support/factories/clock";
import { readEmailCode } from "../../../support/factories/emailCodes";
import { createDentist, PASSWORD } from "../../../support/factories/users";
import type { LostResponseCases } from "../lostResponseCase";

const EMAIL = "ana@example.com";
const NEW_PASSWORD = "cadeira verde 27";

async function setUpSignUp(server, chooseCredential) {
  const device = await renderApp(server, { route: "/sign-up" });
  await fillFields({ "Full name": "Ana Souza", "E-mail": EMAIL, Phone: "11 98765-4321" });
  await chooseCredential();
  return {
    device,
    submit: () => pressControl("Create account"),
    verify: () => expect(screen.getByRole("button", { name: "Dentist" })).toBeOnTheScreen(),
  };
}

async function openPasswordReset(server) {
  await createDentist(server, { email: EMAIL });
  await runDueJobs(server);
  return renderApp(server, { route: `/reset-password?email=${EMAIL}` });
}

export const credentialCases: LostResponseCases = {
  signUp: (server) => setUpSignUp(server, () => fillFields({ Password: PASSWORD })),
  signUpWithPasskey: (server) => setUpSignUp(server, () => pressControl("Passkey", "tab")),
  requestPasswordResetCode: async (server) => ({
    device: await openPasswordReset(server),
    submit: () => pressControl("Send code"),
    verify: () => expect(screen.getByLabelText("8-digit code")).toBeOnTheScreen(),
  }),
  async resetPassword(server) {
    const device = await openPasswordReset(server);
    await pressControl("Send code");
    await fillFields({ "New password": NEW_PASSWORD });
    await fillFields({ "8-digit code": await readEmailCode(server, EMAIL) });
    return {
      device,
      submit: () => pressControl("Save and continue"),
      verify: () => expect(screen.getByRole("tab", { name: "Search" })).toBeSelected(),
    };
  },
  async setPassword(server) {
    const { device } = await openAsDentist(server, "/account/password");
    await fillFields({ "New password": NEW_PASSWORD });
    return {
      device,
      submit: () => pressControl("Save password"),
      verify: () => expect(screen.getByText("Password saved")).toBeOnTheScreen(),
    };
  },
  async addPasskey(server) {
    const { device } = await openAsDentist(server, "/account/passkeys");
    return {
      device,
      submit: () => pressControl("Add a passkey"),
      retry: () => pressControl("Retry"),
      verify: () => expect(screen.getAllByRole("button", { name: /^Remove / })).toHaveLength(1),
    };
  },
  async removePasskey(server) {
    const { device } = await openAsDentist(server, "/account/passkeys");
    await pressControl("Add a passkey");
    return {
      device,
      async submit() {
        await pressControl(/^Remove /);
        await pressControl("Yes, remove");
      },
      verify: () => expect(screen.getByText("Sign in without a password")).toBeOnTheScreen(),
    };
  },
};
