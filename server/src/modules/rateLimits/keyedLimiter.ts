import { setTimeout } from "node:timers/promises";

import pLimit, { type LimitFunction } from "p-limit";

export type KeyedLimiter = <Result>(key: string, task: () => Promise<Result>) => Promise<Result>;

/**
 * Runs at most `concurrency` tasks of one key at a time in this process. The others wait in order,
 * and each of those starts `queueDelayMs` after its predecessor has ended.
 */
export function createKeyedLimiter(concurrency: number, queueDelayMs = 0): KeyedLimiter {
  const queues = new Map<string, { limit: LimitFunction; taskCount: number }>();
  return async (key, task) => {
    const queue = queues.get(key) ?? { limit: pLimit(concurrency), taskCount: 0 };
    queues.set(key, queue);
    queue.taskCount += 1;
    const isQueued = queue.taskCount > concurrency;
    try {
      return await queue.limit(async () => {
        if (isQueued) await setTimeout(queueDelayMs);
        return task();
      });
    } finally {
      queue.taskCount -= 1;
      if (queue.taskCount === 0) queues.delete(key);
    }
  };
}
