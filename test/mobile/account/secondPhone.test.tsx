// `dentist` is the API client of another phone's session.
import { screen } from "@testing-library/react-native";

import {
  fillFields,
  pressControl,
  restartApp,
  returnToForeground,
  setUpAppTests,
  waitUntilIdle,
} from "../../support/app";
import { openAsDentist } from "../../support/app/accountFlows";
import { setDeviceLanguage } from "../../support/app/mocks/localization";

const server = setUpAppTests();
const OTHER_PHONE_EDITS = {
  phone: "+5521998760000",
  cro: "654321",
  croUf: "RJ",
  taxId: "52998224725",
};

async function readUser(dentist) {
  await waitUntilIdle();
  return (await dentist.get("/me")).body;
}

it.each([
  ["has not read them", async () => {}],
  ["has read them with the form open", returnToForeground],
])("keeps the other phone's edits when a phone that %s saves a name", async (_state, runEvent) => {
  const { dentist } = await openAsDentist(server, "/account/personal-data");
  await dentist.patch("/me", OTHER_PHONE_EDITS);
  await runEvent();
  await waitUntilIdle();

  await fillFields({ "Full name": "Ana Lima" });
  await pressControl("Save");

  expect(await readUser(dentist)).toMatchObject({ ...OTHER_PHONE_EDITS, fullName: "Ana Lima" });
});

it("does not restore a role that the other phone removed", async () => {
  const { dentist } = await openAsDentist(server);
  await dentist.patch("/me", { roles: ["advertiser"] });

  await pressControl("Switch to Advertiser");

  expect((await readUser(dentist)).roles).toEqual(["advertiser"]);
});

it("keeps its tabs when the other phone switches role", async () => {
  const { dentist } = await openAsDentist(server);
  await dentist.patch("/me", { roles: ["dentist", "advertiser"], preferredRole: "advertiser" });

  await returnToForeground();

  expect(
    await screen.findByRole("button", { name: "Remove the Advertiser role" }),
  ).toBeOnTheScreen();
});

it("keeps the other phone's notification setting when it changes another", async () => {
  const { dentist } = await openAsDentist(server, "/account/notifications");
  await dentist.patch("/me", { isEmailEnabled: false });

  await pressControl("Reminders", "switch");

  expect(await readUser(dentist)).toMatchObject({
    isEmailEnabled: false,
    areRemindersEnabled: false,
  });
});

describe("the account's language", () => {
  it("stays the other phone's pt-BR after a restart in English", async () => {
    const { dentist, device } = await openAsDentist(server);
    await dentist.patch("/me", { language: "pt-BR" });

    await restartApp(device);

    expect((await readUser(dentist)).language).toBe("pt-BR");
  });

  it("becomes en when English is chosen on a phone that already shows it", async () => {
    const { dentist } = await openAsDentist(server);
    await dentist.patch("/me", { language: "pt-BR" });

    await pressControl("Language");
    await pressControl("English", "radio");

    expect((await readUser(dentist)).language).toBe("en");
  });

  it("follows a change of this phone's system language", async () => {
    const { dentist, device } = await openAsDentist(server);

    setDeviceLanguage("pt-BR");
    await restartApp(device);

    expect((await readUser(dentist)).language).toBe("pt-BR");
  });
});
