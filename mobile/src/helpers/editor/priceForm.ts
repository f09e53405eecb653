import { allowBlank, createParsedField, parsePrice, PERIODS } from "@meumocho/contracts";
import { z } from "zod";

/** One text field for each period. A blank field leaves its period without a price. */
export const priceFormSchema = z
  .record(z.enum(PERIODS), allowBlank(createParsedField(parsePrice)))
  .transform((centsByPeriod) => ({
    prices: PERIODS.flatMap((period) => {
      const priceCents = centsByPeriod[period];
      return priceCents === null ? [] : [{ period, priceCents }];
    }),
  }));
