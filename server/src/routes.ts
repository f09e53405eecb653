import type { Route } from "./http/route";
import { authRoutes } from "./modules/auth/routes";
import { availabilityRoutes } from "./modules/availability/routes";
import { healthRoutes } from "./modules/health/routes";
import { mediaRoutes } from "./modules/media/routes";
import { officeRoutes } from "./modules/offices/routes";
import { paymentRoutes } from "./modules/payments/routes";
import { reconciliationRoutes } from "./modules/reconciliation/routes";
import { userRoutes } from "./modules/users/routes";

export const routes: Route[] = [
  ...authRoutes,
  ...availabilityRoutes,
  ...healthRoutes,
  ...mediaRoutes,
  ...officeRoutes,
  ...paymentRoutes,
  ...reconciliationRoutes,
  ...userRoutes,
];
