import { act, screen, waitFor } from "@testing-library/react-native";
import { Share } from "react-native";

import { pressControl, renderApp, setUpAppTests } from "../../support/app";
import { submitCredentials } from "../../support/app/accountFlows";
import { createDraftOffice, createPublishedOffice } from "../../support/factories/offices";
import { createDentist } from "../../support/factories/users";

const server = setUpAppTests();
const addLinkListener = jest.spyOn(jest.requireMock("expo-linking"), "addEventListener");
const SHARE_BUTTON_NAME = "Share office";

async function readSharedMessage() {
  const share = jest
    .spyOn(Share, "share")
    .mockClear()
    .mockResolvedValue({ action: "sharedAction" });
  await pressControl(SHARE_BUTTON_NAME);
  await waitFor(() => expect(share).toHaveBeenCalledTimes(1));
  return share.mock.calls[0][0].message;
}

function openLink(url: string) {
  return act(() => addLinkListener.mock.lastCall[1]({ url }));
}

describe("sharing an office", () => {
  it("sends its title and link from Office detail", async () => {
    const { office } = await createPublishedOffice(server);
    const dentist = await createDentist(server);
    await renderApp(server, { signedInAs: dentist, route: `/offices/${office.id}` });

    expect(await readSharedMessage()).toBe(
      `Consultório na Paulista, on Meu Mocho:\n${server.url}/share/offices/${office.id}`,
    );
  });

  it("sends its link from My offices", async () => {
    const { owner, office } = await createPublishedOffice(server);
    await renderApp(server, { signedInAs: owner });

    expect(await readSharedMessage()).toContain(`/share/offices/${office.id}`);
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

    await openLink(`https://api.meumocho.invalid/share/offices/${office.id}?fbclid=abc`);

    expect(await screen.findByRole("button", { name: "Book" })).toBeOnTheScreen();
  });

  it("opens Office detail after sign-in", async () => {
    const { office } = await createPublishedOffice(server);
    const dentist = await createDentist(server);
    await renderApp(server);
    await openLink(`https://api.meumocho.invalid/share/offices/${office.id}`);

    await submitCredentials(dentist.user.email);

    expect(await screen.findByRole("button", { name: "Book" })).toBeOnTheScreen();
  });
});
