import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { Screen, Text } from "@/components/ui";
import { showSnackbar } from "@/stores/snackbarStore";

import { pressControl } from "../../support/app/interactions";
import { renderComponent } from "../../support/app/renderComponent";

beforeEach(async () => {
  await renderComponent(
    <Screen>
      <Text>Content</Text>
    </Screen>,
  );
  await screen.findByText("Content");
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate", "performance"] });
  act(() => showSnackbar("Saved"));
});

afterEach(() => {
  jest.useRealTimers();
});

it.each([
  [4000, 1],
  [6000, 0],
])("after %i ms shows %i snackbar(s)", (elapsedMs, expectedCount) => {
  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(screen.queryAllByText("Saved")).toHaveLength(expectedCount);
});

it("restarts the timeout when the same message is shown again", () => {
  act(() => jest.advanceTimersByTime(4000));

  act(() => showSnackbar("Saved"));
  act(() => jest.advanceTimersByTime(4000));

  expect(screen.getByText("Saved")).toBeOnTheScreen();
});

it("announces the message to the screen reader", () => {
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Saved");
});

it("closes on Dismiss", async () => {
  await pressControl("Dismiss");

  expect(screen.queryByText("Saved")).toBeNull();
});
