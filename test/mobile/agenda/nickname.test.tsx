import { screen } from "@testing-library/react-native";

import { fillFields, pressControl, renderApp, setUpAppTests } from "../../support/app";
import { createRequestedBooking } from "../../support/factories/bookings";
import { openEditor } from "../editor/openEditor";
import { createNicknamedOffice } from "./openAgenda";

const server = setUpAppTests();

it.each([
  "/advertiser/offices",
  "/advertiser/calendar",
  "/advertiser/bookings",
  "/bookings/:id",
  "/earnings",
])("shows the nickname in place of the title at %s", async (route) => {
  const ownedOffice = await createNicknamedOffice(server);
  const { owner, booking } = await createRequestedBooking(server, ownedOffice);

  await renderApp(server, { signedInAs: owner, route: route.replace(":id", booking.id) });

  await screen.findAllByText("Sala 1");
  expect(screen.queryByText(/Consultório na Paulista/)).not.toBeOnTheScreen();
});

it("asks for the nickname of a duplicate", async () => {
  await openEditor(server, await createNicknamedOffice(server));

  await pressControl("Duplicate");
  await fillFields({ "Nickname (optional)": "Sala 2" });
  await pressControl("Create draft");

  expect(await screen.findByRole("heading", { name: "Sala 2" })).toBeOnTheScreen();
});
