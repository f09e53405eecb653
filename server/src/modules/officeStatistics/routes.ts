import { endpoints } from "@meumocho/contracts";

import { defineRoute } from "../../http/route";
import { getCurrentMonthEarnings } from "../earnings/getEarnings";
import { listMedianPrices } from "./medianPrices";
import { listOfficeOccupancies } from "./occupancy";

export const officeStatisticsRoutes = [
  defineRoute(endpoints.getOwnerStatistics, async (dependencies, { user }) => ({
    earnings: await getCurrentMonthEarnings(dependencies, user.id),
    occupancies: await listOfficeOccupancies(dependencies, user.id),
  })),
  defineRoute(endpoints.listMedianPrices, async (dependencies, { user, params }) => ({
    items: await listMedianPrices(dependencies, user.id, params.id),
  })),
];
