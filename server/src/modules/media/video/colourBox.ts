import type { FileHandle } from "node:fs/promises";

import { findBoxes, readBox, type Box } from "./boxes";

/** The size (18), type and colour type of a `colr` box that lacks its final range byte. */
const SHORT_BOX_PREFIX = "\x00\x00\x00\x12colrnclx";
const COLOUR_TYPE_OFFSET = 8;

/**
 * Some Android encoders write an 18-byte `nclx` box, on which mediabunny throws. This relabels it
 * in `file` as `nclc`, which has the same fields without the range byte.
 */
export async function repairColourBoxes(file: FileHandle, movie: Box): Promise<void> {
  for (const box of await findBoxes(file, movie, ["trak", "mdia", "minf", "stbl", "stsd"])) {
    const index = (await readBox(file, box)).indexOf(SHORT_BOX_PREFIX);
    if (index >= 0) await file.write("nclc", box.start + index + COLOUR_TYPE_OFFSET);
  }
}
