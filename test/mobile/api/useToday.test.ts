import { act, renderHook } from "@testing-library/react-native";

import { useToday } from "@/hooks/api/useToday";

afterEach(() => {
  jest.useRealTimers();
});

it("returns the next date within a minute of midnight, without a response or a focus event", () => {
  jest.useFakeTimers({
    now: new Date(2027, 2, 1, 23, 59, 30),
    doNotFake: ["nextTick", "queueMicrotask", "setImmediate", "performance"],
  });
  const { result } = renderHook(useToday);

  act(() => jest.advanceTimersByTime(60_000));

  expect(result.current).toBe("2027-03-02");
});
