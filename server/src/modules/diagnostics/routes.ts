import { endpoints } from "@meumocho/contracts";

import { defineRoute } from "../../http/route";
import { logCrashReport } from "./crashReports";

export const diagnosticRoutes = [
  defineRoute(endpoints.reportCrash, (dependencies, { headers, body }) =>
    logCrashReport(dependencies, headers.authorization, body),
  ),
];
