import { accountEndpoints } from "./accounts";
import { agendaEndpoints } from "./agenda";
import { authEndpoints } from "./auth";
import { availabilityEndpoints } from "./availability";
import { bookingEndpoints } from "./bookings";
import { calendarFeedEndpoints } from "./calendarFeeds";
import { checkoutEndpoints } from "./checkout";
import { diagnosticEndpoints } from "./diagnostics";
import { favouriteEndpoints } from "./favourites";
import { earningsEndpoints } from "./earnings";
import { healthEndpoints } from "./health";
import { mediaEndpoints } from "./media";
import { officeEndpoints } from "./offices";
import { officeStatisticsEndpoints } from "./officeStatistics";
import { moderationEndpoints } from "./moderation";
import { notificationEndpoints } from "./notifications";
import { locationEndpoints } from "./locations";
import { openApiEndpoints } from "./openApi";
import { legalEndpoints } from "./legal";
import { passkeyEndpoints } from "./passkeys";
import { paymentEndpoints } from "./payments";
import { rescheduleEndpoints } from "./reschedules";
import { reviewEndpoints } from "./reviews";
import { searchEndpoints } from "./search";
import { sharingEndpoints } from "./sharing";
import { slotAlertEndpoints } from "./slotAlerts";
import { trustedDentistEndpoints } from "./trustedDentists";
import { userEndpoints } from "./users";

/** Every call of the API, by operation name. */
export const endpoints = {
  ...accountEndpoints,
  ...agendaEndpoints,
  ...authEndpoints,
  ...availabilityEndpoints,
  ...bookingEndpoints,
  ...calendarFeedEndpoints,
  ...checkoutEndpoints,
  ...diagnosticEndpoints,
  ...favouriteEndpoints,
  ...earningsEndpoints,
  ...healthEndpoints,
  ...mediaEndpoints,
  ...officeEndpoints,
  ...officeStatisticsEndpoints,
  ...moderationEndpoints,
  ...notificationEndpoints,
  ...locationEndpoints,
  ...openApiEndpoints,
  ...legalEndpoints,
  ...passkeyEndpoints,
  ...paymentEndpoints,
  ...rescheduleEndpoints,
  ...reviewEndpoints,
  ...searchEndpoints,
  ...sharingEndpoints,
  ...slotAlertEndpoints,
  ...trustedDentistEndpoints,
  ...userEndpoints,
};

export type Endpoints = typeof endpoints;
