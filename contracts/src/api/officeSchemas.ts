import { z } from "zod";

import { addFieldError } from "../input/fieldErrors";
import {
  allowBlank,
  cepField,
  createLineField,
  createTextField,
  MAX_LIST_FIELD_LENGTH,
  ufField,
} from "../input/fields";
import { EQUIPMENT } from "../rules/equipment";
import { BASE_PERIODS, PERIODS } from "../rules/periods";
import { MAX_PRICE_CENTS, MIN_PRICE_CENTS } from "../rules/pricing";
import { PUBLISH_CHECKS } from "../rules/publishChecks";
import { ISO_WEEKDAYS } from "../rules/schedule";
import { scheduleSchema } from "./availability";
import {
  centsSchema,
  equipmentSchema,
  idSchema,
  instantSchema,
  periodPriceSchema,
  ufSchema,
  type PeriodPrice,
} from "./common";
import { mediaSchema } from "./media";

export const MAX_OFFICES_PER_OWNER = 200;

export const MAX_OFFICE_TEXT_LENGTHS = {
  title: 80,
  nickname: 30,
  description: 4000,
  rules: 2000,
  arrivalInstructions: 1000,
} as const;

export const officeStatusSchema = z.enum(["draft", "published", "paused"]);

export type OfficeStatus = z.output<typeof officeStatusSchema>;

function isPriceInRange(priceCents: number): boolean {
  return priceCents >= MIN_PRICE_CENTS && priceCents <= MAX_PRICE_CENTS;
}

function validatePrices(prices: PeriodPrice[], context: z.RefinementCtx): void {
  prices.forEach(({ period, priceCents }, index) => {
    if (!isPriceInRange(priceCents)) {
      addFieldError(context, "price_out_of_range", [index, "priceCents"]);
    }
    if (prices.findIndex((price) => price.period === period) < index) {
      addFieldError(context, "duplicate", [index, "period"]);
    }
  });
}

/** The editable fields. Null or blank text clears a field, and `prices` replaces every price. */
export const officeFields = {
  title: createLineField(MAX_OFFICE_TEXT_LENGTHS.title).min(1),
  nickname: allowBlank(createLineField(MAX_OFFICE_TEXT_LENGTHS.nickname)),
  description: allowBlank(createTextField(MAX_OFFICE_TEXT_LENGTHS.description)),
  rules: allowBlank(createTextField(MAX_OFFICE_TEXT_LENGTHS.rules)),
  arrivalInstructions: allowBlank(createTextField(MAX_OFFICE_TEXT_LENGTHS.arrivalInstructions)),
  street: allowBlank(createLineField(200)),
  number: allowBlank(createLineField(30)),
  complement: allowBlank(createLineField(120)),
  neighbourhood: allowBlank(createLineField(120)),
  city: allowBlank(createLineField(120)),
  uf: allowBlank(ufField),
  cep: allowBlank(cepField),
  lat: z.number().min(-90).max(90).nullable(),
  lng: z.number().min(-180).max(180).nullable(),
  equipment: z
    .array(equipmentSchema)
    .max(MAX_LIST_FIELD_LENGTH)
    .transform((equipment) => EQUIPMENT.filter((item) => equipment.includes(item))),
  prices: z.array(periodPriceSchema).max(MAX_LIST_FIELD_LENGTH).superRefine(validatePrices),
};

/** `lat` and `lng` are both numbers, both null or both absent. */
function validateCoordinatePair(
  { lat, lng }: { lat?: number | null; lng?: number | null },
  context: z.RefinementCtx,
): void {
  if (typeof lat === typeof lng) return;
  const isLatMissing = lat === undefined || typeof lng === "number";
  addFieldError(context, "required", [isLatMissing ? "lat" : "lng"]);
}

const optionalFieldsSchema = z.object(officeFields).partial();

export const newOfficeSchema = optionalFieldsSchema
  .extend({ title: officeFields.title })
  .superRefine(validateCoordinatePair);

