import { useRef } from "react";

import { isOutcomeUnknown } from "@/api/ApiError";

type RunWithRecovery = <Result>(
  sendRequest: () => Promise<Result>,
  signIn: () => Promise<Result>,
) => Promise<Result>;

/**
 * A sign-up or a password reset whose response was lost is refused when it is repeated. Once that
 * is possible, a refusal of `sendRequest` runs `signIn` with the credential that it has created.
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
