import { accountChangeCases } from "./cases/accountChanges";
import { bookingCases } from "./cases/bookings";
import { checkoutCases } from "./cases/checkout";
import { clinicCases } from "./cases/clinic";
import { credentialCases } from "./cases/credentials";
import { favouriteCases } from "./cases/favourites";
import { mediaCases } from "./cases/media";
import { moderationCases } from "./cases/moderation";
import { notificationCases } from "./cases/notifications";
import { officeCases } from "./cases/offices";
import { payoutCases } from "./cases/payout";
import { remedyCases } from "./cases/remedies";
import { rescheduleCases } from "./cases/reschedules";
import { sessionCases } from "./cases/sessions";
import { slotAlertCases } from "./cases/slotAlerts";

/** Each group has its own test file, so that Jest runs the groups in parallel. */
export const CASE_GROUPS = {
  accounts: {
    ...accountChangeCases,
    ...credentialCases,
    ...notificationCases,
    ...payoutCases,
    ...sessionCases,
  },
  bookings: {
    ...bookingCases,
    ...checkoutCases,
    ...clinicCases,
    ...remedyCases,
    ...rescheduleCases,
  },
  offices: {
    ...favouriteCases,
    ...mediaCases,
    ...moderationCases,
    ...officeCases,
    ...slotAlertCases,
  },
};
