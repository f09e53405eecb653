import { ApiError } from "@/api/ApiError";
import { useErrorMessages } from "@/hooks/ui/useErrorMessages";

/** For causes that no form field can show, such as an unmet publish check, the pin or a file. */
export function useErrorDescription(): (error: unknown) => string {
  const { getErrorMessage, getFieldErrorMessage } = useErrorMessages();
  return (error) =>
    error instanceof ApiError && error.fieldErrors.length > 0
      ? error.fieldErrors.map(getFieldErrorMessage).join(" ")
      : getErrorMessage(error);
}
