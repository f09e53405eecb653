import { screen } from "@testing-library/react-native";

import {
  fillFields,
  pressControl,
  renderApp,
  setUpAppTests,
  waitUntilIdle,
} from "../../support/app";
import { signOut, submitCredentials } from "../../support/app/accountFlows";
import { advanceClock, runDueJobs } from "../../support/factories/clock";
import { confirmEmail, readEmailCode } from "../../support/factories/emailCodes";
import { createDentist } from "../../support/factories/users";

const server = setUpAppTests();
const EMAIL = "ana@example.com";

async function submitCode(code: string) {
  await fillFields({ "8-digit code": code });
  await pressControl("Confirm");
}

describe("a change to an e-mail with a typo", () => {
  beforeEach(async () => {
    const dentist = await createDentist(server, { email: EMAIL });
    await confirmEmail(server, dentist);
    await renderApp(server, { signedInAs: dentist, route: "/dentist/profile" });
    await pressControl("Personal data");
    await fillFields({ "E-mail": "ana@exmaple.com" });
    await pressControl("Save");
    await screen.findByText("Until you confirm, you still sign in with ana@example.com.");
  });

  it("leaves the old address able to sign in", async () => {
    await pressControl("Close");
    await signOut();

    await submitCredentials(EMAIL);

    expect(await screen.findByRole("tab", { name: "Search" })).toBeSelected();
  });

  it("is shown as pending on Profile", async () => {
    await pressControl("Close");

    expect(await screen.findByText(/^Confirm ana@exmaple.com to finish/)).toBeOnTheScreen();
  });

  it("can be cancelled", async () => {
    await pressControl("Cancel the change");

    expect(await screen.findByText("Your account's e-mail is ana@example.com.")).toBeOnTheScreen();
  });
});

describe("Confirm e-mail", () => {
  async function openAfterMinutes(minutes: number) {
    const dentist = await createDentist(server, { email: EMAIL });
    await runDueJobs(server);
    await advanceClock(server, { minutes });
    await renderApp(server, { signedInAs: dentist, route: "/dentist/profile" });
    await pressControl("Confirm e-mail");
    await waitUntilIdle();
  }

  it("asks for the sign-up code after 10 minutes", async () => {
    await openAfterMinutes(10);

    expect(await screen.findByText(/code that we sent to ana@example.com/)).toBeOnTheScreen();
  });

  it("sends a working code after 45 minutes, and says that it is new", async () => {
    await openAfterMinutes(45);
    await screen.findByText(/We have just sent a new one to ana@example.com/);

    await submitCode(await readEmailCode(server, EMAIL));

    expect(await screen.findByText("E-mail confirmed")).toBeOnTheScreen();
  });
});
