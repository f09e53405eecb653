import { screen } from "@testing-library/react-native";

import { renderIdleApp, setUpAppTests } from "../../support/app";
import { createConfirmedBooking } from "../../support/factories/bookings";
import { advanceClockTo } from "../../support/factories/clock";

const server = setUpAppTests();

function buildMornings(...dates: string[]) {
  return dates.map((date) => ({ date, period: "morning" }));
}

describe("a booking of 5, 19 and 26 March, on 6 March", () => {
  async function openRoute(getRoute: (booking) => string) {
    const slots = buildMornings("2027-03-05", "2027-03-19", "2027-03-26");
    const { dentist, booking } = await createConfirmedBooking(server, { slots });
    await createConfirmedBooking(server, { dentist, slots: buildMornings("2027-03-12") });
    await advanceClockTo(server, "2027-03-06T15:00:00Z");
    await renderIdleApp(server, { signedInAs: dentist, route: getRoute(booking) });
  }

  it("is listed as 19 March, after a booking of 12 March", async () => {
    await openRoute(() => "/dentist/bookings");

    expect(screen.getAllByText(/ · Morning$/).map((title) => title.props.children)).toEqual([
      "Fri, Mar 12 · Morning",
      "Fri, Mar 19 · Morning",
    ]);
  });

  it("has 19 March in the heading of Booking detail", async () => {
    await openRoute((booking) => `/bookings/${booking.id}`);

    expect(screen.getByRole("heading", { name: /^Fri, Mar 19 · / })).toBeOnTheScreen();
  });
});
