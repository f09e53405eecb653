import { fireEvent, screen } from "@testing-library/react-native";

import { pressControl, setUpAppTests, waitUntilIdle } from "../../support/app";
import { openAsDentist } from "../../support/app/accountFlows";

const server = setUpAppTests();

it("opens again after it was closed before its opening animation", async () => {
  await openAsDentist(server);
  fireEvent.press(await screen.findByText("Theme"));
  fireEvent(screen.getByText("Dark"), "accessibilityEscape");
  await waitUntilIdle();

  await pressControl("Theme");

  expect(await screen.findByText("Dark")).toBeOnTheScreen();
});
