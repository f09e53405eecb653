import { REVIEW_WINDOW_DAYS } from "@meumocho/contracts";

import { addMilliseconds, DAY_MS } from "./durations";

/** From this instant on, a completed booking can no longer be reviewed. */
export function getReviewDeadline(endsAt: Date): Date {
  return addMilliseconds(endsAt, REVIEW_WINDOW_DAYS * DAY_MS);
}
