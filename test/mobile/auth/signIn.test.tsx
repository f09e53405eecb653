import { screen } from "@testing-library/react-native";

import { pressControl, renderApp, restartApp, setUpAppTests } from "../../support/app";
import { submitCredentials } from "../../support/app/accountFlows";
import { createDentist } from "../../support/factories/users";

const server = setUpAppTests();

it("opens Search for a dentist who types the e-mail with capitals and a trailing space", async () => {
  await createDentist(server, { email: "ana.souza@example.com" });
  await renderApp(server);

  await submitCredentials("Ana.Souza@Example.com ");

  expect(await screen.findByRole("tab", { name: "Search" })).toBeSelected();
});

it("shows an error for a wrong password", async () => {
  const dentist = await createDentist(server);
  await renderApp(server);

  await submitCredentials(dentist.user.email, "wrong password");

  expect(await screen.findByRole("alert")).toHaveTextContent("Wrong e-mail or password.");
});

it("signs in with the same input when Retry is pressed after a timeout", async () => {
  const dentist = await createDentist(server);
  const { network } = await renderApp(server);
  const stopFailing = network.failRequests("POST /auth/login", "timeout");
  await submitCredentials(dentist.user.email);
  await screen.findByRole("alert");

  stopFailing();
  await pressControl("Retry");

  expect(await screen.findByRole("tab", { name: "Search" })).toBeOnTheScreen();
});

it("stays signed in under the offline banner after a cold start without a network", async () => {
  const dentist = await createDentist(server);
  const device = await renderApp(server);
  await submitCredentials(dentist.user.email);
  await screen.findByRole("tab", { name: "Search" });

  await restartApp(device, { isOffline: true });
  await pressControl("Profile", "tab");

  expect(await screen.findByText("Ana Souza")).toBeOnTheScreen();
  expect(screen.getByText("You are offline")).toBeOnTheScreen();
});

it.each(["/dentist/profile", "/role-choice", "/unknown"])(
  "shows Sign in for a link to %s when signed out",
  async (route) => {
    await renderApp(server, { route });

    expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  },
);

it.each(["/sign-in", "/advertiser/calendar", "/unknown"])(
  "shows Search for a link to %s when signed in as a dentist",
  async (route) => {
    await renderApp(server, { route, signedInAs: await createDentist(server) });

    expect(await screen.findByRole("tab", { name: "Search" })).toBeSelected();
  },
);

it("falls back to Portuguese on a phone set to Spanish", async () => {
  await renderApp(server, { languageTag: "es-AR" });

  expect(await screen.findByRole("button", { name: "Entrar" })).toBeOnTheScreen();
});
