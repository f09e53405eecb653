import { readFile } from "node:fs/promises";

/** The number of "reception" and of "sterilisation" photos. Each office has its own "treatment". */
export const ROOM_SET_COUNT = 3;

/** Reads a 1000x750 WebP illustration. */
export function readSeedPhoto(
  room: "treatment" | "reception" | "sterilisation",
  index: number,
): Promise<Buffer> {
  return readFile(new URL(`${room}-${index}.webp`, import.meta.url));
}

/** Reads an MP4 that pans across `treatment-0.webp`. */
export function readSeedVideo(): Promise<Buffer> {
  return readFile(new URL("tour.mp4", import.meta.url));
}
