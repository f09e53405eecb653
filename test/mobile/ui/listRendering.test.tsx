import { screen, waitFor } from "@testing-library/react-native";

import { SlotsSection } from "@/components/bookings/SlotsSection";
import { PagedList } from "@/components/ui/PagedList";

import {
  fillFields,
  pressControl,
  renderApp,
  setUpAppTests,
  waitUntilIdle,
} from "../../support/app";
import { openSearch } from "../../support/app/search";
import { createPendingBooking } from "../../support/factories/bookings";
import { createPublishedOffice } from "../../support/factories/offices";

// The real components, wrapped to count their renders.
jest.mock("@/components/bookings/SlotsSection", () => ({
  SlotsSection: jest.fn(jest.requireActual("@/components/bookings/SlotsSection").SlotsSection),
}));
jest.mock("@/components/ui/PagedList", () => ({
  PagedList: jest.fn(jest.requireActual("@/components/ui/PagedList").PagedList),
}));

const server = setUpAppTests();

function clearRenderCount(component) {
  expect(component).toHaveBeenCalled();
  component.mockClear();
}

it("does not render the search results while a city is typed", async () => {
  await createPublishedOffice(server);
  await openSearch(server);
  await pressControl("Search filters");
  clearRenderCount(PagedList);

  await fillFields({ "City or neighbourhood": "santos" });
  await screen.findByText("Santos - SP");

  expect(PagedList).not.toHaveBeenCalled();
});

it("renders neither Bookings nor the booking's slots when the Pix countdown ticks", async () => {
  const { dentist } = await createPendingBooking(server);
  const device = await renderApp(server, { signedInAs: dentist, route: "/dentist/bookings" });
  await pressControl("Resume payment");
  await waitUntilIdle();
  // Leaves the tick as the only cause of a render.
  device.network.pauseRequests(/./);
  clearRenderCount(PagedList);
  clearRenderCount(SlotsSection);
  const initialText = screen.getByRole("timer").props.children;

  await waitFor(() => expect(screen.getByRole("timer")).not.toHaveTextContent(initialText));

  expect(PagedList).not.toHaveBeenCalled();
  expect(SlotsSection).not.toHaveBeenCalled();
});
