import { authEndpoints } from "./auth";
import { availabilityEndpoints } from "./availability";
import { healthEndpoints } from "./health";
import { paymentEndpoints } from "./payments";
import { userEndpoints } from "./users";

/** Every call of the API, by operation name. */
export const endpoints = {
  ...authEndpoints,
  ...availabilityEndpoints,
  ...healthEndpoints,
  ...paymentEndpoints,
  ...userEndpoints,
};

export type Endpoints = typeof endpoints;
