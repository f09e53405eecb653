import { screen } from "@testing-library/react-native";

import { pressControl, renderApp, renderIdleApp } from "../../../support/app";
import { changePayoutAccount, createUnverifiedOwner } from "../../../support/factories/users";
import type { LostResponseCases } from "../lostResponseCase";

export const payoutCases: LostResponseCases = {
  async createPayoutLink(server) {
    const owner = await createUnverifiedOwner(server);
    return {
      device: await renderApp(server, { signedInAs: owner, route: "/payout" }),
      submit: () => pressControl("Set up payouts"),
      verify: () => expect(screen.getByText("Pending")).toBeOnTheScreen(),
    };
  },

  async syncPayoutAccount(server) {
    const owner = await createUnverifiedOwner(server);
    await owner.post("/me/payout-link");
    const device = await renderIdleApp(server, { signedInAs: owner, route: "/payout" });
    await changePayoutAccount(owner, "verify");
    return {
      device,
      submit: () => pressControl("Check again"),
      verify: () => expect(screen.getByText("Verified")).toBeOnTheScreen(),
    };
  },
};
