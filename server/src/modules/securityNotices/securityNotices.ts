import type { Transaction } from "../../db/database";
import type { SecurityNotices } from "../../db/schema";
import type { TransactionDependencies } from "../../dependencies";
import { enqueueJob } from "../../jobs/jobQueue";
import type { QueueJob } from "../../jobs/types";
import { addMilliseconds, DAY_MS } from "../../time/durations";
import { composeNoticeEmail } from "./noticeEmail";

/** Longer than the job queue's retries. */
const UNSENT_NOTICE_LIFETIME_MS = 10 * DAY_MS;

export const sendSecurityNoticeJob: QueueJob<{ securityNoticeId: string }> = {
  name: "send-security-notice",
  async process({ config, db, mailer }, { securityNoticeId }) {
    const notice = await db
      .selectFrom("securityNotices")
      .innerJoin("users", "users.id", "securityNotices.userId")
      .select(["securityNotices.type", "securityNotices.email", "users.language"])
      .where("securityNotices.id", "=", securityNoticeId)
      .executeTakeFirst();
    if (!notice) return;

    const { type, email, language } = notice;
    await mailer.send({ to: email, ...composeNoticeEmail(language, type, config.SUPPORT_EMAIL) });
    await db.deleteFrom("securityNotices").where("id", "=", securityNoticeId).execute();
  },
};

/** Queues an e-mail about access to the account to `notice.email`, regardless of `isEmailEnabled`. */
export async function enqueueSecurityNotice(
  { clock, jobQueue }: TransactionDependencies,
  transaction: Transaction,
  notice: Pick<SecurityNotices, "userId" | "type" | "email">,
): Promise<void> {
  const { id } = await transaction
    .insertInto("securityNotices")
    .values({ ...notice, expiresAt: addMilliseconds(clock.now(), UNSENT_NOTICE_LIFETIME_MS) })
    .returning("id")
    .executeTakeFirstOrThrow();
  await enqueueJob(jobQueue, transaction, sendSecurityNoticeJob, { securityNoticeId: id });
}
