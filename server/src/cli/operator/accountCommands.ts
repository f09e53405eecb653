import { formatMoney } from "@meumocho/contracts";

import { deleteSuspendedAccount } from "../../modules/accounts/deleteAccount";
import { recoverAccount } from "../../modules/accounts/recoverAccount";
import { reinstateUser, suspendUser } from "../../modules/moderation/userSuspension";
import { defineCommand } from "./command";

export const accountCommands = {
  "suspend-user": defineCommand({
    operands: ["userId"],
    async run(dependencies, transaction, { userId }) {
      const { officeCount, bookingCount, refundCents } = await suspendUser(
        dependencies,
        transaction,
        userId,
      );
      return `Suspended user ${userId} and ended their sessions. Offices suspended: ${officeCount}. Bookings cancelled: ${bookingCount}. Refunds queued: ${formatMoney(refundCents, "en")}.`;
    },
  }),

  "reinstate-user": defineCommand({
    operands: ["userId"],
    async run(dependencies, transaction, { userId }) {
      const { officeCount } = await reinstateUser(dependencies, transaction, userId);
      return `Reinstated user ${userId}. Offices that they can publish again: ${officeCount}.`;
    },
  }),

  "delete-user": defineCommand({
    operands: ["userId"],
    async run(dependencies, transaction, { userId }) {
      await deleteSuspendedAccount(dependencies, transaction, userId);
      return `Deleted user ${userId} and erased their personal data.`;
    },
  }),
  "change-email": defineCommand({
    operands: ["userId", "email"],
    async run(dependencies, transaction, { userId, email }) {
      const { previousEmail } = await recoverAccount(dependencies, transaction, userId, email);
      return `Changed the e-mail of user ${userId} from ${previousEmail} to ${email}, and ended their sessions.`;
    },
  }),
};
