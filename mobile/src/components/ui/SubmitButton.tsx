import type { ReactNode } from "react";

import { Button } from "./Button";
import { ErrorNotice } from "./ErrorNotice";

interface SubmitButtonProps {
  label: string;
  form: { submit(): Promise<void>; isSubmitting: boolean; submitError: unknown };
  isDisabled?: boolean;
}

/** A form's main button, under the failure that no field shows. */
export function SubmitButton({ label, form, isDisabled }: SubmitButtonProps): ReactNode {
  return (
    <>
      <ErrorNotice error={form.submitError} onRetry={form.submit} />
      <Button
        label={label}
        isLoading={form.isSubmitting}
        isDisabled={isDisabled}
        requiresNetwork
        onPress={form.submit}
      />
    </>
  );
}
