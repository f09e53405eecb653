import { ApiError } from "@/api/ApiError";
import { useErrorMessages } from "@/hooks/ui/useErrorMessages";

/** For causes that no form field can show, such as an unmet publish check, the pin or a file. */
export function useErrorDescription(): (error: unknown) => string {
  const { getErrorMessage, getFieldErrorMessage } = useErrorMessages();
  // The field error of a 413 has a limit without a unit, whereas the text of its code has both.
  return (error) =>
    error instanceof ApiError && error.fieldErrors.length > 0 && error.problem?.status !== 413
      ? error.fieldErrors.map(getFieldErrorMessage).join(" ")
      : getErrorMessage(error);
}
