import type { FieldError } from "@meumocho/contracts";
import { useTranslation } from "react-i18next";

import { ApiError } from "@/api/ApiError";

interface ErrorMessages {
  getErrorMessage(error: unknown): string;
  getFieldErrorMessage(error: Omit<FieldError, "field">): string;
}

/** A code that a newer server has added gets a generic message. */
export function useErrorMessages(): ErrorMessages {
  const { t } = useTranslation("errors");
  return {
    getErrorMessage: (error) =>
      error instanceof ApiError
        ? t(`request.${error.code}`, {
            supportEmail: error.problem?.supportEmail,
            defaultValue: t("unexpected"),
          })
        : t("unexpected"),
    getFieldErrorMessage: ({ code, limit }) =>
      t(`field.${code}`, { limit, defaultValue: t("field.invalid") }),
  };
}