export const duplicationSchema = optionalFieldsSchema.pick({
  title: true,
  nickname: true,
  complement: true,
});

const priceChangeField = centsSchema
  .superRefine((priceCents, context) => {
    if (!isPriceInRange(priceCents)) addFieldError(context, "price_out_of_range", []);
  })
  .nullable();

const scheduleChangesSchema = z.object({
  periods: z
    .array(
      z.object({
        weekday: z.int().min(1).max(7),
        period: z.enum(BASE_PERIODS),
        isOpen: z.boolean(),
      }),
    )
    .max(ISO_WEEKDAYS.length * BASE_PERIODS.length)
    .optional()
    .describe("An unlisted period is unchanged"),
  closedOnHolidays: z.boolean().optional(),
});

export const officeChangesSchema = optionalFieldsSchema
  .extend({
    status: officeStatusSchema.optional(),
    priceChanges: z
      .partialRecord(z.enum(PERIODS), priceChangeField)
      .optional()
      .describe("Cents by period. Null removes a price, and an absent period keeps its own"),
    equipmentChanges: z
      .partialRecord(z.enum(EQUIPMENT), z.boolean())
      .optional()
      .describe("True adds an item, false removes it, and an absent item is unchanged"),
    scheduleChanges: scheduleChangesSchema.optional(),
  })
  .superRefine(validateCoordinatePair);

export type NewOffice = z.output<typeof newOfficeSchema>;
export type OfficeChanges = z.output<typeof officeChangesSchema>;

const officeBaseSchema = z.object({
  id: idSchema,
  status: officeStatusSchema,
  title: z.string(),
  /** The owner's private name for the office. Null for anyone else. */
  nickname: z.string().nullable(),
  neighbourhood: z.string().nullable(),
  city: z.string().nullable(),
  uf: ufSchema.nullable(),
  ratingAvg: z.number().nullable(),
  ratingCount: z.int(),
  /** Published, with a verified payout account and a priced period that is open on some date. */
  isBookable: z.boolean(),
  createdAt: instantSchema,
});

const publishChecksSchema = z.array(z.enum(PUBLISH_CHECKS));

export const officeSchema = officeBaseSchema.extend({
  ownerId: idSchema,
  description: z.string().nullable(),
  rules: z.string().nullable(),
  equipment: z.array(equipmentSchema),
  prices: z.array(periodPriceSchema),
  media: z.array(mediaSchema),
  isFavourite: z.boolean(),
  timeZone: z.string().nullable(),
  approximateLat: z.number().nullable(),
  approximateLng: z.number().nullable(),

  // For the owner, and for a dentist with a confirmed or completed booking, as it was booked.
  // Anyone else gets nulls, and the approximate point as `lat` and `lng`.
  street: z.string().nullable(),
  number: z.string().nullable(),
  complement: z.string().nullable(),
  cep: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  /** The address shown is that of the viewer's booking, and the office has another one now. */
  hasMoved: z.boolean(),
  /** For the owner, and for a dentist while their booking is confirmed. */
  arrivalInstructions: z.string().nullable(),

  // Null for anyone but the owner.
  schedule: scheduleSchema.nullable(),
  unmetPublishChecks: publishChecksSchema.nullable(),
  isSuspended: z.boolean().nullable(),
  /** The office has active future bookings, so its address cannot change. */
  isAddressLocked: z.boolean().nullable(),
});

export type Office = z.output<typeof officeSchema>;

export const ownOfficeSchema = officeBaseSchema.extend({
  coverUrl: z.string().nullable(),
  coverThumbhash: z.string().nullable(),
  lowestPriceCents: centsSchema.nullable(),
  unmetPublishChecks: publishChecksSchema,
  isSuspended: z.boolean(),
});

export type OwnOffice = z.output<typeof ownOfficeSchema>;

/** The name that an owner's screens show. For anyone else it is the title. */
export function getOfficeName({ nickname, title }: Pick<Office, "nickname" | "title">): string {
  return nickname ?? title;
}
