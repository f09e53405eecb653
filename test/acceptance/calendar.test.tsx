import { screen } from "@testing-library/react-native";

import { pressControl, renderApp, setUpAppTests } from "../support/app";
import { createPublishedOffice } from "../support/factories/offices";
import { createDentist } from "../support/factories/users";

const server = setUpAppTests();

it("check 9: a full day that the owner blocks has no period that a dentist can pick", async () => {
  const { owner, office } = await createPublishedOffice(server);
  await renderApp(server, { signedInAs: owner });
  await pressControl("Calendar", "tab");
  await pressControl("Wednesday, March 10, 2027");
  await pressControl("Block full day");
  await screen.findByRole("button", { name: "Unblock full day" });

  await renderApp(server, {
    signedInAs: await createDentist(server),
    route: `/offices/${office.id}`,
  });

  // Office detail disables a date only when none of its periods is available.
  expect(await screen.findByRole("button", { name: "Wednesday, March 10, 2027" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Thursday, March 11, 2027" })).toBeEnabled();
});
