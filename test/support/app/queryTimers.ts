// Tracks React Query's timers, so that a test can run or clear them instead of waiting.
import { timeoutManager } from "@tanstack/react-query";
import { act } from "@testing-library/react-native";

const timeouts = new Set<NodeJS.Timeout>();
const polls = new Map<NodeJS.Timeout, { refetch: () => void; intervalMs: number }>();

timeoutManager.setTimeoutProvider({
  setTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    timeouts.add(timer);
    return timer;
  },
  clearTimeout,
  setInterval(refetch, intervalMs) {
    const timer = setInterval(refetch, intervalMs);
    polls.set(timer, { refetch, intervalMs });
    return timer;
  },
  clearInterval(timer) {
    polls.delete(timer!);
    clearInterval(timer);
  },
});

/** The timeouts of query garbage collection and of stalled uploads outlive an unmount. */
export function clearQueryTimeouts() {
  for (const timer of timeouts) clearTimeout(timer);
  timeouts.clear();
}

/** The `refetchInterval` of each query that is polling. */
export function listPollIntervals() {
  return [...polls.values()].map((poll) => poll.intervalMs);
}

/** Refetches the queries whose `refetchInterval` is `intervalMs`, as if it had elapsed. */
export async function runPolls(intervalMs: number) {
  const duePolls = [...polls.values()].filter((poll) => poll.intervalMs === intervalMs);
  await act(async () => duePolls.forEach((poll) => poll.refetch()));
}
