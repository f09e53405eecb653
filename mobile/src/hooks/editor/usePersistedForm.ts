import { useEffect, useEffectEvent } from "react";
import type { DefaultValues, FieldValues, Path } from "react-hook-form";
import type { z } from "zod";

import type { EditorStep } from "@/helpers/editor/steps";
import { pickChangedFields } from "@/helpers/forms/pickChangedFields";
import { useValidatedForm, type ValidatedForm } from "@/hooks/ui/useValidatedForm";
import { getUnsavedValues, setUnsavedValues, useIsStepUnsaved } from "@/stores/unsavedEditsStore";

interface PersistedFormOptions<Input, Output> {
  officeId: string | null;
  step: EditorStep;
  schema: z.ZodType<Output, Input>;
  /** The server's values, as the fields show them. */
  savedValues: NoInfer<Input & DefaultValues<Input>>;
  onSubmit(values: Output): Promise<void>;
}

export interface PersistedForm<Input extends FieldValues, Output> extends ValidatedForm<
  Input,
  Output
> {
  discardChanges(): void;
}

/** A form whose changes stay on the phone, across restarts too, until `onSubmit` succeeds. */
export function usePersistedForm<Input extends FieldValues, Output>({
  officeId,
  step,
  schema,
  savedValues,
  onSubmit,
}: PersistedFormOptions<Input, Output>): PersistedForm<Input, Output> {
  const hasUnsavedChanges = useIsStepUnsaved(officeId, step);
  const form = useValidatedForm({
    schema,
    defaultValues: savedValues,
    values: savedValues,
    async onSubmit(values) {
      await onSubmit(values);
      setUnsavedValues(officeId, step, {});
    },
  });
  const { setValue, subscribe } = form;

  const storeField = useEffectEvent((field: string, value: unknown) => {
    const editedValues = { ...getUnsavedValues(officeId, step), [field]: value };
    setUnsavedValues(officeId, step, pickChangedFields(editedValues, savedValues));
  });

  // The store is read once, on mount. After that, values flow only from the form to the store.
  useEffect(() => {
    for (const [field, value] of Object.entries(getUnsavedValues(officeId, step))) {
      setValue(field as Path<Input>, value, { shouldDirty: true });
    }
    return subscribe({
      formState: { values: true },
      callback({ name, values }) {
        if (name) storeField(name, values[name]);
      },
    });
  }, [officeId, step, setValue, subscribe]);

  function discardChanges(): void {
    form.reset(savedValues, { keepDirtyValues: false, keepFieldsRef: true });
    setUnsavedValues(officeId, step, {});
  }

  return { ...form, hasUnsavedChanges, discardChanges };
}
