import { screen } from "@testing-library/react-native";

import { createDentist, PASSWORD } from "../factories/users";
import { fillFields, pressControl } from "./interactions";
import { renderIdleApp } from "./renderApp";

export async function openAsDentist(server: { url: string }, route = "/dentist/profile") {
  const dentist = await createDentist(server, { language: "en" });
  const device = await renderIdleApp(server, { signedInAs: dentist, route });
  return { dentist, device };
}

export async function submitCredentials(email: string, password = PASSWORD) {
  await fillFields({ "E-mail": email, Password: password });
  await pressControl("Sign in");
}

export async function signOut() {
  await pressControl("Profile", "tab");
  await pressControl("Sign out");
  await pressControl("Yes, sign out");
  await screen.findByRole("button", { name: "Sign in" });
}
