import { endpoints, type Media } from "@meumocho/contracts";

import type { SeedData } from "./data/loadSeedData";
import { readSeedPhoto, readSeedVideo, ROOMS } from "./media/readSeedMedia";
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

export async function uploadVideo(office: SeededOffice): Promise<void> {
  const video = (await uploadFile(office, await readSeedVideo())) as Media;
  await uploadFile(office, await readSeedPhoto("treatment", 0), `/${video.id}/thumbnail`);
}

async function uploadPhotos(office: SeededOffice): Promise<void> {
  for (const room of ROOMS) await uploadFile(office, await readSeedPhoto(room, 1));
}

/** Creates a published office. */
export async function seedOffice(
  owner: SeedClient,
  { fields, schedule }: SeedData["offices"][number],
  addPhotos = uploadPhotos,
): Promise<SeededOffice> {
  const { id } = await callEndpoint(owner, endpoints.createOffice, { body: fields });
  const office = { id, owner };
  await addPhotos(office);
  if (schedule) {
    await callEndpoint(owner, endpoints.replaceSchedule, { params: { id }, body: schedule });
  }
  await callEndpoint(owner, endpoints.updateOffice, {
    params: { id },
    body: { status: "published" },
  });
  return office;
}
