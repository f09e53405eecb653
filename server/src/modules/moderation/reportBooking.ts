import { BOOKING_REPORT_REASONS_BY_ROLE, type BookingReportInput } from "@meumocho/contracts";

import { lockUser } from "../../db/locks";
import type { Dependencies } from "../../dependencies";
import { createValidationError, ProblemError } from "../../http/problem";
import { lockOwnBooking } from "../bookings/bookingLock";
import { incrementBookingVersions } from "../bookings/bookingRows";
import { getReportDeadline } from "../bookings/reportRules";
import { saveReport } from "./createReport";

export function reportBooking(
  dependencies: Dependencies,
  reporterId: string,
  bookingId: string,
  input: BookingReportInput,
): Promise<void> {
  return dependencies.db.transaction().execute(async (transaction) => {
    await lockUser(transaction, reporterId);
    const booking = await lockOwnBooking(dependencies, transaction, reporterId, bookingId);
    const role = booking.dentistId === reporterId ? "dentist" : "advertiser";
    if (!BOOKING_REPORT_REASONS_BY_ROLE[role].includes(input.reason)) {
      throw createValidationError([{ field: "reason", code: "invalid" }]);
    }
    const createdAt = dependencies.clock.now();
    const deadline = getReportDeadline(booking);
    if (deadline === null || createdAt >= deadline) {
      throw new ProblemError(
        "booking_not_reportable",
        "reportDeadlineAt of the booking is null or has passed",
      );
    }

    const { officeId } = booking;
    await saveReport(transaction, { ...input, reporterId, officeId, bookingId, createdAt });
    await incrementBookingVersions(transaction, [booking]);
  });
}
