import { screen } from "@testing-library/react-native";

import { pressControl, renderApp, setUpAppTests } from "../../support/app";
import { createConfirmedBooking } from "../../support/factories/bookings";
import { advanceClockTo } from "../../support/factories/clock";

const server = setUpAppTests();

it("opens the day view of the date that an agenda reminder lists", async () => {
  const { owner } = await createConfirmedBooking(server);
  await advanceClockTo(server, "2027-03-07T18:00:00-03:00");
  await renderApp(server, { signedInAs: owner, route: "/notifications" });

  await pressControl(/Quem vem amanhã/);

  expect(await screen.findByRole("tab", { name: "Day" })).toBeSelected();
  expect(await screen.findByRole("button", { name: /Ana Souza/ })).toBeOnTheScreen();
});

it("switches from the dentist role to open an agenda reminder", async () => {
  const { owner } = await createConfirmedBooking(server);
  const changes = { roles: ["advertiser", "dentist"], cro: "654321", croUf: "SP" };
  await owner.patch("/me", changes);
  await advanceClockTo(server, "2027-03-07T18:00:00-03:00");
  await renderApp(server, { signedInAs: owner, route: "/dentist/notifications" });

  await pressControl(/Quem vem amanhã/);

  expect(await screen.findByRole("tab", { name: "Day" })).toBeSelected();
});
