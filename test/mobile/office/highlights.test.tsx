import { act, screen } from "@testing-library/react-native";

import { updateFilters } from "@/stores/searchStore";

import { pressControl, renderApp, setUpAppTests } from "../../support/app";
import { createRequestedBooking } from "../../support/factories/bookings";
import { createPublishedOffice } from "../../support/factories/offices";
import { createDentist } from "../../support/factories/users";

const server = setUpAppTests();

it("lists the searched equipment first, as present or missing", async () => {
  const equipment = ["curing_light", "autoclave", "wifi"];
  const { office } = await createPublishedOffice(server, { equipment });
  const signedInAs = await createDentist(server);
  await renderApp(server, { signedInAs, route: `/offices/${office.id}` });

  await act(async () => updateFilters({ equipment: ["parking", "wifi"] }));

  const groups = await screen.findAllByLabelText(/: (Curing light|Autoclave|Wi-Fi|Parking)$/);
  expect(groups.map((group) => group.props["aria-label"])).toEqual([
    "Has what you searched for: Wi-Fi",
    "Searched for, but missing: Parking",
    "Clinical: Curing light",
    "Sterilisation: Autoclave",
  ]);
});

describe("the calendar", () => {
  it("marks a date with another dentist's booking as partly booked", async () => {
    const { office } = await createRequestedBooking(server);
    const signedInAs = await createDentist(server);

    await renderApp(server, { signedInAs, route: `/offices/${office.id}` });

    expect(await screen.findByLabelText("Monday, March 8, 2027")).toHaveAccessibilityValue({
      text: "Partly booked",
    });
  });

  it("marks a date with the dentist's booking at another office", async () => {
    const { dentist } = await createRequestedBooking(server);
    const { office } = await createPublishedOffice(server);

    await renderApp(server, { signedInAs: dentist, route: `/offices/${office.id}` });

    const value = { text: "Your booking at another office" };
    expect(await screen.findByRole("button", { value })).toHaveAccessibleName(
      "Monday, March 8, 2027",
    );
  });

  it("marks the date and the period of the dentist's own full day", async () => {
    const slots = [{ date: "2027-03-08", period: "full_day" }];
    const { dentist, office } = await createRequestedBooking(server, { slots });
    await renderApp(server, { signedInAs: dentist, route: `/offices/${office.id}` });

    await pressControl("Monday, March 8, 2027");

    expect(screen.getByLabelText("Monday, March 8, 2027")).toHaveAccessibilityValue({
      text: "Your booking",
    });
    expect(screen.getByLabelText("Full day")).toHaveAccessibilityValue({
      text: "07:00–22:00, Your booking",
    });
  });
});
