import { screen } from "@testing-library/react-native";

import { NotificationCard } from "@/components/notifications/NotificationCard";

import { renderComponent } from "../../support/app/renderComponent";

it("renders a notification whose type the app does not know", async () => {
  const notification = { type: "later_type", title: "Title", createdAt: "2027-03-01T15:00:00Z" };

  await renderComponent(<NotificationCard notification={notification} onOpen={jest.fn()} />);

  expect(await screen.findByText("Title")).toBeOnTheScreen();
});
