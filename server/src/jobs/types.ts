import type { Dependencies } from "../dependencies";

/**
 * A job for rows with a due time. `findDueIds` takes no lock, and several instances can find the
 * same id, so `process` must lock its rows and check again.
 */
export interface PollingJob {
  name: string;
  /** How many ids are processed at once, if not the runner's default. */
  concurrency?: number;
  findDueIds(dependencies: Dependencies): Promise<{ id: string }[]>;
  process(dependencies: Dependencies, id: string): Promise<void>;
}

/** Work that a transaction enqueues. It is retried if `process` throws. Payloads hold ids only. */
export interface QueueJob<Payload extends object = object> {
  name: string;
  process(dependencies: Dependencies, payload: Payload): Promise<void>;
}
