import { allowBlank, createParsedField, parsePrice, type Office } from "@meumocho/contracts";
import { z } from "zod";

const priceField = allowBlank(createParsedField(parsePrice));

/** Parses each period's text to cents. A blank field is null: the period has no price. */
export const priceFormSchema = z.object({
  morning: priceField,
  afternoon: priceField,
  evening: priceField,
  full_day: priceField,
});

export function getCentsByPeriod({ prices }: Office): z.output<typeof priceFormSchema> {
  return {
    morning: null,
    afternoon: null,
    evening: null,
    full_day: null,
    ...Object.fromEntries(prices.map(({ period, priceCents }) => [period, priceCents])),
  };
}
