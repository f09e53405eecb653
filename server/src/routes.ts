import { openApiRoutes } from "./http/openApi";
import type { Route } from "./http/route";
import { accountRoutes } from "./modules/accounts/routes";
import { authRoutes } from "./modules/auth/routes";
import { availabilityRoutes } from "./modules/availability/routes";
import { bookingRoutes } from "./modules/bookings/routes";
import { calendarFeedRoutes } from "./modules/calendarFeeds/routes";
import { checkoutRoutes } from "./modules/checkout/routes";
import { diagnosticRoutes } from "./modules/diagnostics/routes";
import { favouriteRoutes } from "./modules/favourites/routes";
import { earningsRoutes } from "./modules/earnings/routes";
import { receiptRoutes } from "./modules/receipts/routes";
import { healthRoutes } from "./modules/health/routes";
import { mediaRoutes } from "./modules/media/routes";
import { officeRoutes } from "./modules/offices/routes";
import { officeStatisticsRoutes } from "./modules/officeStatistics/routes";
import { moderationRoutes } from "./modules/moderation/routes";
import { notificationRoutes } from "./modules/notifications/routes";
import { locationRoutes } from "./modules/locations/routes";
import { legalRoutes } from "./modules/legal/routes";
import { passkeyRoutes } from "./modules/passkeys/routes";
import { paymentRoutes } from "./modules/payments/routes";
import { reconciliationRoutes } from "./modules/reconciliation/routes";
import { rescheduleRoutes } from "./modules/reschedules/routes";
import { reviewRoutes } from "./modules/reviews/routes";
import { searchRoutes } from "./modules/search/routes";
import { sharingRoutes } from "./modules/sharing/routes";
import { slotAlertRoutes } from "./modules/slotAlerts/routes";
import { trustedDentistRoutes } from "./modules/trustedDentists/routes";
import { userRoutes } from "./modules/users/routes";

export const routes: Route[] = [
  // Express tries each route in turn, so the most requested ones come first.
  ...searchRoutes,
  ...mediaRoutes,
  ...officeRoutes,
  ...availabilityRoutes,
  ...bookingRoutes,
  ...notificationRoutes,

  ...accountRoutes,
  ...authRoutes,
  ...calendarFeedRoutes,
  ...checkoutRoutes,
  ...diagnosticRoutes,
  ...favouriteRoutes,
  ...earningsRoutes,
  ...receiptRoutes,
  ...healthRoutes,
  ...officeStatisticsRoutes,
  ...moderationRoutes,
  ...locationRoutes,
  ...openApiRoutes,
  ...legalRoutes,
  ...passkeyRoutes,
  ...paymentRoutes,
  ...reconciliationRoutes,
  ...rescheduleRoutes,
  ...reviewRoutes,
  ...sharingRoutes,
  ...slotAlertRoutes,
  ...trustedDentistRoutes,
  ...userRoutes,
];
