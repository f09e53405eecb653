import { officeFields, type Office } from "@meumocho/contracts";
import isEqual from "fast-deep-equal";
import type { FieldValues } from "react-hook-form";
import type { z } from "zod";

import { toAddressValues } from "./addressForm";
import { toEquipmentValues } from "./equipmentForm";
import { getCentsByPeriod, priceFormSchema } from "./priceForm";

const FIELD_PARSERS: Partial<Record<string, z.ZodType>> = {
  ...officeFields,
  ...priceFormSchema.shape,
};

/** Returns the parsed value that `office` has for each field of the editor's forms. */
export function getSavedFields(office: Office): object {
  return {
    ...office,
    pin: toAddressValues(office).pin,
    ...toEquipmentValues(office.equipment),
    ...getCentsByPeriod(office),
  };
}

/** Omits the fields of `typedValues` that parse to the saved value, as "180" does to R$180.00. */
export function omitSavedFields(typedValues: FieldValues, office: Office): FieldValues {
  const savedFields: FieldValues = getSavedFields(office);
  const entries = Object.entries(typedValues).filter(([field, value]) => {
    const parser = FIELD_PARSERS[field];
    return !isEqual(parser ? parser.safeParse(value).data : value, savedFields[field]);
  });
  return Object.fromEntries(entries);
}
