import { useEffect, useEffectEvent, useState } from "react";
import { useWatch, type DefaultValues, type FieldValues, type Path } from "react-hook-form";
import type { z } from "zod";

import type { EditorStep } from "@/helpers/editor/steps";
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

function pickChangedValues(values: FieldValues, savedValues: FieldValues): FieldValues {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(savedValues[field]),
    ),
  );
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
  const [defaultValues] = useState(() => ({ ...savedValues, ...getUnsavedValues(officeId, step) }));
  const form = useValidatedForm({
    schema,
    defaultValues,
    async onSubmit(values) {
      await onSubmit(values);
      setUnsavedValues(officeId, step, {});
    },
  });

  const serializedValues = useWatch({
    control: form.control,
    compute: (values: Input) => JSON.stringify(values),
  });
  const persistChanges = useEffectEvent(() =>
    setUnsavedValues(officeId, step, pickChangedValues(form.getValues(), savedValues)),
  );
  useEffect(() => persistChanges(), [serializedValues]);

  // A form can open on a cached office. Saving its stale fields would undo another phone's edit.
  const serializedSavedValues = JSON.stringify(savedValues);
  const refreshUneditedFields = useEffectEvent(() => {
    const values = { ...savedValues, ...getUnsavedValues(officeId, step) };
    for (const [field, value] of Object.entries(pickChangedValues(values, form.getValues()))) {
      form.setValue(field as Path<Input>, value);
    }
  });
  useEffect(() => refreshUneditedFields(), [serializedSavedValues]);

  return { ...form, hasUnsavedChanges, discardChanges: () => form.reset(savedValues) };
}
