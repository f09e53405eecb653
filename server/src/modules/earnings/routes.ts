import { endpoints } from "@meumocho/contracts";

import { defineRoute } from "../../http/route";
import { sendStream } from "../../http/sendStream";
import { getEarnings } from "./getEarnings";
import { getCurrentMonth, getYearRange } from "./movements";
import { streamEarningsStatement, streamExpenseStatement } from "./statement";

export const earningsRoutes = [
  defineRoute(endpoints.getEarnings, (dependencies, { user, query }) =>
    getEarnings(dependencies, user.id, query),
  ),
  defineRoute(endpoints.getEarningsStatement, async ({ clock, db }, { user, query, response }) => {
    const { month = getCurrentMonth(clock.now()), year, officeId } = query;
    const range = year ? getYearRange(year) : { firstMonth: month, lastMonth: month };
    const filter = { ownerId: user.id, officeId, ...range };
    response.attachment(`meu-mocho-${year ?? month}.csv`);
    await sendStream(response, streamEarningsStatement(db, filter, user.language));
  }),
  defineRoute(endpoints.getExpenseStatement, async ({ clock, db }, { user, query, response }) => {
    const { year = Number(getCurrentMonth(clock.now()).slice(0, 4)) } = query;
    const filter = { dentistId: user.id, ...getYearRange(year) };
    response.attachment(`meu-mocho-livro-caixa-${year}.csv`);
    await sendStream(response, streamExpenseStatement(db, filter, user.language));
  }),
];
