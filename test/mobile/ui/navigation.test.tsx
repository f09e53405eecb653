import { screen, waitFor } from "@testing-library/react-native";
import { FlatList } from "react-native";

import { goOnline, pressControl, renderApp, setUpAppTests } from "../../support/app";
import { createPublishedOffice } from "../../support/factories/offices";
import { createDentist } from "../../support/factories/users";
import { openAgenda } from "../agenda/openAgenda";

const server = setUpAppTests();

it.each([
  ["dentist", ["Search", "Bookings", "Notifications", "Profile"]],
  ["advertiser", ["My offices", "Calendar", "Bookings", "Profile"]],
] as const)("shows the %s the tabs %j", async (role, expectedLabels) => {
  const user = await createDentist(server, { roles: ["dentist", "advertiser"] });

  await renderApp(server, { signedInAs: user, role });

  const tabs = await screen.findAllByRole("tab");
  expect(tabs.map((tab) => tab.props.accessibilityLabel)).toEqual(expectedLabels);
});

it("scrolls the list to offset 0 on a press of the selected tab", async () => {
  const scrollToOffset = jest.spyOn(FlatList.prototype, "scrollToOffset");
  await renderApp(server, { signedInAs: await createDentist(server), route: "/dentist/bookings" });

  await pressControl("Bookings", "tab");

  await waitFor(() => expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0, animated: true }));
});

it("scrolls the week view to offset 0 on a press of the selected tab", async () => {
  const scrollToOffset = jest.spyOn(FlatList.prototype, "scrollToOffset").mockClear();
  await openAgenda(server, await createPublishedOffice(server), "Week");

  await pressControl("Calendar", "tab");

  await waitFor(() => expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0, animated: true }));
});

it("removes the offline banner when the connection returns", async () => {
  await renderApp(server, { isOffline: true });
  await screen.findByText("You are offline");

  await goOnline();

  expect(screen.queryByText("You are offline")).toBeNull();
});
