import { areSameSlots, type Slot } from "@meumocho/contracts";

import type { Dependencies } from "../../dependencies";
import { ProblemError } from "../../http/problem";
import { lockOwnBooking } from "../bookings/bookingLock";
import { hasRescheduleRequest } from "../bookings/bookingRows";
import { closeRescheduleRequest, type RescheduleOutcome } from "../bookings/rescheduleRequests";

/** The dentist's withdrawal, or the owner's answer. */
export function closeReschedule(
  dependencies: Dependencies,
  userId: string,
  bookingId: string,
  outcome: Exclude<RescheduleOutcome, "reschedule_timed_out" | "reschedule_auto_accepted">,
  { expectedSlots }: { expectedSlots?: Slot[] } = {},
): Promise<void> {
  return dependencies.db.transaction().execute(async (transaction) => {
    const booking = await lockOwnBooking(dependencies, transaction, userId, bookingId);
    const actorId = outcome === "reschedule_withdrawn" ? booking.dentistId : booking.ownerId;
    if (userId !== actorId) {
      throw new ProblemError("wrong_party", `Event "${outcome}" belongs to the other party`);
    }
    if (!hasRescheduleRequest(booking)) {
      throw new ProblemError("invalid_transition", "The booking has no open reschedule request");
    }
    if (expectedSlots && !areSameSlots(expectedSlots, booking.rescheduleSlots)) {
      throw new ProblemError("reschedule_changed", "expectedSlots differs from the open request");
    }
    await closeRescheduleRequest(dependencies, transaction, booking, outcome);
  });
}
