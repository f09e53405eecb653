import { MEGABYTE } from "@meumocho/contracts";

import type { Database } from "../../db/database";
import { ProblemError } from "../../http/problem";

/** Lower without a verified payout account, because one person can create many such accounts. */
const UNVERIFIED_QUOTA_MB = 500;
const VERIFIED_QUOTA_MB = 10_240;

/** Throws once the owner's files reach the quota, so the last accepted file can exceed it. */
export async function assertStorageQuota(db: Database, ownerId: string): Promise<void> {
  // Distinct, because a duplicated office shares its files with the original.
  const files = db
    .selectFrom("media")
    .innerJoin("offices", "offices.id", "media.officeId")
    .select(["fileId", "sizeBytes"])
    .distinct()
    .where("ownerId", "=", ownerId);
  const { payoutAccountStatus, storedBytes } = await db
    .selectFrom("users")
    .select((builder) => [
      "payoutAccountStatus",
      builder
        .selectFrom(files.as("files"))
        .select(({ fn }) => fn.sum("files.sizeBytes").as("sum"))
        .as("storedBytes"),
    ])
    .where("id", "=", ownerId)
    .executeTakeFirstOrThrow();

  const quotaMb = payoutAccountStatus === "verified" ? VERIFIED_QUOTA_MB : UNVERIFIED_QUOTA_MB;
  if (Number(storedBytes) >= quotaMb * MEGABYTE) {
    throw new ProblemError(
      "storage_quota_reached",
      `The account's media have reached the quota of ${quotaMb} MB`,
    );
  }
}
