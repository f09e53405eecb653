import { readFileSync } from "node:fs";
import { readdir } from "node:fs/promises";

import sharp from "sharp";

import { createDraftOffice } from "../../support/factories/offices";
import { createUnverifiedOwner } from "../../support/factories/users";

export function readFixture(name) {
  return readFileSync(new URL(`fixtures/${name}`, import.meta.url));
}

export function createImage(width, height, background = "teal") {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** A draft without media, and a function that uploads to it. Every file is named `file.jpg`. */
export async function createUploadTarget(server) {
  const { owner, office } = await createDraftOffice(server, {
    owner: await createUnverifiedOwner(server),
  });
  const uploadFile = (content, headers = {}) =>
    owner.upload(`/offices/${office.id}/media`, content, "file.jpg", headers);
  const listMedia = async () => (await owner.get(`/offices/${office.id}`)).body.media;
  return { owner, office, uploadFile, listMedia };
}

/** Returns the response body: a Media record or a problem. */
export async function uploadToNewOffice(server, content) {
  const { uploadFile } = await createUploadTarget(server);
  return (await uploadFile(content)).body;
}

export async function downloadFile(url) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}

export async function listStoredFiles(server) {
  const entries = await readdir(server.mediaDirectory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}
