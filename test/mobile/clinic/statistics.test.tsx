import { screen } from "@testing-library/react-native";

import { renderApp, setUpAppTests } from "../../support/app";
import { createConfirmedBooking, getFutureDate } from "../../support/factories/bookings";
import { createPublishedOffice } from "../../support/factories/offices";
import { createReviewedBooking } from "../../support/factories/reviews";

const server = setUpAppTests();

it("shows an office's occupancy and rating in My offices", async () => {
  // 1 of the 21 periods since the office was created, and 3 of the next 90.
  const context = await createReviewedBooking(server, { stars: 4 });
  const slots = [{ date: await getFutureDate(server, 5), period: "full_day" }];
  await createConfirmedBooking(server, { ...context, slots });

  await renderApp(server, { signedInAs: context.owner });

  expect(await screen.findByLabelText("Last 30 days: 5%")).toBeOnTheScreen();
  expect(screen.getByLabelText("Next 30 days: 3%")).toBeOnTheScreen();
  expect(screen.getByText("4.0 · 1 review")).toBeOnTheScreen();
});

it("breaks Earnings down by office", async () => {
  const { owner } = await createConfirmedBooking(server);
  await createPublishedOffice(server, { owner, title: "Sala 2" });

  await renderApp(server, { signedInAs: owner, route: "/earnings" });

  expect(await screen.findByLabelText("Consultório na Paulista: R$200.00")).toBeOnTheScreen();
  expect(screen.getByLabelText("Sala 2: R$0.00")).toBeOnTheScreen();
});

it("shows the city's median beside the one price that 5 other owners have", async () => {
  const prices = [{ period: "morning", priceCents: 18_000 }];
  const [{ owner, office }] = await Promise.all(
    Array.from({ length: 6 }, () => createPublishedOffice(server, { prices })),
  );

  await renderApp(server, { signedInAs: owner, route: `/editor/${office.id}/prices` });

  expect(await screen.findByText(/^Median/)).toHaveTextContent("Median in your city: R$180");
});
