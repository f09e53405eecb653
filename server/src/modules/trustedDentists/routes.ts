import { endpoints } from "@meumocho/contracts";

import { defineRoute } from "../../http/route";
import { listTrustedDentists, trustDentist, untrustDentist } from "./trustedDentists";

export const trustedDentistRoutes = [
  defineRoute(endpoints.listTrustedDentists, (dependencies, { user, query }) =>
    listTrustedDentists(dependencies, user.id, query),
  ),
  defineRoute(endpoints.trustDentist, (dependencies, { user, params }) =>
    trustDentist(dependencies, { ownerId: user.id, dentistId: params.dentistId }),
  ),
  defineRoute(endpoints.untrustDentist, (dependencies, { user, params }) =>
    untrustDentist(dependencies, { ownerId: user.id, dentistId: params.dentistId }),
  ),
];
