import { screen } from "@testing-library/react-native";

import { pressControl, renderApp, waitUntilIdle } from "../../../support/app";
import { createUnverifiedOwner } from "../../../support/factories/users";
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
    const device = await renderApp(server, { signedInAs: owner, route: "/payout" });
    await waitUntilIdle();
    const { payoutAccountId } = (await owner.get("/me")).body;
    await owner.post(`/dev/payout-accounts/${payoutAccountId}/verify`);
    return {
      device,
      submit: () => pressControl("Check again"),
      verify: () => expect(screen.getByText("Verified")).toBeOnTheScreen(),
    };
  },
};
