import {
  getErasedValues,
  KEEP,
  listColumns,
  SELF_AUDIENCES,
  type ColumnPolicies,
} from "../../db/columnPolicy";
import type { Offices } from "../../db/schema";

/** Titles are stored as typed and never translated, so the replacement is in Portuguese. */
export const ANONYMOUS_OFFICE_TITLE = "Consultório";

/**
 * `isCopied` is whether a duplicate takes the value. Deletion erases every text that the owner
 * typed, because any of them can hold a name or a contact.
 */
export const OFFICE_POLICIES = {
  id: { visibleTo: "everyone", onDeletion: KEEP, isCopied: false },
  ownerId: { visibleTo: "everyone", onDeletion: KEEP, isCopied: true },
  status: { visibleTo: "everyone", onDeletion: "paused", isCopied: false },
  title: { visibleTo: "everyone", onDeletion: ANONYMOUS_OFFICE_TITLE, isCopied: true },
  description: { visibleTo: "everyone", onDeletion: null, isCopied: true },
  rules: { visibleTo: "everyone", onDeletion: null, isCopied: true },
  equipment: { visibleTo: "everyone", onDeletion: KEEP, isCopied: true },
  neighbourhood: { visibleTo: "everyone", onDeletion: null, isCopied: true },
  cityCode: { visibleTo: "everyone", onDeletion: null, isCopied: true },
  city: { visibleTo: "everyone", onDeletion: null, isCopied: true },
  uf: { visibleTo: "everyone", onDeletion: null, isCopied: true },
  timeZone: { visibleTo: "everyone", onDeletion: null, isCopied: true },
  approximateLat: { visibleTo: "everyone", onDeletion: null, isCopied: true },
  approximateLng: { visibleTo: "everyone", onDeletion: null, isCopied: true },
  ratingSum: { visibleTo: "everyone", onDeletion: KEEP, isCopied: false },
  ratingCount: { visibleTo: "everyone", onDeletion: KEEP, isCopied: false },
  createdAt: { visibleTo: "everyone", onDeletion: KEEP, isCopied: false },

  arrivalInstructions: { visibleTo: "confirmedParties", onDeletion: null, isCopied: true },

  // A dentist sees the address only as the copy in their booking.
  street: { visibleTo: "self", onDeletion: null, isCopied: true },
  number: { visibleTo: "self", onDeletion: null, isCopied: true },
  complement: { visibleTo: "self", onDeletion: null, isCopied: true },
  cep: { visibleTo: "self", onDeletion: null, isCopied: true },
  lat: { visibleTo: "self", onDeletion: null, isCopied: true },
  lng: { visibleTo: "self", onDeletion: null, isCopied: true },
  nickname: { visibleTo: "self", onDeletion: null, isCopied: false },
  closedWeeklyPeriods: { visibleTo: "self", onDeletion: KEEP, isCopied: true },
  closedOnHolidays: { visibleTo: "self", onDeletion: KEEP, isCopied: true },
  suspendedAt: { visibleTo: "self", onDeletion: KEEP, isCopied: false },

  idempotencyKey: { visibleTo: "server", onDeletion: KEEP, isCopied: false },
  requestHash: { visibleTo: "server", onDeletion: null, isCopied: false },
  // Generated columns, which follow their inputs.
  approximateVector: { visibleTo: "server", onDeletion: KEEP, isCopied: false },
  neighbourhoodKey: { visibleTo: "server", onDeletion: KEEP, isCopied: false },
  ratingScore: { visibleTo: "server", onDeletion: KEEP, isCopied: false },
} satisfies ColumnPolicies<Offices, { isCopied: boolean }>;

export const PUBLIC_OFFICE_COLUMNS = listColumns(OFFICE_POLICIES, "visibleTo", ["everyone"]);
export const OWN_OFFICE_COLUMNS = listColumns(OFFICE_POLICIES, "visibleTo", SELF_AUDIENCES);
export const COPIED_OFFICE_COLUMNS = listColumns(OFFICE_POLICIES, "isCopied", [true]);
export const ERASED_OFFICE_VALUES = getErasedValues<Offices>(OFFICE_POLICIES);
