import { endpoints } from "@meumocho/contracts";
import { sql } from "kysely";

import { defineRoute } from "../../http/route";

export const healthRoutes = [
  defineRoute(endpoints.checkHealth, async ({ db }) => {
    await sql`select 1`.execute(db);
    return { status: "ok" as const };
  }),
  defineRoute(endpoints.checkLiveness, async () => ({ status: "ok" as const })),
];
