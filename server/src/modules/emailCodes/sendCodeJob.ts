import { randomInt } from "node:crypto";

import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MINUTES } from "@meumocho/contracts";

import type { QueueJob } from "../../jobs/types";
import { addMilliseconds, MINUTE_MS } from "../../time/durations";
import { composeCodeEmail } from "./codeEmail";
import { getCodeRecipient, hashEmailCode } from "./redeemCode";

export function calculateCodeExpiry(now: Date): Date {
  return addMilliseconds(now, EMAIL_CODE_LIFETIME_MINUTES * MINUTE_MS);
}

/** Generates the code at the moment of sending, so that the e-mail holds its only plaintext copy. */
export const sendEmailCodeJob: QueueJob<{ emailCodeId: string }> = {
  name: "send-email-code",
  async process({ clock, config, db, mailer }, { emailCodeId }) {
    const row = await db
      .selectFrom("emailCodes")
      .innerJoin("users", "users.id", "emailCodes.userId")
      .select(["emailCodes.purpose", "users.email", "users.pendingEmail", "users.language"])
      .where("emailCodes.id", "=", emailCodeId)
      .where("emailCodes.expiresAt", ">", clock.now())
      .executeTakeFirst();
    if (!row) return;

    const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, "0");
    const emailCode = { ...row, code };
    await db
      .updateTable("emailCodes")
      .set({
        codeHash: hashEmailCode(config.AUTH_SECRET, emailCode),
        expiresAt: calculateCodeExpiry(clock.now()),
      })
      .where("id", "=", emailCodeId)
      .execute();
    await mailer.send({
      to: getCodeRecipient(emailCode),
      ...composeCodeEmail(row.language, row.purpose, code),
    });
  },
};
