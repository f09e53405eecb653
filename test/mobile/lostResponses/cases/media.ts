import { screen } from "@testing-library/react-native";

import { pressControl } from "../../../support/app";
import { openMediaStep } from "../../editor/openMediaStep";
import type { LostResponseCases } from "../lostResponseCase";

export const mediaCases: LostResponseCases = {
  async uploadMedia(server) {
    const { device } = await openMediaStep(server, 0);
    device.queuePickedMedia([{}]);
    return {
      device,
      submit: () => pressControl("Take photo"),
      retry: () => pressControl("Retry"),
      verify: () => expect(screen.getByText("1 of 20")).toBeOnTheScreen(),
    };
  },
  async reorderMedia(server) {
    const { device } = await openMediaStep(server, 3);
    await pressControl("Photo 3 of 3");
    return {
      device,
      submit: () => pressControl("Move earlier"),
      verify: () => expect(screen.getByText("Photo 2 of 3")).toBeOnTheScreen(),
    };
  },
  async deleteMedia(server) {
    const { device } = await openMediaStep(server, 2);
    await pressControl("Photo 2 of 2");
    await pressControl("Delete");
    await screen.findByText("Delete this photo?");
    return {
      device,
      submit: () => pressControl("Delete"),
      verify: () => expect(screen.getByText("1 of 20")).toBeOnTheScreen(),
    };
  },
};
