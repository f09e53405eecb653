import { randomUUID } from "node:crypto";
import path from "node:path";

import type { Dependencies } from "@meumocho/server/dependencies";
import { buildFileKey } from "@meumocho/server/modules/media/fileKeys";

// The files and attributes that an upload makes of a 4x3 picture of one colour.
const PHOTO_PATH = path.join(import.meta.dirname, "photo.jpg");
const THUMBNAIL_PATH = path.join(import.meta.dirname, "thumbnail.webp");
const PHOTO_ATTRIBUTES = {
  kind: "photo",
  width: 4,
  height: 3,
  sizeBytes: 561,
  thumbhash: "4DYBBYBoZVt5iIiEeJiIcKd0X0v4",
} as const;

/** Gives an office without media the 3 photos that publishing needs, with no image conversion. */
export async function insertPlaceholderPhotos(
  { db, mediaStorage }: Dependencies,
  officeId: string,
): Promise<void> {
  const rows = [0, 1, 2].map((position) => ({
    ...PHOTO_ATTRIBUTES,
    fileId: randomUUID(),
    officeId,
    position,
  }));
  await Promise.all(
    rows.flatMap(({ fileId }) => [
      mediaStorage.putFile(buildFileKey(fileId, "photo"), PHOTO_PATH),
      mediaStorage.putFile(buildFileKey(fileId, "thumbnail"), THUMBNAIL_PATH),
    ]),
  );
  await db.insertInto("media").values(rows).execute();
}
