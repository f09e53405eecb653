import { screen } from "@testing-library/react-native";

import { pressControl, renderApp } from "../../../support/app";
import { blockPeriods } from "../../../support/factories/availability";
import { createPublishedOffice } from "../../../support/factories/offices";
import { createBlockedSlotAlert } from "../../../support/factories/slotAlerts";
import { createDentist } from "../../../support/factories/users";
import type { LostResponseCases } from "../lostResponseCase";

export const slotAlertCases: LostResponseCases = {
  async createSlotAlert(server) {
    const { owner, office } = await createPublishedOffice(server);
    await blockPeriods({ owner, office }, "2027-03-02", ["morning"]);
    const signedInAs = await createDentist(server);
    const device = await renderApp(server, { signedInAs, route: `/offices/${office.id}` });
    await pressControl("Tell me if it frees up");
    return {
      device,
      submit: () => pressControl("Morning", "switch"),
      retry: () => pressControl("Retry"),
      verify: () => expect(screen.getByText("My alerts (1 of 20)")).toBeOnTheScreen(),
    };
  },
  async deleteSlotAlert(server) {
    const { dentist } = await createBlockedSlotAlert(server, {
      date: "2027-03-09",
      period: "morning",
    });
    return {
      device: await renderApp(server, { signedInAs: dentist, route: "/slot-alerts" }),
      submit: () => pressControl(/^Remove alert/),
      retry: () => pressControl("Retry"),
      verify: () => expect(screen.getByText("No period alerts")).toBeOnTheScreen(),
    };
  },
};
