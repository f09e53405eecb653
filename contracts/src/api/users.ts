import { z } from "zod";

import { parseCro } from "../input/cro";
import { addFieldError } from "../input/fieldErrors";
import {
  allowBlank,
  createLineField,
  emailCodeField,
  emailField,
  fullNameField,
  MAX_LIST_FIELD_LENGTH,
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
  /** Replaces `email` once it is confirmed. Until then, sign-in and password reset use `email`. */
  pendingEmail: z.string().nullable(),
  hasPassword: z.boolean(),
  hasPasskey: z.boolean(),
  phone: z.string(),
  cro: z.string().nullable(),
  croUf: ufSchema.nullable(),
  taxId: z.string().nullable(),
  roles: z.array(z.enum(ROLES)),
  /** The role that the user last switched to. A sign-in opens it if it is in `roles`. */
  preferredRole: z.enum(ROLES).nullable(),
  language: z.enum(LANGUAGES),
  /** The IANA time zone of the phone that was used last. Notifications give deadlines in it. */
  deviceTimeZone: z.string().nullable(),
  isPushEnabled: z.boolean(),
  isEmailEnabled: z.boolean(),
  areRemindersEnabled: z.boolean(),
  payoutAccountId: z.string().nullable(),
  payoutAccountStatus: z.enum(PAYOUT_ACCOUNT_STATUSES).nullable(),
  payoutVerified: z.boolean(),
  createdAt: instantSchema,
});

export type User = z.output<typeof userSchema>;

/** The address that a confirmation code is sent to, or null if none needs confirmation. */
export function getUnconfirmedEmail({
  email,
  isEmailConfirmed,
  pendingEmail,
}: User): string | null {
  return pendingEmail ?? (isEmailConfirmed ? null : email);
}

/** Pass an object with these fields through `normalizeCro`. */
export const personalDataFields = {
  fullName: fullNameField,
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

const timeZoneField = createLineField(64).transform((timeZone, context) => {
  try {
    return new Intl.DateTimeFormat("en", { timeZone }).resolvedOptions().timeZone;
  } catch {
    addFieldError(context, "invalid");
    return z.NEVER;
  }
});

const userChangesSchema = z
  .object({
    ...personalDataFields,
    taxId: allowBlank(taxIdField),
    roles: z
      .array(z.enum(ROLES))
      .min(1)
      .max(MAX_LIST_FIELD_LENGTH)
      .transform((roles) => ROLES.filter((role) => roles.includes(role))),
    preferredRole: z.enum(ROLES),
    language: z.enum(LANGUAGES),
    deviceTimeZone: timeZoneField,
    isPushEnabled: z.boolean(),
    isEmailEnabled: z.boolean(),
    areRemindersEnabled: z.boolean(),
  })
  .partial()
  .transform(normalizeCro);

export type UserChanges = z.output<typeof userChangesSchema>;

const roleParamsSchema = z.object({ role: z.enum(ROLES) });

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
    summary:
      "Edit personal data, roles and settings; a new e-mail needs recent authentication, and is pending until confirmed",
    access: "user",
    body: userChangesSchema,
    status: 200,
    response: userSchema,
  },
  addRole: {
    method: "put",
    path: "/me/roles/:role",
    summary: "Add one role, and keep the others",
    access: "user",
    params: roleParamsSchema,
    status: 200,
    response: userSchema,
  },
  removeRole: {
    method: "delete",
    path: "/me/roles/:role",
    summary: "Remove one role, unless it has an active booking or a published office",
    access: "user",
    params: roleParamsSchema,
    status: 200,
    response: userSchema,
  },
  cancelEmailChange: {
    method: "delete",
    path: "/me/pending-email",
    summary: "Discard the pending e-mail address",
    access: "user",
    status: 200,
    response: userSchema,
  },
  ensureEmailConfirmationCode: {
    method: "put",
    path: "/me/email-confirmation/code",
    summary: "E-mail a confirmation code, unless the last one is still valid",
    access: "user",
    status: 200,
    response: z.object({ isNewCode: z.boolean() }),
  },
  requestEmailConfirmationCode: {
    method: "post",
    path: "/me/email-confirmation/code",
    summary: "E-mail a new confirmation code, if an address is pending or unconfirmed",
    access: "user",
    status: 204,
  },
  confirmEmail: {
    method: "post",
    path: "/me/email-confirmation",
    summary: "Confirm the pending or unconfirmed e-mail address with the code sent to it",
    access: "user",
    body: z.object({ code: emailCodeField }),
    status: 200,
    response: userSchema,
  },
} as const satisfies EndpointTable;
