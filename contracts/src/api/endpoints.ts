import { authEndpoints } from "./auth";
import { availabilityEndpoints } from "./availability";
import { healthEndpoints } from "./health";
import { mediaEndpoints } from "./media";
import { officeEndpoints } from "./offices";
import { paymentEndpoints } from "./payments";
import { userEndpoints } from "./users";

/** Every call of the API, by operation name. */
export const endpoints = {
  ...authEndpoints,
  ...availabilityEndpoints,
  ...healthEndpoints,
  ...mediaEndpoints,
  ...officeEndpoints,
  ...paymentEndpoints,
  ...userEndpoints,
};

export type Endpoints = typeof endpoints;
