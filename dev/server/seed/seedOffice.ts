import { endpoints, type Media } from "@meumocho/contracts";
import type { Database } from "@meumocho/server/db/database";
import { listMediaRows } from "@meumocho/server/modules/media/mediaRows";

import type { SeedData } from "./data/loadSeedData";
import { readSeedPhoto, readSeedVideo, ROOM_SET_COUNT } from "./media/readSeedMedia";
import { callEndpoint, sendRequest, type SeedClient } from "./seedClient";

export interface SeededOffice {
  id: string;
  owner: SeedClient;
}

function uploadFile({ id, owner }: SeededOffice, file: Buffer, subpath = ""): Promise<unknown> {
  const form = new FormData();
  form.set("file", new Blob([new Uint8Array(file)]));
  return sendRequest(owner, "post", `/offices/${id}/media${subpath}`, form);
}

async function uploadVideo(office: SeededOffice): Promise<void> {
  const video = (await uploadFile(office, await readSeedVideo())) as Media;
  await uploadFile(office, await readSeedPhoto("treatment", 0), `/${video.id}/thumbnail`);
}

async function uploadRoomPhotos(office: SeededOffice, officeIndex: number): Promise<void> {
  await uploadFile(office, await readSeedPhoto("reception", officeIndex % ROOM_SET_COUNT));
  await uploadFile(office, await readSeedPhoto("sterilisation", officeIndex % ROOM_SET_COUNT));
}

/** Shares the files of the second and third photos of `source`, which saves two conversions. */
export async function copyRoomPhotos(
  db: Database,
  source: SeededOffice,
  target: SeededOffice,
): Promise<void> {
  const rows = await listMediaRows(db, source.id);
  await db
    .insertInto("media")
    .values(rows.slice(1, 3).map(({ id, ...row }) => ({ ...row, officeId: target.id })))
    .execute();
}

/** Creates a published office. `officeIndex` selects its cover, and index 0 also gets the video. */
export async function seedOffice(
  owner: SeedClient,
  { fields, schedule }: SeedData["offices"][number],
  officeIndex: number,
  addRoomPhotos = uploadRoomPhotos,
): Promise<SeededOffice> {
  const { id } = await callEndpoint(owner, endpoints.createOffice, { body: fields });
  const office = { id, owner };
  await uploadFile(office, await readSeedPhoto("treatment", officeIndex));
  await addRoomPhotos(office, officeIndex);
  if (officeIndex === 0) await uploadVideo(office);

  if (schedule) {
    await callEndpoint(owner, endpoints.replaceSchedule, { params: { id }, body: schedule });
  }
  await callEndpoint(owner, endpoints.updateOffice, {
    params: { id },
    body: { status: "published" },
  });
  return office;
}
