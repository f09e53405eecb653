import { screen } from "@testing-library/react-native";

import { fillFields, pressControl, returnToForeground } from "../../../support/app";
import { openAsDentist, signOut, submitCredentials } from "../../../support/app/accountFlows";
import { advanceClock } from "../../../support/factories/clock";
import { PASSWORD } from "../../../support/factories/users";
import type { LostResponseCases } from "../lostResponseCase";

const submitPasskey = () => pressControl("Use a passkey");

/** Opens Profile as a dentist who has a password and a passkey. */
async function openWithPasskey(server) {
  const context = await openAsDentist(server);
  await pressControl("Passkeys");
  await pressControl("Add a passkey");
  await screen.findByRole("button", { name: /^Remove / });
  await pressControl("Back");
  return context;
}

async function setUpLogin(server, submitLogin: (email: string) => Promise<void>) {
  const { dentist, device } = await openWithPasskey(server);
  await signOut();
  return {
    device,
    submit: () => submitLogin(dentist.user.email),
    verify: () => expect(screen.getByRole("tab", { name: "Search" })).toBeSelected(),
  };
}

async function setUpReauthentication(server, submit: () => Promise<void>) {
  const { device } = await openWithPasskey(server);
  await pressControl("Change password");
  await advanceClock(server, { minutes: 11 });
  await fillFields({ "New password": "cadeira verde 27" });
  await pressControl("Save password");
  await fillFields({ Password: PASSWORD });
  return {
    device,
    submit,
    blockedMutationCount: 1,
    verify: () => expect(screen.getByText("Password saved")).toBeOnTheScreen(),
  };
}

export const sessionCases: LostResponseCases = {
  logIn: (server) => setUpLogin(server, submitCredentials),
  logInWithPasskey: (server) => setUpLogin(server, submitPasskey),
  reauthenticate: (server) => setUpReauthentication(server, () => pressControl("Confirm")),
  reauthenticateWithPasskey: (server) => setUpReauthentication(server, submitPasskey),

  async refreshSession(server) {
    const { device } = await openAsDentist(server, "/dentist/bookings");
    await advanceClock(server, { minutes: 16 });
    return {
      device,
      submit: returnToForeground,
      verify: () => expect(screen.getByRole("tab", { name: "Bookings" })).toBeSelected(),
    };
  },

  async logOut(server) {
    const { device } = await openAsDentist(server);
    return {
      device,
      submit: signOut,
      retry: returnToForeground,
      verify: () => expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen(),
    };
  },
};
