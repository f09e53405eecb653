import type { Media } from "@meumocho/contracts";
import { sql, type Selectable } from "kysely";

import type { Database, Transaction } from "../../db/database";
import type { DB } from "../../db/schema";
import { buildFileUrl } from "./fileKeys";

export type MediaRow = Selectable<DB["media"]>;

export function toMedia({ idempotencyKey, requestHash, ...row }: MediaRow, origin: string): Media {
  return {
    ...row,
    url: buildFileUrl(origin, row.fileId, row.kind),
    thumbnailUrl: row.thumbhash === null ? null : buildFileUrl(origin, row.fileId, "thumbnail"),
  };
}

export function toOwnerMedia(row: MediaRow, origin: string): Media {
  return { ...toMedia(row, origin), idempotencyKey: row.idempotencyKey ?? undefined };
}

export function listMediaRows(db: Database, officeId: string): Promise<MediaRow[]> {
  return db
    .selectFrom("media")
    .selectAll()
    .where("officeId", "=", officeId)
    .orderBy("position")
    .execute();
}

/** Sets each item's position to its index in `mediaIds`, which lists all of one office's media. */
export async function updatePositions(transaction: Transaction, mediaIds: string[]): Promise<void> {
  await sql`
    update media set position = array_position(${mediaIds}::uuid[], id) - 1
    where id = any(${mediaIds})`.execute(transaction);
}
