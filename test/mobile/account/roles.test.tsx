import { screen } from "@testing-library/react-native";

import {
  goOffline,
  goOnline,
  pressControl,
  renderApp,
  setUpAppTests,
  waitUntilIdle,
} from "../../support/app";
import { signOut, submitCredentials } from "../../support/app/accountFlows";
import { createConfirmedBooking } from "../../support/factories/bookings";
import { createDentist } from "../../support/factories/users";

const server = setUpAppTests();
let user;

beforeEach(async () => {
  user = await createDentist(server, { roles: ["dentist", "advertiser"] });
});

it("opens the role of the last switch at the next sign-in", async () => {
  await renderApp(server, { signedInAs: user, route: "/dentist/profile" });
  await pressControl("Switch to Advertiser");
  await waitUntilIdle();
  await signOut();

  await submitCredentials(user.user.email);

  expect(await screen.findByRole("tab", { name: "My offices" })).toBeSelected();
});

it("sends a switch that was made offline on reconnection", async () => {
  await renderApp(server, { signedInAs: user, route: "/dentist/profile" });
  await goOffline();
  await pressControl("Switch to Advertiser");

  await goOnline();

  await waitUntilIdle();
  expect((await user.get("/me")).body.preferredRole).toBe("advertiser");
});

describe("Remove the Dentist role", () => {
  async function confirmRemoval() {
    await renderApp(server, { signedInAs: user, role: "advertiser", route: "/advertiser/profile" });
    await pressControl("Remove the Dentist role");
    await pressControl("Yes, remove");
    await waitUntilIdle();
  }

  it("removes the role", async () => {
    await confirmRemoval();

    expect((await user.get("/me")).body.roles).toEqual(["advertiser"]);
  });

  it("names an open booking as the cause of a refusal", async () => {
    await createConfirmedBooking(server, { dentist: user });

    await confirmRemoval();

    expect(await screen.findByRole("alert")).toHaveTextContent(/open requests or bookings/);
  });
});
