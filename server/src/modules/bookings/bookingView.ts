import {
  ACTIVE_BOOKING_STATUSES,
  getReviewDeadline,
  type Booking,
  type Role,
} from "@meumocho/contracts";

import { pickColumns } from "../../db/columnPolicy";
import { toCoverFields } from "../media/cover";
import { getSplitTotal } from "../payments/splits";
import { CONFIRMED_BOOKING_COLUMNS } from "./bookingColumns";
import type { BookingRecord } from "./bookingRecords";
import { calculateRefundCents, getBookingRefundDeadline } from "./refundRules";
import { toRefundFields } from "./refundView";
import { getReportDeadline } from "./reportRules";
import { toRescheduleRequest } from "./rescheduleView";
import { findTransition } from "./transitionTable";

export interface Viewer {
  user: { id: string };
  origin: string;
}

const NO_CONTACT = { phone: null, email: null };
const ANONYMOUS_PARTY = { fullName: null, cro: null, croUf: null, ...NO_CONTACT };

/** Contacts, and the address for a dentist, require `status` "confirmed" or "completed". */
function selectPrivateFields(
  record: BookingRecord,
  viewerRole: Role,
): Pick<Booking, "address" | "arrivalInstructions" | "owner" | "dentist"> {
  const { status } = record;
  const isAccepted = status === "confirmed" || status === "completed";
  const dentist = record.dentist ?? ANONYMOUS_PARTY;
  return {
    address:
      isAccepted || viewerRole === "advertiser"
        ? pickColumns(record, CONFIRMED_BOOKING_COLUMNS)
        : null,
    arrivalInstructions: status === "confirmed" ? record.currentOffice.arrivalInstructions : null,
    owner: isAccepted && record.owner ? record.owner : ANONYMOUS_PARTY,
    dentist: isAccepted ? dentist : { ...dentist, ...NO_CONTACT },
  };
}

function getCancellationRefundCents(
  record: BookingRecord,
  viewerRole: Role,
  now: Date,
): number | null {
  const transition =
    viewerRole === "dentist"
      ? findTransition(record.status, "dentist_cancelled")
      : (findTransition(record.status, "owner_cancelled") ??
        findTransition(record.status, "owner_declined"));
  if (!transition) return null;
  return calculateRefundCents(record, record.refunds, transition.refund, now);
}

function getOwnReport({ reports }: BookingRecord, viewerId: string): Booking["report"] {
  const report = reports.findLast(({ reporterId }) => reporterId === viewerId);
  if (!report) return null;
  return { reason: report.reason, status: report.resolution === null ? "open" : "closed" };
}

export function toBooking(record: BookingRecord, viewer: Viewer, now: Date): Booking {
  const { payment, status } = record;
  const viewerRole = record.dentistId === viewer.user.id ? "dentist" : "advertiser";
  const isPayable = status === "pending_payment";
  return {
    id: record.id,
    version: record.version,
    officeId: record.officeId,
    dentistId: record.dentistId,
    viewerRole,
    status,
    statusReason: record.statusReason,
    slots: record.slots.map((slot) => ({
      ...slot,
      startsAt: new Date(slot.startsAt).toISOString(),
      endsAt: new Date(slot.endsAt).toISOString(),
    })),
    originalSlots: record.originalSlots,
    rescheduleRequest: toRescheduleRequest(record),

    subtotalCents: record.subtotalCents,
    feeCents: record.feeCents,
    totalCents: record.totalCents,
    method: payment.method,
    paymentIntentId: payment.paymentIntentId,
    pixCode: isPayable ? payment.pixCode : null,
    checkoutUrl: isPayable ? payment.checkoutUrl : null,
    ...toRefundFields(record),
    cancellationRefundCents: getCancellationRefundCents(record, viewerRole, now),

    createdAt: record.createdAt.toISOString(),
    paidAt: record.paidAt?.toISOString() ?? null,
    confirmedAt: record.confirmedAt?.toISOString() ?? null,
    startsAt: record.startsAt.toISOString(),
    endsAt: record.endsAt.toISOString(),
    holdExpiresAt: isPayable ? new Date(payment.expiresAt).toISOString() : null,
    responseDeadlineAt:
      status === "requested" ? (record.responseDeadlineAt?.toISOString() ?? null) : null,
    refundDeadlineAt: ACTIVE_BOOKING_STATUSES.includes(status)
      ? getBookingRefundDeadline(record).toISOString()
      : null,
    reviewDeadlineAt:
      status === "completed" ? getReviewDeadline(record.endsAt).toISOString() : null,
    reportDeadlineAt: getReportDeadline(record)?.toISOString() ?? null,

    series: payment.isSeries
      ? {
          id: record.paymentId,
          position: record.position,
          bookingCount: payment.bookingCount,
          totalCents: getSplitTotal(payment),
        }
      : null,
    office: {
      title: record.officeTitle,
      nickname: viewerRole === "advertiser" ? record.currentOffice.nickname : null,
      neighbourhood: record.neighbourhood,
      city: record.city,
      uf: record.uf,
      timeZone: record.timeZone,
      equipment: record.equipment,
      rules: record.rules,
      ...toCoverFields(record.currentOffice.suspendedAt ? null : record.cover, viewer.origin),
    },
    isOwnerDeleted: record.owner === null,
    isOtherPartyBlocked: record.blockerIds.includes(viewer.user.id),
    dentistHistory: viewerRole === "advertiser" ? record.dentistHistory : null,
    isOfficeSuspended: record.isOfficeSuspended,
    report: getOwnReport(record, viewer.user.id),
    review: record.review,
    ...selectPrivateFields(record, viewerRole),
  };
}
