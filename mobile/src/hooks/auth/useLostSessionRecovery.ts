import { useRef } from "react";

import { isOutcomeUnknown } from "@/api/ApiError";

type RunWithRecovery = <Result>(
  sendRequest: () => Promise<Result>,
  signIn: () => Promise<Result>,
) => Promise<Result>;

/**
 * The server refuses a repeated sign-up or password reset. If an earlier attempt had an unknown
 * outcome, a refusal of `sendRequest` calls `signIn` with the credential that it may have created.
 */
export function useLostSessionRecovery(): RunWithRecovery {
  const mayHaveSucceededRef = useRef(false);

  return (sendRequest, signIn) =>
    sendRequest().catch((error: unknown) => {
      if (isOutcomeUnknown(error)) {
        mayHaveSucceededRef.current = true;
        throw error;
      }
      if (!mayHaveSucceededRef.current) throw error;
      return signIn().catch((signInError: unknown) => {
        throw isOutcomeUnknown(signInError) ? signInError : error;
      });
    });
}
