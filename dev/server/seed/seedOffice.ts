import { readFile } from "node:fs/promises";

import { endpoints } from "@meumocho/contracts";

import type { SeedData } from "./data/loadSeedData";
import { renderRoomPicture } from "./pictures/renderRoomPicture";
import { callEndpoint, sendRequest, type SeedClient } from "./seedClient";

export interface SeededOffice {
  id: string;
  owner: SeedClient;
}

function createMediaFiles(styleIndex: number): Promise<Buffer[]> {
  const rooms = ["treatment", "reception", "sterilisation"] as const;
  const files = rooms.map((room) => renderRoomPicture({ room, styleIndex }));
  // The video is a pan across the first office's treatment room.
  if (styleIndex === 0) files.push(readFile(new URL("pictures/tour.mp4", import.meta.url)));
  return Promise.all(files);
}

export async function seedOffice(
  owner: SeedClient,
  { fields, schedule }: SeedData["offices"][number],
  styleIndex: number,
): Promise<SeededOffice> {
  const { id } = await callEndpoint(owner, endpoints.createOffice, { body: fields });
  for (const file of await createMediaFiles(styleIndex)) {
    const form = new FormData();
    form.set("file", new Blob([new Uint8Array(file)]));
    await sendRequest(owner, "post", `/offices/${id}/media`, form);
  }
  if (schedule) {
    await callEndpoint(owner, endpoints.replaceSchedule, { params: { id }, body: schedule });
  }
  await callEndpoint(owner, endpoints.updateOffice, {
    params: { id },
    body: { status: "published" },
  });
  return { id, owner };
}
