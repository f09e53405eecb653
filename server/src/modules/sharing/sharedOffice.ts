import { buffer } from "node:stream/consumers";

import type { NotNull } from "kysely";
import sharp from "sharp";

import type { Database } from "../../db/database";
import type { Dependencies } from "../../dependencies";
import { createNotFoundError } from "../../http/problem";
import { isOpenOnSomeDate } from "../availability/availableSlots";
import { selectCover, type Cover } from "../media/cover";
import { buildFileKey } from "../media/fileKeys";
import { callStorage } from "../media/storageCall";
import { IS_ACCEPTING_BOOKINGS } from "../officeAccess/bookingConditions";
import { selectLowestPrice } from "../search/officeCards";

/** The allow-list of what is shown without a session. A search card has each of these. */
export interface SharedOffice {
  id: string;
  title: string;
  neighbourhood: string;
  city: string;
  uf: string;
  lowestPriceCents: number;
  cover: Cover;
}

/** Undefined unless a search can find the office. Publishing requires the locality and a photo. */
export function findSharedOffice(
  db: Database,
  officeId: string,
  now: Date,
): Promise<SharedOffice | undefined> {
  return db
    .selectFrom("offices")
    .innerJoin("users as owners", "owners.id", "offices.ownerId")
    .crossJoinLateral(selectLowestPrice(isOpenOnSomeDate(now)).as("lowestPrice"))
    .select([
      "offices.id",
      "title",
      "neighbourhood",
      "city",
      "uf",
      "priceCents as lowestPriceCents",
    ])
    .select(({ ref }) => selectCover(ref("offices.id")).as("cover"))
    .where("offices.id", "=", officeId)
    .where(IS_ACCEPTING_BOOKINGS)
    .$narrowType<Record<"neighbourhood" | "city" | "uf" | "cover", NotNull>>()
    .executeTakeFirst();
}

/**
 * Converts the cover's WebP thumbnail to JPEG, which every link preview accepts. The stored JPEG is
 * not used, because WhatsApp can drop an image above 300 kB.
 */
export async function renderPreviewImage(
  { clock, db, logger, mediaStorage }: Dependencies,
  officeId: string,
): Promise<Buffer> {
  const office = await findSharedOffice(db, officeId, clock.now());
  if (!office) throw createNotFoundError("office", officeId);

  const key = buildFileKey(office.cover.fileId, "thumbnail");
  const thumbnail = await callStorage(logger, async () => buffer(await mediaStorage.openFile(key)));
  return sharp(thumbnail).jpeg().toBuffer();
}
