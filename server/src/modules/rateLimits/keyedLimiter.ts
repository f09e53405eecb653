import pLimit, { type LimitFunction } from "p-limit";

export type KeyedLimiter = <Result>(key: string, task: () => Promise<Result>) => Promise<Result>;

/** Runs at most `concurrency` tasks of one key at a time in this process. The others wait in order. */
export function createKeyedLimiter(concurrency: number): KeyedLimiter {
  const queues = new Map<string, { limit: LimitFunction; taskCount: number }>();
  return async (key, task) => {
    const queue = queues.get(key) ?? { limit: pLimit(concurrency), taskCount: 0 };
    queues.set(key, queue);
    queue.taskCount += 1;
    try {
      return await queue.limit(task);
    } finally {
      queue.taskCount -= 1;
      if (queue.taskCount === 0) queues.delete(key);
    }
  };
}
