import { readFileSync } from "node:fs";

import { BASE_PERIODS, EQUIPMENT, PERIODS, UFS } from "@meumocho/contracts";
import { z } from "zod";

/** The body of `POST /auth/signup`, without the password. Every person is fictional. */
const userSchema = z.strictObject({
  fullName: z.string(),
  email: z.email(),
  phone: z.string(),
  cro: z.string(),
  croUf: z.enum(UFS),
});

/** Streets, CEPs and approximate coordinates are adapted from IBGE's CNEFE (2022 census). */
const locationShape = {
  street: z.string(),
  neighbourhood: z.string(),
  cep: z.string(),
  lat: z.number(),
  lng: z.number(),
};

const officeSchema = z.strictObject({
  /** Null for the offices of the owner's test login. */
  ownerEmail: z.email().nullable(),
  /** The body of `POST /offices`. */
  fields: z.strictObject({
    ...locationShape,
    title: z.string(),
    nickname: z.string().optional(),
    description: z.string(),
    number: z.string(),
    complement: z.string(),
    city: z.string(),
    uf: z.enum(UFS),
    equipment: z.array(z.enum(EQUIPMENT)),
    rules: z.string(),
    arrivalInstructions: z.string(),
    prices: z.array(z.strictObject({ period: z.enum(PERIODS), priceCents: z.int() })),
  }),
  /** The body of `PUT /offices/:id/schedule`, or null for an office that is always open. */
  schedule: z
    .strictObject({
      weekdays: z.array(
        z.strictObject({ weekday: z.int(), periods: z.array(z.enum(BASE_PERIODS)) }),
      ),
      closedOnHolidays: z.boolean(),
    })
    .nullable(),
});

const reviewSchema = z.strictObject({ stars: z.int(), text: z.string() });
const streetSchema = z.strictObject({ ibgeCode: z.int(), ...locationShape });

export interface SeedData {
  /** An office's index selects its photos in `../media/`. */
  offices: z.infer<typeof officeSchema>[];
  owners: z.infer<typeof userSchema>[];
  dentists: z.infer<typeof userSchema>[];
  reviews: z.infer<typeof reviewSchema>[];
  streets: z.infer<typeof streetSchema>[];
}

function readRows<Row>(fileName: string, rowSchema: z.ZodType<Row>): Row[] {
  const json = readFileSync(new URL(fileName, import.meta.url), "utf8");
  return z.array(rowSchema).parse(JSON.parse(json));
}

export function loadSeedData(): SeedData {
  return {
    offices: readRows("offices.json", officeSchema),
    owners: readRows("owners.json", userSchema),
    dentists: readRows("dentists.json", userSchema),
    reviews: readRows("reviews.json", reviewSchema),
    streets: readRows("streets.json", streetSchema),
  };
}
