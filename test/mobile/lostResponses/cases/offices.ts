import { screen } from "@testing-library/react-native";

import { fillFields, pressControl, renderApp } from "../../../support/app";
import { setSchedule } from "../../../support/factories/availability";
import { createDraftOffice } from "../../../support/factories/offices";
import { createUnverifiedOwner } from "../../../support/factories/users";
import { openCalendar } from "../../calendar/openCalendar";
import { MORNING_FIELD, openEditor } from "../../editor/openEditor";
import type { LostResponseCases } from "../lostResponseCase";

async function countOffices(owner) {
  return (await owner.get("/me/offices")).body.items.length;
}

export const officeCases: LostResponseCases = {
  async createOffice(server) {
    const owner = await createUnverifiedOwner(server);
    const device = await renderApp(server, { signedInAs: owner, route: "/editor/new" });
    await fillFields({ Title: "Sala 1" });
    return {
      device,
      submit: () => pressControl("Save and continue"),
      async verify() {
        expect(screen.getByText("Where is it?")).toBeOnTheScreen();
        expect(await countOffices(owner)).toBe(1);
      },
    };
  },
  async updateOffice(server) {
    const { device } = await openEditor(server, await createDraftOffice(server), "prices");
    await fillFields({ [MORNING_FIELD]: "180" });
    return {
      device,
      submit: () => pressControl("Save"),
      verify() {
        expect(screen.getByText(/^Morning\sR\$180/)).toBeOnTheScreen();
        expect(screen.queryByText(/unsaved changes/)).toBeNull();
      },
    };
  },
  async duplicateOffice(server) {
    const ownedOffice = await createDraftOffice(server);
    const { device } = await openEditor(server, ownedOffice);
    await pressControl("Duplicate");
    await fillFields({ "Title of the new listing": "Sala 2" });
    return {
      device,
      submit: () => pressControl("Create draft"),
      async verify() {
        expect(screen.getByRole("heading", { name: "Sala 2" })).toBeOnTheScreen();
        expect(await countOffices(ownedOffice.owner)).toBe(2);
      },
    };
  },
  async deleteOffice(server) {
    const { device } = await openEditor(server, await createDraftOffice(server));
    await pressControl("Delete");
    return {
      device,
      submit: () => pressControl("Delete draft"),
      verify: () => expect(screen.getByText("No offices yet")).toBeOnTheScreen(),
    };
  },
  async changeOpening(server) {
    const ownedOffice = await createDraftOffice(server);
    await setSchedule(ownedOffice, { weekdays: [] });
    const device = await openCalendar(server, ownedOffice);
    await pressControl("Saturday, March 6, 2027");
    return {
      device,
      submit: () => pressControl("Open full day"),
      verify: () => expect(screen.getAllByText("Free, open only on this day")).toHaveLength(3),
    };
  },
  async changeBlocks(server) {
    const device = await openCalendar(server, await createDraftOffice(server));
    await pressControl("Wednesday, March 10, 2027");
    return {
      device,
      submit: () => pressControl("Block Morning"),
      verify: () => expect(screen.getByText("Blocked by you")).toBeOnTheScreen(),
    };
  },
};
