import { screen } from "@testing-library/react-native";

import { pressControl, renderApp, setUpAppTests, waitUntilIdle } from "../../support/app";
import { createConfirmedBooking } from "../../support/factories/bookings";
import { advanceClockTo } from "../../support/factories/clock";
import { createUnverifiedOwner } from "../../support/factories/users";

const server = setUpAppTests();

async function shareYearlyStatement(signedInAs, route: string) {
  const device = await renderApp(server, { signedInAs, route });
  await pressControl("Yearly statement");
  await pressControl("2027 statement");
  await waitUntilIdle();
  return device.sharedFiles.map(({ fileName, content }) => [fileName, content.toString()]);
}

it("shares a dentist's previous year from Profile", async () => {
  const { dentist } = await createConfirmedBooking(server);
  await advanceClockTo(server, "2028-04-10T12:00:00Z");

  expect(await shareYearlyStatement(dentist, "/dentist/profile")).toEqual([
    ["meu-mocho-livro-caixa-2027.csv", expect.stringContaining(";200,00;20,00;220,00")],
  ]);
});

it("shares an owner's current year from Earnings", async () => {
  const { owner } = await createConfirmedBooking(server);

  expect(await shareYearlyStatement(owner, "/earnings")).toEqual([
    ["meu-mocho-2027.csv", expect.stringMatching(/Ana Souza.*;200,00/)],
  ]);
});

it("tells an owner who sees the tax id, beside its field", async () => {
  const owner = await createUnverifiedOwner(server);

  await renderApp(server, { signedInAs: owner, route: "/account/personal-data" });

  expect(
    await screen.findByText(/A dentist with a confirmed booking .* sees your CPF or CNPJ/),
  ).toBeOnTheScreen();
});
