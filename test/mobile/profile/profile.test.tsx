import { screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";

import {
  fillFields,
  pressControl,
  renderApp,
  restartApp,
  returnToForeground,
  setUpAppTests,
  waitUntilIdle,
} from "../../support/app";
import { openAsDentist } from "../../support/app/accountFlows";
import { createConfirmedBooking } from "../../support/factories/bookings";
import { readEmailCode } from "../../support/factories/emailCodes";

const server = setUpAppTests({ SUPPORT_EMAIL: "ajuda@example.com" });

it("adds the advertiser role when a dentist switches to it", async () => {
  const { dentist } = await openAsDentist(server);

  await pressControl("Switch to Advertiser");

  expect(await screen.findByRole("tab", { name: "My offices" })).toBeSelected();
  expect((await dentist.get("/me")).body.roles).toEqual(["dentist", "advertiser"]);
});

it("keeps the active role after a restart", async () => {
  const { device } = await openAsDentist(server);
  await pressControl("Switch to Advertiser");

  await restartApp(device);

  expect(await screen.findByRole("tab", { name: "My offices" })).toBeSelected();
});

it("applies a language choice to the screen and to the account", async () => {
  const { dentist } = await openAsDentist(server);

  await pressControl("Language");
  await pressControl("Português", "radio");

  await screen.findByRole("heading", { name: "Perfil" });
  await waitUntilIdle();
  expect((await dentist.get("/me")).body.language).toBe("pt-BR");
});

it("keeps the dark theme after a restart", async () => {
  const { device } = await openAsDentist(server);
  await pressControl("Theme");
  await pressControl("Dark", "radio");

  await restartApp(device, { route: "/dentist/profile" });

  expect(await screen.findByRole("button", { name: "Theme" })).toHaveAccessibilityValue({
    text: "Dark",
  });
});

it("shows a name changed elsewhere on return to the foreground", async () => {
  const { dentist } = await openAsDentist(server);
  await dentist.patch("/me", { fullName: "Ana Souza Lima" });

  await returnToForeground();

  expect(await screen.findByText("Ana Souza Lima")).toBeOnTheScreen();
});

describe("personal data", () => {
  async function savePersonalData(textByLabel: Record<string, string>) {
    const { dentist } = await openAsDentist(server);
    await pressControl("Personal data");
    await fillFields(textByLabel);
    await pressControl("Save");
    return dentist;
  }

  it("is saved normalised", async () => {
    const dentist = await savePersonalData({
      "Full name": "Maria D'Ávila-Conceição ",
      Phone: "55 99123-4567",
      "CPF or CNPJ": "12.abc.345/01de-35",
      "CRO number": "SP-CD-654321",
    });

    await screen.findByText("CRO-SP 654321");
    expect((await dentist.get("/me")).body).toMatchObject({
      fullName: "Maria D'Ávila-Conceição",
      phone: "+5555991234567",
      taxId: "12ABC34501DE35",
    });
  });

  it.each([
    ["CPF or CNPJ", "529.982.247-26", "This CPF or CNPJ is not valid."],
    ["CRO number", "123456/RJ", "This CRO is from a different state than the one chosen."],
    ["CRO number", "", "Dentists need a CRO number."],
  ])("names the cause when %s is '%s'", async (label, text, expectedMessage) => {
    await savePersonalData({ [label]: text });

    expect(await screen.findByHintText(expectedMessage)).toHaveAccessibleName(label);
  });

  it("confirms a changed e-mail with a resent code", async () => {
    const dentist = await savePersonalData({ "E-mail": "Ana.Souza@Example.com " });
    await pressControl("Send a new code");
    await screen.findByText(/A new code is on its way/);

    await fillFields({ "8-digit code": await readEmailCode(server, "ana.souza@example.com") });
    await pressControl("Confirm");
    await pressControl("Done");

    await screen.findByRole("heading", { name: "Profile" });
    expect((await dentist.get("/me")).body).toMatchObject({
      email: "ana.souza@example.com",
      isEmailConfirmed: true,
    });
  });
});

it("shares the account's data as meu-mocho.json", async () => {
  const { dentist, device } = await openAsDentist(server);

  await pressControl("Export my data");

  await waitUntilIdle();
  expect(device.sharedFiles).toMatchObject([{ fileName: "meu-mocho.json" }]);
  expect(device.sharedFiles[0]!.content.toString()).toContain(dentist.user.email);
});

it("opens a message to the support address", async () => {
  await openAsDentist(server);

  await pressControl("Help and support");
  await pressControl("Write to us");

  await waitUntilIdle();
  expect(openURL).toHaveBeenCalledWith(expect.stringMatching(/^mailto:ajuda@example\.com\?/));
});

it("shows the support address offline, although the screen was never opened", async () => {
  const { device } = await openAsDentist(server);

  await restartApp(device, { isOffline: true, route: "/account/support" });

  expect(await screen.findByText("ajuda@example.com")).toBeOnTheScreen();
});

describe("account deletion", () => {
  async function confirmDeletion() {
    await pressControl("Delete account");
    await pressControl("Delete my account");
    await pressControl("Yes, delete");
  }

  it("is confirmed on Sign in, and GET /me then returns 401", async () => {
    const { dentist } = await openAsDentist(server);

    await confirmDeletion();

    await screen.findByText("Your account has been deleted.");
    expect((await dentist.get("/me")).status).toBe(401);
  });

  async function openBlockingBooking() {
    const { dentist } = await createConfirmedBooking(server);
    await renderApp(server, { signedInAs: dentist, route: "/dentist/profile" });
    await confirmDeletion();
    await screen.findByText("Your account was not deleted");
    await pressControl("Consultório na Paulista");
  }

  it("lists the confirmed booking that prevents it, and opens that booking", async () => {
    await openBlockingBooking();

    expect(await screen.findByRole("button", { name: "Directions" })).toBeOnTheScreen();
  });

  it("drops the refusal once that booking is cancelled", async () => {
    await openBlockingBooking();
    await pressControl("Cancel booking");
    await pressControl("Yes, cancel");
    await waitUntilIdle();

    await pressControl("Back");

    await screen.findByRole("button", { name: "Delete my account" });
    expect(screen.queryByText("Your account was not deleted")).toBeNull();
  });
});
