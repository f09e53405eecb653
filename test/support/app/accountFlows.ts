import { screen } from "@testing-library/react-native";

import { PASSWORD } from "../factories/users";
import { fillFields, pressControl } from "./interactions";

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
