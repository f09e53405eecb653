import type { FileHandle } from "node:fs/promises";

// MP4 and MOV files are trees of boxes (ISO/IEC 14496-12). mediabunny does not expose them.

/** The byte offsets of a box's content in its file. `end` is excluded. */
export interface Box {
  start: number;
  end: number;
}

const HEADER_BYTES = 8;
const EXTENDED_HEADER_BYTES = 16;

export async function readBox(file: FileHandle, { start, end }: Box): Promise<Buffer> {
  const { buffer } = await file.read({ buffer: Buffer.alloc(end - start), position: start });
  return buffer;
}

async function findChildBoxes(file: FileHandle, parent: Box, type: string): Promise<Box[]> {
  const boxes: Box[] = [];
  let offset = parent.start;
  while (offset + HEADER_BYTES <= parent.end) {
    const header = await readBox(file, { start: offset, end: offset + EXTENDED_HEADER_BYTES });
    // A size of 1 is followed by a 64-bit size, and a size of 0 extends to the end of `parent`.
    const isExtended = header.readUInt32BE(0) === 1;
    const size = isExtended ? Number(header.readBigUInt64BE(8)) : header.readUInt32BE(0);
    const start = offset + (isExtended ? EXTENDED_HEADER_BYTES : HEADER_BYTES);
    const end = size === 0 ? parent.end : offset + size;
    if (end < start || end > parent.end) break;

    if (header.toString("latin1", 4, 8) === type) boxes.push({ start, end });
    offset = end;
  }
  return boxes;
}

/** Returns the descendants of `parent` along `path`, a list of types such as `["edts", "elst"]`. */
export async function findBoxes(file: FileHandle, parent: Box, path: string[]): Promise<Box[]> {
  let boxes = [parent];
  for (const type of path) {
    boxes = (await Promise.all(boxes.map((box) => findChildBoxes(file, box, type)))).flat();
  }
  return boxes;
}
