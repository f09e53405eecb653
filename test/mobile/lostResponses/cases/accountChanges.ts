import { screen } from "@testing-library/react-native";

import { fillFields, pressControl, renderApp } from "../../../support/app";
import { openAsDentist } from "../../../support/app/accountFlows";
import { readEmailCode } from "../../../support/factories/emailCodes";
import { createDentist } from "../../../support/factories/users";
import type { LostResponseCases } from "../lostResponseCase";

const PENDING_EMAIL = "souza@example.com";

async function openWithPendingEmail(server) {
  const dentist = await createDentist(server);
  await dentist.patch("/me", { email: PENDING_EMAIL });
  return renderApp(server, { signedInAs: dentist, route: "/dentist/profile" });
}

export const accountChangeCases: LostResponseCases = {
  ensureEmailConfirmationCode: async (server) => ({
    device: await openWithPendingEmail(server),
    submit: () => pressControl("Confirm e-mail"),
    retry: () => pressControl("Retry"),
    verify: () => expect(screen.getByText(/code that we sent to souza@/)).toBeOnTheScreen(),
  }),
  async requestEmailConfirmationCode(server) {
    const device = await openWithPendingEmail(server);
    await pressControl("Confirm e-mail");
    return {
      device,
      submit: () => pressControl("Send a new code"),
      verify: () => expect(screen.getByText(/^A new code is on its way/)).toBeOnTheScreen(),
    };
  },
  async confirmEmail(server) {
    const device = await openWithPendingEmail(server);
    await pressControl("Confirm e-mail");
    await fillFields({ "8-digit code": await readEmailCode(server, PENDING_EMAIL) });
    return {
      device,
      submit: () => pressControl("Confirm"),
      verify: () => expect(screen.getByText(/We can now write to souza@/)).toBeOnTheScreen(),
    };
  },
  async cancelEmailChange(server) {
    const device = await openWithPendingEmail(server);
    await pressControl("Confirm e-mail");
    return {
      device,
      submit: () => pressControl("Cancel the change"),
      verify: () => expect(screen.getByText("Change cancelled")).toBeOnTheScreen(),
    };
  },
  async addRole(server) {
    const { device } = await openAsDentist(server);
    return {
      device,
      submit: () => pressControl("Switch to Advertiser"),
      verify: () => expect(screen.getByRole("tab", { name: "My offices" })).toBeSelected(),
    };
  },
  async removeRole(server) {
    const user = await createDentist(server, { roles: ["dentist", "advertiser"] });
    const device = await renderApp(server, { signedInAs: user, route: "/dentist/profile" });
    await pressControl("Remove the Advertiser role");
    return {
      device,
      submit: () => pressControl("Yes, remove"),
      verify: () => expect(screen.queryByText(/Remove the \w+ role/)).toBeNull(),
    };
  },
  async deleteAccount(server) {
    const { device } = await openAsDentist(server, "/account/delete");
    await pressControl("Delete my account");
    return {
      device,
      submit: () => pressControl("Yes, delete"),
      retry: () => pressControl("Retry"),
      verify: () => expect(screen.getByText("Your account has been deleted.")).toBeOnTheScreen(),
    };
  },
};
