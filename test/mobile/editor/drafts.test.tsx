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

  it("has one draft when Retry follows a lost response", async () => {
    const owner = await createUnverifiedOwner(server);
    const device = await renderApp(server, { signedInAs: owner, route: "/editor/new" });
    const restoreRequests = device.network.failRequests("POST /offices", "lost_response");
    await fillFields({ Title: "Sala 1" });
    await pressControl("Save and continue");
    await screen.findByRole("button", { name: "Retry" });

    restoreRequests();
    await pressControl("Retry");

    await screen.findByText("Where is it?");
    expect((await owner.get("/me/offices")).body.items).toMatchObject([{ title: "Sala 1" }]);
  });

  it("opens the duplicate of a published office as a draft with its own room number", async () => {
    await openEditor(server, await createPublishedOffice(server));

    await pressControl("Duplicate");
    await fillFields({
      "Title of the new ownedOffice": "Sala 2",
      "Room or suite in the address": "43",
    });
    await pressControl("Create draft");

    expect(await screen.findByRole("heading", { name: "Sala 2" })).toBeOnTheScreen();
    expect(screen.getByText("Draft")).toBeOnTheScreen();
    expect(screen.getByText("Avenida Paulista, 1578, 43")).toBeOnTheScreen();
  });

  it("has one duplicate when Retry follows a lost response", async () => {
    const ownedOffice = await createPublishedOffice(server);
    const { device } = await openEditor(server, ownedOffice);
    const restoreRequests = device.network.failRequests(/duplicate$/, "lost_response");
    await pressControl("Duplicate");
    await pressControl("Create draft");
    await screen.findByRole("button", { name: "Retry" });

    restoreRequests();
    await pressControl("Retry");

    await screen.findByText("Draft");
    expect((await ownedOffice.owner.get("/me/offices")).body.items).toHaveLength(2);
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
