import { z } from "zod";

import { parseCro } from "../input/cro";
import { addFieldError } from "../input/fieldErrors";
import {
  allowBlank,
  createLineField,
  emailCodeField,
  emailField,
  phoneField,
  taxIdField,
  ufField,
} from "../input/fields";
import type { Uf } from "../input/uf";
import { LANGUAGES } from "../rules/languages";
import { idSchema, instantSchema, ufSchema } from "./common";
import type { EndpointTable } from "./endpoint";
import { ROLES } from "./roles";

export const PAYOUT_ACCOUNT_STATUSES = ["pending", "verified", "restricted"] as const;

export type PayoutAccountStatus = (typeof PAYOUT_ACCOUNT_STATUSES)[number];

export const userSchema = z.object({
  id: idSchema,
  authSubject: z.string(),
  fullName: z.string(),
  email: z.string(),
  isEmailConfirmed: z.boolean(),
  hasPassword: z.boolean(),
  hasPasskey: z.boolean(),
  phone: z.string(),
  cro: z.string().nullable(),
  croUf: ufSchema.nullable(),
  taxId: z.string().nullable(),
  roles: z.array(z.enum(ROLES)),
  language: z.enum(LANGUAGES),
  isPushEnabled: z.boolean(),
  isEmailEnabled: z.boolean(),
  areRemindersEnabled: z.boolean(),
  payoutAccountId: z.string().nullable(),
  payoutAccountStatus: z.enum(PAYOUT_ACCOUNT_STATUSES).nullable(),
  payoutVerified: z.boolean(),
  createdAt: instantSchema,
});

export type User = z.output<typeof userSchema>;

/** Pass an object with these fields through `normalizeCro`. */
export const personalDataFields = {
  fullName: createLineField(120).min(1),
  email: emailField,
  phone: phoneField,
  cro: allowBlank(createLineField(60)).optional(),
  croUf: allowBlank(ufField).optional(),
};

/** Splits a typed registration such as `CRO-SP 123.456` into `cro` and `croUf`. */
export function normalizeCro<Fields extends { cro?: string | null; croUf?: Uf | null }>(
  fields: Fields,
  context: z.RefinementCtx,
): Fields {
  if (fields.cro === undefined) return fields;
  if (fields.cro === null) return { ...fields, croUf: null };

  const result = parseCro(fields.cro, fields.croUf);
  if (result.success) return { ...fields, ...result.value };
  addFieldError(context, result.code, [result.code === "cro_uf_required" ? "croUf" : "cro"]);
  return z.NEVER;
}

const userChangesSchema = z
  .object({
    ...personalDataFields,
    taxId: allowBlank(taxIdField),
    roles: z
      .array(z.enum(ROLES))
      .min(1)
      .transform((roles) => ROLES.filter((role) => roles.includes(role))),
    language: z.enum(LANGUAGES),
    isPushEnabled: z.boolean(),
    isEmailEnabled: z.boolean(),
    areRemindersEnabled: z.boolean(),
  })
  .partial()
  .transform(normalizeCro);

export type UserChanges = z.output<typeof userChangesSchema>;

export const userEndpoints = {
  getCurrentUser: {
    method: "get",
    path: "/me",
    summary: "Read the signed-in user",
    access: "user",
    status: 200,
    response: userSchema,
  },
  updateCurrentUser: {
    method: "patch",
    path: "/me",
    summary: "Edit personal data, roles and settings; a new e-mail needs recent authentication",
    access: "user",
    body: userChangesSchema,
    status: 200,
    response: userSchema,
  },
  requestEmailConfirmationCode: {
    method: "post",
    path: "/me/email-confirmation/code",
    summary: "E-mail a new confirmation code, unless the address is confirmed",
    access: "user",
    status: 204,
  },
  confirmEmail: {
    method: "post",
    path: "/me/email-confirmation",
    summary: "Confirm the e-mail address with the code sent to it",
    access: "user",
    body: z.object({ code: emailCodeField }),
    status: 200,
    response: userSchema,
  },
} as const satisfies EndpointTable;
