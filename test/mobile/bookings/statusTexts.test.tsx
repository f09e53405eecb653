import { screen } from "@testing-library/react-native";

import { setUpAppTests } from "../../support/app";
import {
  createCompletedBooking,
  createPendingBooking,
  payBooking,
} from "../../support/factories/bookings";
import { advanceClock } from "../../support/factories/clock";
import { PASSWORD } from "../../support/factories/users";
import { openBooking } from "./openBooking";

const server = setUpAppTests();

it.each([
  ["dentist", "Your payment arrived after the deadline"],
  ["owner", "The dentist paid after the deadline"],
])("titles a late payment for the %s as %j", async (party, expectedTitle) => {
  const context = await createPendingBooking(server);
  await advanceClock(server, { minutes: 31 });
  await payBooking(server, context.booking);

  await openBooking(server, context[party], context.booking);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

describe("after the owner deletes their account", () => {
  async function openAfterDeletion({ booking, dentist, owner }) {
    await owner.post("/auth/reauthenticate", { password: PASSWORD });
    await owner.delete("/me");
    await openBooking(server, dentist, booking);
  }

  it("gives that as the reason why a hold ended", async () => {
    await openAfterDeletion(await createPendingBooking(server));

    expect(screen.getByText(/^The advertiser deleted their account\. /)).toBeOnTheScreen();
  });

  it("does not offer Book again for a completed booking", async () => {
    await openAfterDeletion(await createCompletedBooking(server));

    expect(screen.queryByText(/book .*again/i)).not.toBeOnTheScreen();
  });
});
