import { authEndpoints } from "./auth";
import { availabilityEndpoints } from "./availability";
import { diagnosticEndpoints } from "./diagnostics";
import { healthEndpoints } from "./health";
import { mediaEndpoints } from "./media";
import { officeEndpoints } from "./offices";
import { moderationEndpoints } from "./moderation";
import { notificationEndpoints } from "./notifications";
import { locationEndpoints } from "./locations";
import { paymentEndpoints } from "./payments";
import { reviewEndpoints } from "./reviews";
import { userEndpoints } from "./users";

/** Every call of the API, by operation name. */
export const endpoints = {
  ...authEndpoints,
  ...availabilityEndpoints,
  ...diagnosticEndpoints,
  ...healthEndpoints,
  ...mediaEndpoints,
  ...officeEndpoints,
  ...moderationEndpoints,
  ...notificationEndpoints,
  ...locationEndpoints,
  ...paymentEndpoints,
  ...reviewEndpoints,
  ...userEndpoints,
};

export type Endpoints = typeof endpoints;
