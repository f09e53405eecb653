import { getErasedValues, KEEP, listColumns, type ColumnPolicies } from "../../db/columnPolicy";
import type { Bookings } from "../../db/schema";
import { ANONYMOUS_OFFICE_TITLE } from "../offices/officeColumns";

/** `onDeletion` applies when the owner's account is deleted. No column holds a dentist's text. */
export const BOOKING_POLICIES = {
  id: { visibleTo: "parties", onDeletion: KEEP },
  version: { visibleTo: "parties", onDeletion: KEEP },
  paymentId: { visibleTo: "parties", onDeletion: KEEP },
  officeId: { visibleTo: "parties", onDeletion: KEEP },
  dentistId: { visibleTo: "parties", onDeletion: KEEP },
  ownerId: { visibleTo: "parties", onDeletion: KEEP },
  position: { visibleTo: "parties", onDeletion: KEEP },
  status: { visibleTo: "parties", onDeletion: KEEP },
  statusReason: { visibleTo: "parties", onDeletion: KEEP },
  subtotalCents: { visibleTo: "parties", onDeletion: KEEP },
  feeCents: { visibleTo: "parties", onDeletion: KEEP },
  totalCents: { visibleTo: "parties", onDeletion: KEEP },
  startsAt: { visibleTo: "parties", onDeletion: KEEP },
  endsAt: { visibleTo: "parties", onDeletion: KEEP },
  createdAt: { visibleTo: "parties", onDeletion: KEEP },
  paidAt: { visibleTo: "parties", onDeletion: KEEP },
  responseDeadlineAt: { visibleTo: "parties", onDeletion: KEEP },
  confirmedAt: { visibleTo: "parties", onDeletion: KEEP },
  cancelledAt: { visibleTo: "parties", onDeletion: KEEP },
  isOfficeSuspended: { visibleTo: "parties", onDeletion: KEEP },
  rescheduleSlots: { visibleTo: "parties", onDeletion: KEEP },
  rescheduleSubtotalCents: { visibleTo: "parties", onDeletion: KEEP },
  rescheduleRequestedAt: { visibleTo: "parties", onDeletion: KEEP },
  rescheduleExpiresAt: { visibleTo: "parties", onDeletion: KEEP },
  originalSlots: { visibleTo: "parties", onDeletion: KEEP },
  fixedRefundDeadlineAt: { visibleTo: "parties", onDeletion: KEEP },
  officeTitle: { visibleTo: "parties", onDeletion: ANONYMOUS_OFFICE_TITLE },
  neighbourhood: { visibleTo: "parties", onDeletion: KEEP },
  city: { visibleTo: "parties", onDeletion: KEEP },
  uf: { visibleTo: "parties", onDeletion: KEEP },
  timeZone: { visibleTo: "parties", onDeletion: KEEP },
  equipment: { visibleTo: "parties", onDeletion: KEEP },
  rules: { visibleTo: "parties", onDeletion: null },

  street: { visibleTo: "confirmedParties", onDeletion: KEEP },
  number: { visibleTo: "confirmedParties", onDeletion: KEEP },
  complement: { visibleTo: "confirmedParties", onDeletion: null },
  cep: { visibleTo: "confirmedParties", onDeletion: KEEP },
  lat: { visibleTo: "confirmedParties", onDeletion: KEEP },
  lng: { visibleTo: "confirmedParties", onDeletion: KEEP },

  grantedRefundCents: { visibleTo: "server", onDeletion: KEEP },
  grantedExternalCents: { visibleTo: "server", onDeletion: KEEP },
} satisfies ColumnPolicies<Bookings>;

export const CONFIRMED_BOOKING_COLUMNS = listColumns(BOOKING_POLICIES, "visibleTo", [
  "confirmedParties",
]);
export const ERASED_BOOKING_VALUES = getErasedValues<Bookings>(BOOKING_POLICIES);
