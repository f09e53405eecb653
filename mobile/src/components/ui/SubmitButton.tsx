import type { ReactNode } from "react";

import { Button } from "./Button";
import { ErrorNotice } from "./ErrorNotice";

interface SubmitButtonProps {
  label: string;
  form: { submit(): Promise<void>; isSubmitting: boolean; submitError: unknown };
}

/** A form's main button, under the failure that no field shows. */
export function SubmitButton({ label, form }: SubmitButtonProps): ReactNode {
  return (
    <>
      <ErrorNotice error={form.submitError} onRetry={form.submit} />
      <Button label={label} isLoading={form.isSubmitting} requiresNetwork onPress={form.submit} />
    </>
  );
}
