import { screen } from "@testing-library/react-native";

import { pressControl, setUpAppTests, waitUntilIdle } from "../../support/app";
import { createConfirmedBooking, createRequestedBooking } from "../../support/factories/bookings";
import { openBooking } from "./openBooking";

const server = setUpAppTests();

const slots = [{ date: "2027-03-10", period: "afternoon" }];
const OPTION_LABEL = "Also block these periods";

describe.each([
  ["declining", createRequestedBooking, "Decline", "Yes, decline"],
  ["cancelling", createConfirmedBooking, "Cancel booking", "Yes, cancel"],
])("%s as the owner", (_action, createBooking, actionLabel, confirmLabel) => {
  it.each([
    ["blocked", [OPTION_LABEL]],
    ["free", []],
  ])("leaves the period %s with the options %j", async (expectedState, options) => {
    const { booking, owner, office } = await createBooking(server, { slots });
    await openBooking(server, owner, booking);

    await pressControl(actionLabel);
    for (const option of options) await pressControl(option, "checkbox");
    await pressControl(confirmLabel);

    await waitUntilIdle();
    const { body } = await owner.get(`/offices/${office.id}/calendar?month=2027-03`);
    expect(body.days[9].periods[1].state).toBe(expectedState);
  });
});

it("offers no block to a dentist who cancels", async () => {
  const { booking, dentist } = await createConfirmedBooking(server, { slots });
  await openBooking(server, dentist, booking);

  await pressControl("Cancel booking");

  await screen.findByRole("button", { name: "Yes, cancel" });
  expect(screen.queryByText(OPTION_LABEL)).toBeNull();
});
