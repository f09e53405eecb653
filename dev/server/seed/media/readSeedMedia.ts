import { readFile } from "node:fs/promises";

/** In gallery order. */
export const ROOMS = ["treatment", "reception", "sterilisation"] as const;

/** Reads a 1000x750 WebP illustration. */
export function readSeedPhoto(room: (typeof ROOMS)[number], index: number): Promise<Buffer> {
  return readFile(new URL(`${room}-${index}.webp`, import.meta.url));
}

/** Reads an MP4 that pans across `treatment-0.webp`. */
export function readSeedVideo(): Promise<Buffer> {
  return readFile(new URL("tour.mp4", import.meta.url));
}
