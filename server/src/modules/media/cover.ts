import { sql, type Expression, type RawBuilder } from "kysely";

import { buildFileUrl } from "./fileKeys";

export interface Cover {
  fileId: string;
  thumbhash: string | null;
}

/** A subquery of the office's first photo. */
export function selectCover(officeId: Expression<string>): RawBuilder<Cover | null> {
  return sql`(
    select json_build_object('fileId', media.file_id, 'thumbhash', media.thumbhash)
    from media
    where media.office_id = ${officeId} and media.kind = 'photo'
    order by media.position
    limit 1
  )`;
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
