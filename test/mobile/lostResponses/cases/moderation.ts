import { screen } from "@testing-library/react-native";

import { pressControl, renderApp } from "../../../support/app";
import { createPublishedOffice } from "../../../support/factories/offices";
import { createReviewedBooking } from "../../../support/factories/reviews";
import { createDentist } from "../../../support/factories/users";
import type { LostResponseCases } from "../lostResponseCase";

const MENU_LABELS = { office: "Office options", review: "Options for the review by Ana S." };

async function pressMenuItem(server, kind: "office" | "review", label: string) {
  const { office } = await createReviewedBooking(server);
  const signedInAs = await createDentist(server);
  const device = await renderApp(server, { signedInAs, route: `/offices/${office.id}` });
  await pressControl(MENU_LABELS[kind]);
  await pressControl(label);
  return device;
}

async function setUpReport(server, kind: "office" | "review") {
  const device = await pressMenuItem(server, kind, `Report this ${kind}`);
  await pressControl("False or misleading", "radio");
  return {
    device,
    submit: () => pressControl("Send report"),
    verify: () => expect(screen.getByText("Report sent")).toBeOnTheScreen(),
  };
}

export const moderationCases: LostResponseCases = {
  reportOffice: (server) => setUpReport(server, "office"),
  reportReview: (server) => setUpReport(server, "review"),

  blockOfficeOwner: async (server) => ({
    device: await pressMenuItem(server, "office", "Block the advertiser"),
    submit: () => pressControl("Block"),
    verify() {
      expect(screen.getByRole("tab", { name: "Search" })).toBeSelected();
      expect(screen.queryByText("Consultório na Paulista")).not.toBeOnTheScreen();
    },
  }),

  blockReviewAuthor: async (server) => ({
    device: await pressMenuItem(server, "review", "Block the author"),
    submit: () => pressControl("Block"),
    verify: () =>
      expect(
        screen.queryByText("Sala impecável.", { includeHiddenElements: true }),
      ).not.toBeOnTheScreen(),
  }),

  async deleteUserBlock(server) {
    const { office } = await createPublishedOffice(server);
    const dentist = await createDentist(server);
    await dentist.post(`/offices/${office.id}/block-owner`);
    return {
      device: await renderApp(server, { signedInAs: dentist, route: "/account/blocked" }),
      submit: () => pressControl(/^Unblock /),
      verify: () => expect(screen.getByText("Nobody is blocked")).toBeOnTheScreen(),
    };
  },
};
