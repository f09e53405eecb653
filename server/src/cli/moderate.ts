// The operator's moderation commands. They need only DATABASE_URL.
import { parseArgs } from "node:util";

import { idField } from "@meumocho/contracts";

import { systemClock } from "../adapters/clock";
import type { Database } from "../db/database";
import {
  dismissReport,
  hideReview,
  liftSuspension,
  listOpenReports,
  suspendOffice,
} from "../modules/moderation/operatorActions";
import { runWithDatabase } from "./runWithDatabase";

const USAGE = `Usage, where each ID is a UUID:
  npm run operator:list-reports
  npm run operator:dismiss-report -- REPORT_ID
  npm run operator:hide-review -- REVIEW_ID
  npm run operator:suspend-office -- OFFICE_ID
  npm run operator:lift-suspension -- OFFICE_ID`;

async function printOpenReports(db: Database): Promise<void> {
  const reports = await listOpenReports(db);
  // Printed as an object, users' text is quoted and its control characters are escaped.
  for (const report of reports) console.log(report);
  console.log(`Open reports: ${reports.length}`);
}

async function runCommand(db: Database): Promise<void> {
  const [command, ...operands] = parseArgs({ allowPositionals: true }).positionals;
  if (command === "list-reports") return printOpenReports(db);

  const { data: id } = idField.safeParse(operands[0]);
  if (id === undefined || operands.length > 1) throw new Error(USAGE);

  switch (command) {
    case "dismiss-report":
      await dismissReport(db, id, systemClock.now());
      return console.log(`Dismissed report ${id}.`);
    case "hide-review":
      await hideReview(db, id, systemClock.now());
      return console.log(`Hid review ${id} and removed it from the office's rating.`);
    case "suspend-office":
      await suspendOffice(db, id, systemClock.now());
      return console.log(`Suspended office ${id}. Its existing bookings are unchanged.`);
    case "lift-suspension":
      await liftSuspension(db, id);
      return console.log(`Lifted the suspension of office ${id}. Its owner can publish it again.`);
    default:
      throw new Error(USAGE);
  }
}

await runWithDatabase(runCommand);
