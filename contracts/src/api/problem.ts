import { z } from "zod";

import { FIELD_ERROR_CODES } from "../input/fieldErrors";
import { PAYMENT_REJECTION_REASONS } from "../rules/payments";
import { dateSchema, idSchema, instantSchema } from "./common";
import { ROLES } from "./roles";

/** The HTTP status of each problem code. The app has a translation for each code. */
export const PROBLEM_STATUS = {
  malformed_request: 400,
  validation_failed: 422,
  payload_too_large: 413,
  not_found: 404,
  app_update_required: 426,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,

  unauthenticated: 401,
  invalid_credentials: 401,
  invalid_refresh_token: 401,
  reauthentication_required: 401,
  role_required: 403,
  account_suspended: 403,
  email_taken: 409,
  passkey_rejected: 422,
  too_many_passkeys: 422,
  last_credential: 409,
  too_many_failed_logins: 429,
  too_many_codes: 429,
  too_many_code_attempts: 429,
  has_confirmed_bookings: 409,
  dentist_blocked: 409,
  has_active_bookings: 409,
  has_published_offices: 409,

  publish_blocked: 422,
  office_limit_reached: 422,
  office_status_conflict: 409,
  office_suspended: 409,
  address_locked: 409,
  media_limit_reached: 422,
  storage_quota_reached: 422,
  file_too_large: 413,
  photo_too_large: 413,
  video_too_long: 413,
  range_not_satisfiable: 416,

  slot_unavailable: 409,

  wrong_party: 403,
  own_office: 403,
  office_unavailable: 409,
  price_changed: 409,
  booking_changed: 409,
  refund_changed: 409,
  refund_exceeds_balance: 422,
  refund_blocked: 409,
  refund_limit_reached: 409,
  invalid_transition: 409,
  reschedule_changed: 409,
  reschedule_limit_reached: 409,
  booking_not_paid: 409,
  too_many_unpaid_checkouts: 429,
  too_many_abandoned_checkouts: 429,
  idempotency_key_reused: 422,
  payment_rejected: 422,
  payment_provider_unavailable: 503,

  booking_not_completed: 409,
  already_reviewed: 409,
  review_window_closed: 409,
  reply_hidden: 409,
  booking_not_reportable: 409,
  own_content: 403,
  favourite_limit_reached: 422,
  slot_alert_limit_reached: 422,
  block_limit_reached: 422,
  report_limit_reached: 422,
} as const;

export type ProblemCode = keyof typeof PROBLEM_STATUS;

/** RFC 9457. `detail` is for developers; the app shows its translation of `code`. */
export const problemSchema = z.object({
  status: z.int(),
  title: z.string(),
  code: z.enum(Object.keys(PROBLEM_STATUS) as ProblemCode[]),
  detail: z.string(),
  /** Set by rate limits, and repeated in the Retry-After header. */
  retryAfterSeconds: z.int().optional(),
  /** For `too_many_abandoned_checkouts`: the instant at which `retryAfterSeconds` ends. */
  retryAt: instantSchema.optional(),
  /** For `payment_rejected`. */
  rejectionReason: z.enum(PAYMENT_REJECTION_REASONS).optional(),
  errors: z
    .array(
      z.object({
        field: z.string(),
        code: z.enum(FIELD_ERROR_CODES),
        limit: z.number().optional(),
      }),
    )
    .optional(),
  /** For `invalid_refresh_token`: whether the deletion of the account ended the session. */
  isAccountDeleted: z.boolean().optional(),
  /** For `account_suspended`. */
  supportEmail: z.string().optional(),
  /** For `app_update_required`: the app's page in each store. */
  storeUrls: z.object({ android: z.string(), ios: z.string().nullable() }).optional(),
  /** For `has_confirmed_bookings`: the bookings that prevent the deletion. */
  bookings: z
    .array(
      z.object({ id: idSchema, role: z.enum(ROLES), officeTitle: z.string(), date: dateSchema }),
    )
    .optional(),
});

export type Problem = z.output<typeof problemSchema>;
