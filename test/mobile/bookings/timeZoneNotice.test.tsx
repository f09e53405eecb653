import { renderAsync, screen } from "@testing-library/react-native";

import { TimeZoneNotice } from "@/components/bookings/TimeZoneNotice";
import { AppProviders } from "@/AppProviders";

import { createFakeDevice } from "../../support/app/fakes/createFakeDevice";

/** The afternoon starts at 13:00 in the office, which is `phoneTime` on the phone. */
function renderNotice(phoneTime: string) {
  const startsAt = new Date(`2027-03-09T${phoneTime}`).toISOString();
  const slot = { date: "2027-03-09", period: "afternoon", startsAt };
  return renderAsync(
    <AppProviders services={createFakeDevice("http://localhost", {}).services}>
      <TimeZoneNotice slot={slot} />
    </AppProviders>,
  );
}

it.each([
  ["15:00", "The office is 2 h behind your phone"],
  ["12:00", "The office is 1 h ahead of your phone"],
])("when 13:00 in the office is %s on the phone, says: %s", async (phoneTime, expectedTitle) => {
  await renderNotice(phoneTime);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it("is hidden when the office and the phone have the same time", async () => {
  await renderNotice("13:00");

  expect(screen.queryByText(/^The office is/)).toBeNull();
});
