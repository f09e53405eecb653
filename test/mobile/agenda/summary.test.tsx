import { act, screen } from "@testing-library/react-native";

import {
  pressControl,
  renderApp,
  renderIdleApp,
  returnToForeground,
  setUpAppTests,
  waitUntilIdle,
} from "../../support/app";
import { createConfirmedBooking, createRequestedBooking } from "../../support/factories/bookings";
import { advanceClock } from "../../support/factories/clock";
import { createDraftOffice } from "../../support/factories/offices";
import { createNicknamedOffice, getChipText } from "./openAgenda";

const server = setUpAppTests();

/** Opens My offices with one booking, for tomorrow afternoon. */
async function openSummary(createBooking = createConfirmedBooking) {
  const ownedOffice = await createNicknamedOffice(server);
  const slots = [{ date: "2027-03-02", period: "afternoon" }];
  await createBooking(server, { ...ownedOffice, slots });
  await renderIdleApp(server, { signedInAs: ownedOffice.owner });
}

function getDayRow(name) {
  return screen.getByRole("button", { name: new RegExp(`^${name}`) });
}

it("names tomorrow's dentist and office", async () => {
  await openSummary();

  expect(getDayRow("Tomorrow")).toHaveTextContent(/AfternoonAna SouzaSala 1$/);
});

it("counts a request without listing its dentist", async () => {
  await openSummary(createRequestedBooking);

  expect(screen.getByRole("button", { name: "Requests: 1" })).toBeOnTheScreen();
  expect(getDayRow("Tomorrow")).toHaveTextContent(/No confirmed bookings$/);
});

it("opens a day across all offices in 1 tap", async () => {
  await openSummary();

  await pressControl(/^Tomorrow/);
  await waitUntilIdle();

  expect(getChipText("Sala 1, Tue, Mar 2, Afternoon")).toBe("Booked, Ana Souza");
});

it("opens Earnings from the month's net amount", async () => {
  await openSummary();

  await pressControl("Mar earnings: R$200");

  expect(await screen.findByRole("heading", { name: "Earnings" })).toBeOnTheScreen();
});

it("opens the requests after another segment of Bookings was selected", async () => {
  await openSummary(createRequestedBooking);
  await pressControl(/^Bookings/, "tab");
  await pressControl("Past", "tab");
  await pressControl("My offices", "tab");

  await pressControl("Requests: 1");

  expect(await screen.findByRole("tab", { name: "Requests" })).toBeSelected();
});

it("lists tomorrow's dentist under Today after midnight", async () => {
  await openSummary();
  await advanceClock(server, { hours: 18 });

  await returnToForeground();
  await waitUntilIdle();

  expect(getDayRow("Today")).toHaveTextContent(/Ana Souza/);
});

it("lists a new booking after a pull to refresh", async () => {
  const ownedOffice = await createNicknamedOffice(server);
  await renderIdleApp(server, { signedInAs: ownedOffice.owner });
  const slots = [{ date: "2027-03-02", period: "afternoon" }];
  await createConfirmedBooking(server, { ...ownedOffice, slots });

  const [list] = screen.getAllByLabelText("My offices");
  await act(async () => list.props.refreshControl.props.onRefresh());
  await waitUntilIdle();

  expect(getDayRow("Tomorrow")).toHaveTextContent(/Ana Souza/);
});

it("is absent while every office is a draft", async () => {
  await renderApp(server, { signedInAs: (await createDraftOffice(server)).owner });

  await screen.findByText("Draft");

  expect(screen.queryByText("Tomorrow")).not.toBeOnTheScreen();
});
