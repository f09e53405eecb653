import { randomInt } from "node:crypto";

import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MINUTES } from "@meumocho/contracts";

import type { QueueJob } from "../../jobs/types";
import { addMilliseconds, MINUTE_MS } from "../../time/durations";
import { composeCodeEmail } from "./codeEmail";
import { hashEmailCode } from "./redeemCode";

export function calculateCodeExpiry(now: Date): Date {
  return addMilliseconds(now, EMAIL_CODE_LIFETIME_MINUTES * MINUTE_MS);
}

/** Generates the code at the moment of sending, so that the e-mail holds its only clear copy. */
export const sendEmailCodeJob: QueueJob<{ emailCodeId: string }> = {
  name: "send-email-code",
  async process({ clock, config, db, mailer }, { emailCodeId }) {
    const recipient = await db
      .selectFrom("emailCodes")
      .innerJoin("users", "users.id", "emailCodes.userId")
      .select(["emailCodes.purpose", "users.email", "users.language"])
      .where("emailCodes.id", "=", emailCodeId)
      .where("emailCodes.expiresAt", ">", clock.now())
      .executeTakeFirst();
    if (!recipient) return;

    const { purpose, email, language } = recipient;
    const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, "0");
    await db
      .updateTable("emailCodes")
      .set({
        codeHash: hashEmailCode(config.AUTH_SECRET, { purpose, email, code }),
        expiresAt: calculateCodeExpiry(clock.now()),
      })
      .where("id", "=", emailCodeId)
      .execute();
    await mailer.send({ to: email, ...composeCodeEmail(language, purpose, code) });
  },
};
