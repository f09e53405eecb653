import { inspect } from "node:util";

import { liftSuspension, suspendOffice } from "../../modules/moderation/officeSuspension";
import { hideReply, hideReview, listOpenReports } from "../../modules/moderation/operatorActions";
import { dismissReport } from "../../modules/moderation/reportResolution";
import { defineCommand } from "./command";

export const moderationCommands = {
  "list-reports": defineCommand({
    operands: [],
    isReadOnly: true,
    async run(_dependencies, transaction) {
      const reports = await listOpenReports(transaction);
      // `inspect` quotes users' text and escapes its control characters.
      const lines = reports.map((report) =>
        inspect(Object.fromEntries(Object.entries(report).filter(([, value]) => value !== null))),
      );
      return [...lines, `Open reports: ${reports.length}`].join("\n");
    },
  }),

  "dismiss-report": defineCommand({
    operands: ["reportId"],
    async run(dependencies, transaction, { reportId }) {
      await dismissReport(dependencies, transaction, reportId);
      return `Dismissed report ${reportId}.`;
    },
  }),

  "hide-review": defineCommand({
    operands: ["reviewId"],
    async run({ clock }, transaction, { reviewId }) {
      await hideReview(transaction, reviewId, clock.now());
      return `Hid review ${reviewId} and removed it from the office's rating.`;
    },
  }),

  "hide-reply": defineCommand({
    operands: ["reviewId"],
    async run({ clock }, transaction, { reviewId }) {
      await hideReply(transaction, reviewId, clock.now());
      return `Hid the reply to review ${reviewId}.`;
    },
  }),

  "suspend-office": defineCommand({
    operands: ["officeId"],
    async run(dependencies, transaction, { officeId }) {
      const { paidCount, unpaidCount } = await suspendOffice(dependencies, transaction, officeId);
      return `Suspended office ${officeId}. Unpaid bookings cancelled: ${unpaidCount}. Paid bookings that stand: ${paidCount}.`;
    },
  }),

  "lift-suspension": defineCommand({
    operands: ["officeId"],
    async run(dependencies, transaction, { officeId }) {
      await liftSuspension(dependencies, transaction, officeId);
      return `Lifted the suspension of office ${officeId}. Its owner can publish it again.`;
    },
  }),
};
