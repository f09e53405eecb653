import { screen } from "@testing-library/react-native";

import { fillFields, goOffline, pressControl, renderApp, setUpAppTests } from "../../support/app";
import { setSchedule } from "../../support/factories/availability";
import {
  createDraftOffice,
  createPublishedOffice,
  uploadPhotos,
} from "../../support/factories/offices";
import { changePayoutAccount, createUnverifiedOwner } from "../../support/factories/users";
import { MORNING_FIELD, openEditor } from "./openEditor";

const server = setUpAppTests();

async function createEveningOffice(options = {}) {
  const ownedOffice = await createPublishedOffice(server, options);
  await setSchedule(ownedOffice, { weekdays: [{ weekday: 1, periods: ["evening"] }] });
  return ownedOffice;
}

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
    await changePayoutAccount(owner, "restrict");

    await renderApp(server, { signedInAs: owner });

    expect(await screen.findByText("Hidden from search")).toBeOnTheScreen();
  });

  it("shows a payout restriction that began while another tab was open", async () => {
    const { owner } = await createPublishedOffice(server);
    await renderApp(server, { signedInAs: owner });
    await screen.findByText("Published");
    await pressControl("Profile", "tab");
    await changePayoutAccount(owner, "restrict");

    await pressControl("My offices", "tab");

    expect(await screen.findByText("Hidden from search")).toBeOnTheScreen();
  });

  it("marks a published office as hidden when no open period has a price", async () => {
    const prices = [{ period: "morning", priceCents: 20_000 }];
    const { owner } = await createEveningOffice({ prices });

    await renderApp(server, { signedInAs: owner });

    expect(await screen.findByText("No open period has a price")).toBeOnTheScreen();
    expect(screen.getByText("Hidden from search")).toBeOnTheScreen();
  });
});

describe("prices", () => {
  it("shows the payout and the dentist's total for a price typed as 1.200", async () => {
    await openEditor(server, await createDraftOffice(server), "prices");

    await fillFields({ [MORNING_FIELD]: "1.200" });

    expect(screen.getByText("You receive R$1,200 · The dentist pays R$1,320")).toBeOnTheScreen();
  });

  it("warns that clearing the evening price leaves an evening-only office unbookable", async () => {
    await openEditor(server, await createEveningOffice(), "prices");

    await fillFields({ "Evening · 18:00–22:00": "" });

    expect(screen.getByText(/^The weekly schedule closes every period/)).toBeOnTheScreen();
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

  it("disables Publish offline", async () => {
    await openEditor(server, await createCompleteDraft());
    await screen.findByRole("button", { name: "Publish", disabled: false });

    await goOffline();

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

  it("pauses a published office", async () => {
    await openEditor(server, await createPublishedOffice(server));

    await pressControl("Pause");
    await pressControl("Pause listing");

    expect(await screen.findByText("Paused")).toBeOnTheScreen();
  });

  it("resumes a paused office", async () => {
    const { owner, office } = await createPublishedOffice(server);
    await owner.patch(`/offices/${office.id}`, { status: "paused" });
    await openEditor(server, { owner, office });

    await pressControl("Resume listing");

    expect(await screen.findByText("Published")).toBeOnTheScreen();
  });

  it("offers no way to resume a suspended office", async () => {
    const ownedOffice = await createPublishedOffice(server);
    await server.runOperatorCommand("suspend-office", ownedOffice.office.id);

    await openEditor(server, ownedOffice);

    expect(await screen.findByText("Suspended")).toBeOnTheScreen();
    expect(screen.queryByText("Resume listing")).toBeNull();
  });

  it("leads from a suspended office to Support", async () => {
    const ownedOffice = await createPublishedOffice(server);
    await server.runOperatorCommand("suspend-office", ownedOffice.office.id);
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
