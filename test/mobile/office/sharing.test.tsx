import { screen } from "@testing-library/react-native";
import { Share } from "react-native";

import {
  pressControl,
  receiveLink,
  renderApp,
  setUpAppTests,
  shareMessage,
} from "../../support/app";
import { submitCredentials } from "../../support/app/accountFlows";
import { createDraftOffice, createPublishedOffice } from "../../support/factories/offices";
import { createDentist } from "../../support/factories/users";

const server = setUpAppTests();
const SHARE_BUTTON_NAME = "Share office";

describe("sharing an office", () => {
  it("sends its title and link from Office detail", async () => {
    const { office } = await createPublishedOffice(server);
    const dentist = await createDentist(server);
    await renderApp(server, { signedInAs: dentist, route: `/offices/${office.id}` });

    expect(await shareMessage(SHARE_BUTTON_NAME)).toBe(
      `Consultório na Paulista, on Meu Mocho:\n${server.url}/share/offices/${office.id}`,
    );
  });

  it("sends its link from My offices", async () => {
    const { owner, office } = await createPublishedOffice(server);
    await renderApp(server, { signedInAs: owner });

    expect(await shareMessage(SHARE_BUTTON_NAME)).toContain(`/share/offices/${office.id}`);
  });

  it("offers a retry after the share sheet fails to open", async () => {
    const { owner } = await createPublishedOffice(server);
    await renderApp(server, { signedInAs: owner });
    jest.spyOn(Share, "share").mockRejectedValueOnce(new Error("No activity found"));

    await pressControl(SHARE_BUTTON_NAME);

    expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
  });

  it("is not offered for a draft", async () => {
    const { owner } = await createDraftOffice(server);

    await renderApp(server, { signedInAs: owner });

    await screen.findByText("Consultório na Paulista");
    expect(screen.queryByRole("button", { name: SHARE_BUTTON_NAME })).toBeNull();
  });
});

describe("a shared link", () => {
  it("opens Office detail although it has a tracking parameter", async () => {
    const { office } = await createPublishedOffice(server);
    await renderApp(server, { signedInAs: await createDentist(server) });

    await receiveLink(`https://api.meumocho.invalid/share/offices/${office.id}?fbclid=abc`);

    expect(await screen.findByRole("button", { name: "Book" })).toBeOnTheScreen();
  });

  it("opens Office detail after sign-in", async () => {
    const { office } = await createPublishedOffice(server);
    const dentist = await createDentist(server);
    await renderApp(server);
    await receiveLink(`https://api.meumocho.invalid/share/offices/${office.id}`);

    await submitCredentials(dentist.user.email);

    expect(await screen.findByRole("button", { name: "Book" })).toBeOnTheScreen();
  });
});
