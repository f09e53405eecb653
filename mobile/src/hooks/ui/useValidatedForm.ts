import { validateInput, type FieldError } from "@meumocho/contracts";
import { useRef, useState } from "react";
import {
  get,
  set,
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type ResolverResult,
  type UseFormReturn,
} from "react-hook-form";
import type { z } from "zod";

import { ApiError } from "@/api/ApiError";

import { useErrorMessages } from "./useErrorMessages";

interface ValidatedFormOptions<Input, Output> {
  /** Usually an endpoint's `body`, so that the form and the server apply the same rules. */
  schema: z.ZodType<Output, Input>;
  /** Give every field a value: a server error for any other field becomes `submitError`. */
  defaultValues: NoInfer<DefaultValues<Input>>;
  /** The server's values. A change updates the fields that the user has not edited. */
  values?: NoInfer<Input>;
  onSubmit(values: Output): unknown;
}

export interface ValidatedForm<Input extends FieldValues, Output> extends UseFormReturn<
  Input,
  unknown,
  Output
> {
  /** Validates, then calls `onSubmit`. Does nothing during a submission, and never rejects. */
  submit(): Promise<void>;
  isSubmitting: boolean;
  /** For UnsavedChangesGuard. False during a submission, and after a successful one. */
  hasUnsavedChanges: boolean;
  /** The last failure that no field shows. Pass it to ErrorNotice. */
  submitError: unknown;
}

/** The return type of a hook that wraps `useValidatedForm` with `Schema`. */
export type FormOf<Schema extends z.ZodType<unknown, FieldValues>> = ValidatedForm<
  z.input<Schema>,
  z.output<Schema>
>;

export function useValidatedForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  values: serverValues,
  onSubmit,
}: ValidatedFormOptions<Input, Output>): ValidatedForm<Input, Output> {
  const { getFieldErrorMessage } = useErrorMessages();
  const [submitError, setSubmitError] = useState<unknown>(null);
  const isSubmittingRef = useRef(false);

  function toFormError(error: FieldError): { type: string; message: string } {
    return { type: error.code, message: getFieldErrorMessage(error) };
  }

  function validateValues(values: Input): ResolverResult<Input, Output> {
    const result = validateInput(schema, values);
    if (result.success) return { values: result.value, errors: {} };

    const errors: FieldErrors<Input> = {};
    for (const error of result.errors) {
      if (!get(errors, error.field)) set(errors, error.field, toFormError(error));
    }
    return { values: {}, errors };
  }

  const form = useForm<Input, unknown, Output>({
    defaultValues,
    values: serverValues,
    resetOptions: { keepDirtyValues: serverValues !== undefined },
    resolver: validateValues,
  });

  function showFailure(failure: unknown): void {
    const fieldErrors = failure instanceof ApiError ? failure.fieldErrors : [];
    const ownErrors = fieldErrors.filter(({ field }) => get(form.getValues(), field) !== undefined);
    ownErrors.forEach((error, index) => {
      form.setError(error.field as Path<Input>, toFormError(error), { shouldFocus: index === 0 });
    });
    if (ownErrors.length === 0 || ownErrors.length < fieldErrors.length) setSubmitError(failure);
  }

  async function submitValues(values: Output): Promise<void> {
    const typedValues = form.getValues();
    await onSubmit(values);
    // A navigation from `onSubmit` is dispatched after the submission, so `isDirty` must be false.
    form.reset(typedValues, { keepValues: true, keepDirtyValues: false });
  }

  async function submit(): Promise<void> {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    setSubmitError(null);
    const validateAndSubmit = form.handleSubmit(submitValues);
    await validateAndSubmit().catch(showFailure);
    isSubmittingRef.current = false;
  }

  const { isDirty, isSubmitting } = form.formState;
  const hasUnsavedChanges = isDirty && !isSubmitting;
  return { ...form, submit, isSubmitting, hasUnsavedChanges, submitError };
}
