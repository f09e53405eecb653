import { expressionBuilder, type Expression, type RawBuilder } from "kysely";
import { jsonObjectFrom } from "kysely/helpers/postgres";

import type { DB } from "../../db/schema";
import { buildFileUrl } from "./fileKeys";

export interface Cover {
  fileId: string;
  thumbhash: string | null;
}

/** An office's first photo: `select((eb) => selectCover(eb.ref("offices.id")).as("cover"))`. */
export function selectCover(officeId: Expression<string>): RawBuilder<Cover | null> {
  return jsonObjectFrom(
    expressionBuilder<DB>()
      .selectFrom("media")
      .select(["media.fileId", "media.thumbhash"])
      .where("media.officeId", "=", officeId)
      .where("media.kind", "=", "photo")
      .orderBy("media.position")
      .limit(1),
  );
}

export function toCoverFields(
  cover: Cover | null,
  origin: string,
): { coverUrl: string | null; coverThumbhash: string | null } {
  return {
    coverUrl: cover && buildFileUrl(origin, cover.fileId, "thumbnail"),
    coverThumbhash: cover && cover.thumbhash,
  };
}
