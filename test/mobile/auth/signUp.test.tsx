import { screen } from "@testing-library/react-native";

import { fillFields, pressControl, renderApp, setUpAppTests } from "../../support/app";
import { readEmailCode } from "../../support/factories/emailCodes";
import { createUser, PASSWORD } from "../../support/factories/users";

const server = setUpAppTests();

async function submitSignUp(overrides = {}) {
  await renderApp(server);
  await pressControl("Sign up");
  await fillFields({
    "Full name": "Maria D'Ávila",
    "E-mail": "maria@example.com",
    Phone: "(11) 9 8765-4321",
    Password: PASSWORD,
    ...overrides,
  });
  await pressControl("Create account");
}

it("does not ask again for a CRO that was typed as CRO-SP 123.456", async () => {
  await submitSignUp({ "CRO number": "CRO-SP 123.456" });

  await pressControl("Dentist");

  expect(await screen.findByRole("tab", { name: "Search" })).toBeSelected();
});

it("asks for the missing CRO at role choice, and saves it with the dentist role", async () => {
  const user = await createUser(server);
  await renderApp(server, { signedInAs: user });

  await pressControl("Dentist");
  await fillFields({ "CRO number": "012345" });
  await pressControl("CRO state");
  await pressControl("Minas Gerais (MG)", "radio");
  await pressControl("Continue");

  await screen.findByRole("tab", { name: "Search" });
  expect((await user.get("/me")).body).toMatchObject({
    cro: "12345",
    croUf: "MG",
    roles: ["dentist"],
  });
});

it.each([
  ["Phone", "98765-4321", "Include the area code (DDD)."],
  ["Password", "short", "Use at least 8 characters."],
  ["CRO number", "123456", "Choose the state of your CRO."],
])("names the cause when %s is %s", async (label, text, expectedMessage) => {
  await submitSignUp({ [label]: text });

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it("puts the server's email_taken error on the e-mail field, which keeps its text", async () => {
  await createUser(server, { email: "maria@example.com" });

  await submitSignUp();

  expect(await screen.findByHintText("This e-mail already has an account.")).toHaveDisplayValue(
    "maria@example.com",
  );
});

it("leads from a taken e-mail to Sign in, with that e-mail filled in", async () => {
  await createUser(server, { email: "maria@example.com" });
  await submitSignUp();

  await pressControl("Sign in with this e-mail");

  await screen.findByRole("button", { name: "Forgot password?" });
  expect(screen.getByLabelText("E-mail")).toHaveDisplayValue("maria@example.com");
});

it.each([
  ["Keep editing", "Create account"],
  ["Discard", "Sign in"],
])("after Back with typed text, %s leads to the %s form", async (answer, expectedButton) => {
  await renderApp(server);
  await pressControl("Sign up");
  await fillFields({ "Full name": "Maria" });

  await pressControl("Back");
  await pressControl(answer);

  expect(await screen.findByRole("button", { name: expectedButton })).toBeOnTheScreen();
});

it("opens the privacy notice from the acceptance sentence, and keeps the typed name", async () => {
  await renderApp(server, { route: "/sign-up" });
  await fillFields({ "Full name": "Maria" });

  await pressControl(/you accept the Terms of use and the Privacy\snotice/, "link");
  await pressControl("Privacy", "tab");
  await screen.findByText(/is the controller under Brazil's General Data Protection Law/);
  await pressControl("Back");

  expect(await screen.findByLabelText("Full name")).toHaveDisplayValue("Maria");
});

it("drops the booking e-mail warning once the sign-up code is entered", async () => {
  await submitSignUp();
  const warning = await screen.findByText(/You get no booking details by e-mail/);

  await pressControl("Confirm e-mail");
  await fillFields({ "8-digit code": await readEmailCode(server, "maria@example.com") });
  await pressControl("Confirm");
  await pressControl("Done");

  expect(warning).not.toBeOnTheScreen();
});
