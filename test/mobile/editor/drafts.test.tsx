import { screen } from "@testing-library/react-native";

import { fillFields, pressControl, renderApp, setUpAppTests } from "../../support/app";
import { createDraftOffice, createPublishedOffice } from "../../support/factories/offices";
import { createUnverifiedOwner } from "../../support/factories/users";
import { openEditor } from "./openEditor";

const server = setUpAppTests();

describe("drafts", () => {
  it("has one draft after the wizard's first step is submitted twice", async () => {
    await renderApp(server, { signedInAs: await createUnverifiedOwner(server) });
    await pressControl("List your first office");
    for (const title of ["Sala 1", "Sala 2"]) {
      await fillFields({ Title: title });
      await pressControl("Save and continue");
      await screen.findByText("Where is it?");
      await pressControl("Back");
    }

    await pressControl("Finish later");

    expect(await screen.findByText("Sala 2")).toBeOnTheScreen();
    expect(screen.getAllByText("Draft")).toHaveLength(1);
  });

  it("opens the duplicate of a published office as a draft with its own room number", async () => {
    await openEditor(server, await createPublishedOffice(server));

    await pressControl("Duplicate");
    await fillFields({
      "Title of the new listing": "Sala 2",
      "Room or suite in the address": "43",
    });
    await pressControl("Create draft");

    expect(await screen.findByRole("heading", { name: "Sala 2" })).toBeOnTheScreen();
    expect(screen.getByText("Draft")).toBeOnTheScreen();
    expect(screen.getByText("Avenida Paulista, 1578, 43")).toBeOnTheScreen();
  });

  it("says that a duplicate has no blocked dates", async () => {
    await openEditor(server, await createDraftOffice(server));

    await pressControl("Duplicate");
    await pressControl("Create draft");

    expect(
      await screen.findByText(/^Draft created\. Blocked dates were not copied/),
    ).toBeOnTheScreen();
  });

  it("deletes a draft and returns to My offices", async () => {
    const { owner } = await createDraftOffice(server);
    await renderApp(server, { signedInAs: owner });
    await pressControl(/Consultório na Paulista/);

    await pressControl("Delete");
    await pressControl("Delete draft");

    expect(await screen.findByText("No offices yet")).toBeOnTheScreen();
  });
});
