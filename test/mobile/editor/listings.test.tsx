import { screen } from "@testing-library/react-native";

import {
  fillFields,
  goOffline,
  pressControl,
  renderApp,
  restartApp,
  returnToForeground,
  setUpAppTests,
} from "../../support/app";
import { setSchedule } from "../../support/factories/availability";
import {
  createDraftOffice,
  createPublishedOffice,
  uploadPhotos,
} from "../../support/factories/offices";
import { createUnverifiedOwner } from "../../support/factories/users";
import { openEditor } from "./openEditor";

const server = setUpAppTests();

const MORNING_FIELD = "Morning · 07:00–12:00";

async function createCompleteDraft() {
  const draft = await createDraftOffice(server);
  await uploadPhotos(draft.owner, draft.office.id, 3);
  return draft;
}

describe("My offices", () => {
  it("lists the unmet publish checks of a draft", async () => {
    const { owner } = await createDraftOffice(server, { prices: [] });

    await renderApp(server, { signedInAs: owner });

    expect(await screen.findByText("Still needs: photos, a price")).toBeOnTheScreen();
  });

  it("marks a published office as hidden when the payout account is restricted", async () => {
    const { owner } = await createPublishedOffice(server);
    await owner.post(`/dev/payout-accounts/${owner.user.payoutAccountId}/restrict`);

    await renderApp(server, { signedInAs: owner });

    expect(await screen.findByText("Hidden from search")).toBeOnTheScreen();
  });
});

describe("unsaved edits", () => {
  it("restores a title that was typed before the draft existed, after a restart", async () => {
    const device = await renderApp(server, { signedInAs: await createUnverifiedOwner(server) });
    await pressControl("List your first office");
    await fillFields({ Title: "Sala 2" });

    await restartApp(device);
    await pressControl("List your first office");

    expect(await screen.findByLabelText("Title")).toHaveDisplayValue("Sala 2");
  });

  it("leads to the text of a failed save, after a restart", async () => {
    const { device, office } = await openEditor(server, await createDraftOffice(server), "rules");
    device.network.failRequests(/^PATCH \/offices/, "timeout");
    await fillFields({ "House rules": "Sem animais." });
    await pressControl("Save");
    await screen.findByText("This is taking too long. Try again.");

    await restartApp(device, { route: `/editor/${office.id}` });
    await pressControl("Review");

    expect(await screen.findByLabelText("House rules")).toHaveDisplayValue("Sem animais.");
  });

  it("saves the typed title on Retry after a 500", async () => {
    const { device } = await openEditor(server, await createDraftOffice(server), "basics");
    const restoreRequests = device.network.failRequests(/^PATCH \/offices/, 500);
    await fillFields({ Title: "Sala 2 " });
    await pressControl("Save");
    await screen.findByRole("button", { name: "Retry" });

    restoreRequests();
    await pressControl("Retry");

    expect(await screen.findByRole("heading", { name: "Sala 2" })).toBeOnTheScreen();
    expect(screen.queryByText(/unsaved changes/)).toBeNull();
  });

  it("returns to the saved title on Discard changes", async () => {
    await openEditor(server, await createDraftOffice(server), "basics");
    await fillFields({ Title: "Sala 2" });

    await pressControl("Discard changes");

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Consultório na Paulista");
    expect(screen.queryByText("Discard changes")).toBeNull();
  });
});

describe("prices", () => {
  it("shows the payout and the dentist's total for a price typed as 1.200", async () => {
    await openEditor(server, await createDraftOffice(server), "prices");

    await fillFields({ [MORNING_FIELD]: "1.200" });

    expect(screen.getByText("You receive R$1,200 · The dentist pays R$1,320")).toBeOnTheScreen();
  });

  it("follows another phone's change of the evening price, and keeps the typed morning price", async () => {
    const { owner, office } = await createDraftOffice(server);
    await openEditor(server, { owner, office }, "prices");
    await fillFields({ [MORNING_FIELD]: "180" });
    const prices = [{ period: "evening", priceCents: 30_000 }];
    await owner.patch(`/offices/${office.id}`, { prices });

    await returnToForeground();

    expect(await screen.findByDisplayValue("300.00")).toBeOnTheScreen();
    expect(screen.getByLabelText(MORNING_FIELD)).toHaveDisplayValue("180");
  });

  it.each([
    ["1,200", /can be read in two ways/],
    ["", "Set the price of at least one period."],
  ])("refuses %j as the only price of a published office", async (text, expectedMessage) => {
    const prices = [{ period: "morning", priceCents: 20_000 }];
    await openEditor(server, await createPublishedOffice(server, { prices }), "prices");

    await fillFields({ [MORNING_FIELD]: text });
    await pressControl("Save");

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe("overview", () => {
  it("leads from the checklist to Payout setup", async () => {
    const owner = await createUnverifiedOwner(server);
    await openEditor(server, await createDraftOffice(server, { owner }));

    await pressControl("Verified payout account");

    expect(await screen.findByRole("heading", { name: /^Payout/ })).toBeOnTheScreen();
  });

  it("disables Publish under the offline banner", async () => {
    await openEditor(server, await createCompleteDraft());
    await screen.findByRole("button", { name: "Publish", disabled: false });

    await goOffline();

    expect(screen.getByText("You are offline")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Publish" })).toBeDisabled();
  });

  it("offers the weekly schedule after publishing", async () => {
    await openEditor(server, await createCompleteDraft());

    await pressControl("Publish");
    await pressControl("Set weekly schedule");

    expect(await screen.findByRole("heading", { name: "Weekly schedule" })).toBeOnTheScreen();
  });

  it("opens Office detail as the preview of a draft", async () => {
    await openEditor(server, await createDraftOffice(server));

    await pressControl("Preview as a dentist");

    expect(await screen.findByText("Sala equipada, a dois minutos do metrô.")).toBeOnTheScreen();
  });

  it("pauses a published office, then resumes it", async () => {
    await openEditor(server, await createPublishedOffice(server));

    await pressControl("Pause");
    await pressControl("Pause ownedOffice");
    expect(await screen.findByText("Paused")).toBeOnTheScreen();

    await pressControl("Resume ownedOffice");
    expect(await screen.findByText("Published")).toBeOnTheScreen();
  });

  it("offers no way to resume a suspended office", async () => {
    const ownedOffice = await createPublishedOffice(server);
    await server.suspendOffice(ownedOffice.office.id);

    await openEditor(server, ownedOffice);

    expect(await screen.findByText("Suspended")).toBeOnTheScreen();
    expect(screen.queryByText("Resume ownedOffice")).toBeNull();
  });

  it("leads from a suspended office to Support", async () => {
    const ownedOffice = await createPublishedOffice(server);
    await server.suspendOffice(ownedOffice.office.id);
    await openEditor(server, ownedOffice);

    await pressControl("Ask support for a review");

    expect(await screen.findByText("suporte@meumocho.invalid")).toBeOnTheScreen();
  });

  it("summarises a schedule of Monday and Tuesday evenings and all of Friday", async () => {
    const ownedOffice = await createDraftOffice(server);
    await setSchedule(ownedOffice, {
      weekdays: [
        { weekday: 1, periods: ["evening"] },
        { weekday: 2, periods: ["evening"] },
        { weekday: 5, periods: ["morning", "afternoon", "evening"] },
      ],
    });

    await openEditor(server, ownedOffice);

    expect(await screen.findByText("Mon, Tue: Evening · Fri: All day")).toBeOnTheScreen();
  });
});
