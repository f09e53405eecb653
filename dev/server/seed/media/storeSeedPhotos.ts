// Each photo is committed with the thumbnail and thumbhash of an upload, which are slow to encode.
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import type { MediaStorage } from "@meumocho/server/adapters/mediaStorage";
import type { Database } from "@meumocho/server/db/database";
import { buildFileKey } from "@meumocho/server/modules/media/fileKeys";
import sharp from "sharp";

import { getCyclicItem } from "../cyclicItem";
import photos from "./photos.json";
import { ROOMS } from "./readSeedMedia";

const PHOTO_ATTRIBUTES = { kind: "photo", width: 1000, height: 750 } as const;

export async function storeSeedPhotos(mediaStorage: MediaStorage): Promise<void> {
  const jpegDirectory = await mkdtemp(path.join(tmpdir(), "meumocho-seed-"));
  await Promise.all(
    Object.entries(photos).map(async ([name, { fileId }]) => {
      const basePath = path.join(import.meta.dirname, name);
      const jpegPath = path.join(jpegDirectory, `${name}.jpg`);
      await sharp(`${basePath}.webp`).toFile(jpegPath);
      await mediaStorage.putFile(buildFileKey(fileId, "photo"), jpegPath);
      await mediaStorage.putFile(buildFileKey(fileId, "thumbnail"), `${basePath}-thumbnail.webp`);
    }),
  );
  await rm(jpegDirectory, { recursive: true });
}

/** Gives the office one stored photo of each room. `officeIndex` selects among a room's photos. */
export async function insertSeedPhotos(
  db: Database,
  officeId: string,
  officeIndex: number,
): Promise<void> {
  const rows = ROOMS.map((room, position) => {
    const roomPhotos = Object.entries(photos).filter(([name]) => name.startsWith(room));
    const [, photo] = getCyclicItem(roomPhotos, officeIndex);
    return { ...PHOTO_ATTRIBUTES, ...photo, officeId, position };
  });
  await db.insertInto("media").values(rows).execute();
}
