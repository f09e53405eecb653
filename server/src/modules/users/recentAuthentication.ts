import type { Dependencies } from "../../dependencies";
import { ProblemError } from "../../http/problem";
import type { CurrentUser } from "../../http/route";
import { addMilliseconds, MINUTE_MS } from "../../time/durations";

const RECENT_AUTHENTICATION_MINUTES = 10;

export function assertRecentAuthentication({ clock }: Dependencies, user: CurrentUser): void {
  if (
    clock.now() > addMilliseconds(user.authenticatedAt, RECENT_AUTHENTICATION_MINUTES * MINUTE_MS)
  ) {
    throw new ProblemError(
      "reauthentication_required",
      `This call requires a password or passkey check in the last ${RECENT_AUTHENTICATION_MINUTES} minutes`,
    );
  }
}
