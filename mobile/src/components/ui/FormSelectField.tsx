import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";

import type { FormBinding } from "./FormTextField";
import { SelectField, type SelectFieldProps } from "./SelectField";

type FormSelectFieldProps<Input extends FieldValues, Output> = FormBinding<Input, Output> &
  Omit<SelectFieldProps<string>, "value" | "onChange" | "error">;

export function FormSelectField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormSelectFieldProps<Input, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField<string>
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
