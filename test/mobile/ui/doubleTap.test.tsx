import { fireEventAsync, screen } from "@testing-library/react-native";

import { Button, MonthStepper } from "@/components/ui";

import { renderApp, setUpAppTests, waitUntilIdle } from "../../support/app";
import { renderComponent } from "../../support/app/renderComponent";
import { createRequestedBooking } from "../../support/factories/bookings";
import { createDraftOffice } from "../../support/factories/offices";

const server = setUpAppTests();

let currentTimeMs = 0;

beforeEach(() => {
  currentTimeMs += 60_000;
  jest.spyOn(performance, "now").mockImplementation(() => currentTimeMs);
});

afterEach(() => jest.mocked(performance.now).mockRestore());

/** Presses the first enabled button with this name, `delayMs` after the previous tap. */
async function tapButton(name: string, { delayMs = 0, pageY = 400 } = {}) {
  const [button] = await screen.findAllByRole("button", { name, disabled: false });
  currentTimeMs += delayMs;
  await fireEventAsync.press(button!, { nativeEvent: { pageX: 200, pageY } });
}

describe("a second tap", () => {
  it.each([
    { name: "First", delayMs: 499, pageY: 400, expectedCount: 1 },
    { name: "First", delayMs: 500, pageY: 400, expectedCount: 2 },
    { name: "Second", delayMs: 499, pageY: 424, expectedCount: 1 },
    { name: "Second", delayMs: 100, pageY: 425, expectedCount: 2 },
    { name: "Second", delayMs: 500, pageY: 400, expectedCount: 2 },
  ])(
    "on $name at pageY $pageY, $delayMs ms after First at 400, makes $expectedCount call(s)",
    async ({ name, expectedCount, ...secondTap }) => {
      const onPress = jest.fn();
      await renderComponent(
        <>
          <Button label="First" onPress={onPress} />
          <Button label="Second" onPress={onPress} />
        </>,
      );

      await tapButton("First");
      await tapButton(name, secondTap);

      expect(onPress).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it("is ignored after 5 s if the promise of the first is pending", async () => {
    const onPress = jest.fn(() => new Promise(() => {}));
    await renderComponent(<Button label="Pay" onPress={onPress} />);

    await tapButton("Pay");
    await tapButton("Pay", { delayMs: 5000 });

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it("is ignored 300 ms after the promise of the first has settled in 2 s", async () => {
    const onPress = jest.fn(() => Promise.resolve().then(() => (currentTimeMs += 2000)));
    await renderComponent(<Button label="Pay" onPress={onPress} />);

    await tapButton("Pay");
    await tapButton("Pay", { delayMs: 300 });

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it("counts after 100 ms on a stepper", async () => {
    const onChange = jest.fn();
    await renderComponent(<MonthStepper month="2027-03" onChange={onChange} />);

    await tapButton("Next month");
    await tapButton("Next month", { delayMs: 100 });

    expect(onChange).toHaveBeenCalledTimes(2);
  });
});

describe("a double tap, 400 ms apart", () => {
  async function openThreeRequests() {
    const { owner } = await createRequestedBooking(server);
    await createRequestedBooking(server, { owner });
    await createRequestedBooking(server, { owner });
    await renderApp(server, { signedInAs: owner, route: "/advertiser/bookings" });
    return async () => (await owner.get("/me/badges")).body.pendingRequestCount;
  }

  async function doubleTap(firstName: string, secondName: string) {
    await tapButton(firstName);
    await waitUntilIdle();
    await tapButton(secondName, { delayMs: 400 });
    await waitUntilIdle();
  }

  it("on Accept leaves two of three requests unanswered", async () => {
    const fetchRequestCount = await openThreeRequests();

    await doubleTap("Accept", "Accept");

    expect(await fetchRequestCount()).toBe(2);
  });

  it("on Yes, decline does not accept the request under the dialog", async () => {
    const fetchRequestCount = await openThreeRequests();
    await tapButton("Decline", { pageY: 100 });

    await doubleTap("Yes, decline", "Accept");

    expect(await fetchRequestCount()).toBe(2);
  });

  it("on Decline does not confirm the dialog that it opens", async () => {
    const fetchRequestCount = await openThreeRequests();

    await doubleTap("Decline", "Yes, decline");

    expect(await fetchRequestCount()).toBe(3);
  });

  it("on Save and continue advances the wizard by one step", async () => {
    const { owner, office } = await createDraftOffice(server);
    const route = `/editor/${office.id}/equipment?mode=wizard`;
    await renderApp(server, { signedInAs: owner, route });

    await doubleTap("Save and continue", "Save and continue");

    expect(screen.getByLabelText("Step 4 of 6")).toBeOnTheScreen();
  });
});
