import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import {
  fillFields,
  pressControl,
  renderApp,
  restartApp,
  setUpAppTests,
  waitUntilIdle,
} from "../../support/app";
import { createDraftOffice, uploadPhotos } from "../../support/factories/offices";
import { createUnverifiedOwner } from "../../support/factories/users";
import { MORNING_FIELD, openEditor } from "./openEditor";

const server = setUpAppTests();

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

  it("reports none after a price typed as 180 is saved and its response is lost", async () => {
    const { device } = await openEditor(server, await createDraftOffice(server));
    device.network.failRequests(/^PATCH \/offices/, "lost_response");
    await pressControl(/^Prices/);
    await fillFields({ [MORNING_FIELD]: "180" });
    await pressControl("Save");
    await waitUntilIdle();

    await pressControl("Back");

    expect(await screen.findByText(/^Morning\sR\$180/)).toBeOnTheScreen();
    expect(screen.queryByText(/unsaved changes/)).toBeNull();
  });

  it("saves the equipment list that 0.1.0 stored", async () => {
    const { device, office, fetchOffice } = await openEditor(
      server,
      await createDraftOffice(server),
    );
    await waitUntilIdle();
    const edits = [
      { officeId: office.id, step: "equipment", values: { equipment: ["wifi", "parking"] } },
    ];
    await AsyncStorage.setItem(
      "store:account:unsavedEdits",
      JSON.stringify({ state: { edits }, version: 0 }),
    );

    await restartApp(device, { route: `/editor/${office.id}` });
    await pressControl("Review");
    await pressControl("Save");

    await waitUntilIdle();
    expect((await fetchOffice()).equipment).toEqual(["wifi", "parking"]);
  });
});

describe("Publish with an unsaved price", () => {
  async function pressPublishAfterEdit() {
    const draft = await createDraftOffice(server);
    await uploadPhotos(draft.owner, draft.office.id, 3);
    const { fetchOffice } = await openEditor(server, draft);
    await pressControl(/^Prices/);
    await fillFields({ [MORNING_FIELD]: "180" });
    await pressControl("Back");
    await pressControl("Publish");
    return fetchOffice;
  }

  it("asks first, and leaves the office a draft", async () => {
    const fetchOffice = await pressPublishAfterEdit();

    await waitUntilIdle();
    expect(screen.getByText("Publish without saving?")).toBeOnTheScreen();
    expect((await fetchOffice()).status).toBe("draft");
  });

  it.each([
    [18_000, ["Review “Prices”", "Save", "Publish"]],
    [20_000, ["Publish without the changes"]],
  ])("publishes at %i cents after %j", async (priceCents, labels) => {
    const fetchOffice = await pressPublishAfterEdit();

    for (const label of labels) await pressControl(label);

    await screen.findByText("Published");
    expect((await fetchOffice()).prices[0]).toEqual({ period: "morning", priceCents });
  });
});
