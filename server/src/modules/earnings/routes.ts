import { endpoints } from "@meumocho/contracts";

import { defineRoute } from "../../http/route";
import { getEarnings } from "./getEarnings";
import { getCurrentMonth, listEarningsRows } from "./movements";
import { renderStatement } from "./statement";

export const earningsRoutes = [
  defineRoute(endpoints.getEarnings, (dependencies, { user, query }) =>
    getEarnings(dependencies, user.id, query),
  ),
  defineRoute(endpoints.getEarningsStatement, async ({ clock, db }, { user, query, response }) => {
    const { month = getCurrentMonth(clock.now()), officeId } = query;
    const filter = { ownerId: user.id, officeId, firstMonth: month, lastMonth: month };
    const rows = await listEarningsRows(db, filter);
    response
      .attachment(`meu-mocho-${month}.csv`)
      .send(renderStatement(rows.reverse(), user.language));
  }),
];
