import isEqual from "fast-deep-equal";

/**
 * Returns the fields of `values` that differ from `savedValues`. A form sends only these, so that
 * it does not undo another phone's edit of the other fields.
 */
export function pickChangedFields<Values extends object>(
  values: Values,
  savedValues: Partial<Record<keyof Values, unknown>>,
): Partial<Values> {
  const entries = Object.entries(values).filter(
    ([field, value]) => !isEqual(value, savedValues[field as keyof Values]),
  );
  return Object.fromEntries(entries) as Partial<Values>;
}
