import { act, screen } from "@testing-library/react-native";

import { openOffice } from "@/helpers/office/navigation";

import { pressControl, renderApp, renderIdleApp, setUpAppTests } from "../../support/app";
import { createConfirmedBooking, createPendingBooking } from "../../support/factories/bookings";
import { advanceClock } from "../../support/factories/clock";
import { createPublishedOffice } from "../../support/factories/offices";
import { createDentist } from "../../support/factories/users";

const server = setUpAppTests();

/** The factories book this slot. */
const SEARCH_QUERY = "date=2027-03-08&period=afternoon";

describe("the selection", () => {
  it("is the searched slot, not the one selected after an earlier search", async () => {
    const { office } = await createPublishedOffice(server);
    await renderIdleApp(server, { signedInAs: await createDentist(server) });
    await act(async () => openOffice(office.id, { date: "2027-03-09" }));
    await pressControl("Morning", "checkbox");
    await pressControl("Back");

    await act(async () => openOffice(office.id, { date: "2027-04-15", period: "evening" }));

    expect(await screen.findByText("Thu, Apr 15 · Evening Fee included")).toBeOnTheScreen();
  });

  it("is the slots of an expired hold after Book again", async () => {
    const slots = ["morning", "evening"].map((period) => ({ date: "2027-03-17", period }));
    const { booking, dentist } = await createPendingBooking(server, { slots });
    await advanceClock(server, { minutes: 30 });
    await renderApp(server, { signedInAs: dentist, route: `/bookings/${booking.id}` });

    await pressControl("Book again");

    expect(
      await screen.findByText("Wed, Mar 17 · Morning, Evening Fee included"),
    ).toBeOnTheScreen();
  });

  it("is the slot of a hold that was cancelled unpaid after Book again", async () => {
    const { booking, dentist } = await createPendingBooking(server, { method: "card" });
    await dentist.post(`/bookings/${booking.id}/cancel`);
    await renderApp(server, { signedInAs: dentist, route: `/bookings/${booking.id}` });

    await pressControl("Book again");

    expect(await screen.findByText("Mon, Mar 8 · Afternoon Fee included")).toBeOnTheScreen();
  });
});

describe("a searched slot that is unavailable", () => {
  it("is named if another dentist has it", async () => {
    const { office } = await createPendingBooking(server);
    const signedInAs = await createDentist(server);

    await renderApp(server, { signedInAs, route: `/offices/${office.id}?${SEARCH_QUERY}` });

    expect(await screen.findByText("No longer available")).toBeOnTheScreen();
    expect(screen.getByText("Mon, Mar 8 · Afternoon")).toBeOnTheScreen();
  });

  it("leads to its Pix code if the dentist holds it", async () => {
    const { dentist, office } = await createPendingBooking(server);
    await renderApp(server, {
      signedInAs: dentist,
      route: `/offices/${office.id}?${SEARCH_QUERY}`,
    });

    await pressControl("Pay now");

    expect(await screen.findByLabelText("Pix QR code")).toBeOnTheScreen();
  });

  it("is shown as booked if the dentist has paid for it", async () => {
    const { dentist, office } = await createConfirmedBooking(server);

    await renderApp(server, {
      signedInAs: dentist,
      route: `/offices/${office.id}?${SEARCH_QUERY}`,
    });

    expect(await screen.findByText("You have already booked this")).toBeOnTheScreen();
  });
});
