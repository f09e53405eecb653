import { endpoints } from "@meumocho/contracts";

import { defineRoute } from "../../http/route";
import { listMedianPrices } from "./medianPrices";
import { listOfficeOccupancies } from "./occupancy";

export const officeStatisticsRoutes = [
  defineRoute(endpoints.listOfficeOccupancies, async (dependencies, { user }) => ({
    items: await listOfficeOccupancies(dependencies, user.id),
  })),
  defineRoute(endpoints.listMedianPrices, async (dependencies, { user, params }) => ({
    items: await listMedianPrices(dependencies, user.id, params.id),
  })),
];
