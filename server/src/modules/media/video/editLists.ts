import type { FileHandle } from "node:fs/promises";

import { findBoxes, readBox, type Box } from "./boxes";
import { VideoRefusal } from "./videoRefusal";

// A gallery app can trim a video by writing an edit list, which leaves the cut samples in the file.
// mediabunny applies the start of the first edit, and ignores its end and all later edits.

interface Edit {
  /** In the movie's timescale. 0 means that the edit has no end, as in a fragmented file. */
  duration: number;
  /** An empty edit delays the track, and shows no samples. */
  isEmpty: boolean;
  rate: number;
}

/** The 32-bit field after the two dates: the timescale of `mvhd`, or the track id of `tkhd`. */
async function readHeaderField(
  file: FileHandle,
  parent: Box,
  type: "mvhd" | "tkhd",
): Promise<number> {
  const [box] = await findBoxes(file, parent, [type]);
  if (!box) throw new VideoRefusal("file_unsupported");
  const content = await readBox(file, box);
  const version = content.readUInt8(0);
  return content.readUInt32BE(version === 1 ? 20 : 12);
}

/** An entry of `elst` is a duration and a media time (64-bit in version 1), then a 16.16 rate. */
function parseEdits(content: Buffer): Edit[] {
  const fieldBytes = content.readUInt8(0) === 1 ? 8 : 4;
  const readField = (offset: number): number =>
    fieldBytes === 8 ? Number(content.readBigInt64BE(offset)) : content.readInt32BE(offset);

  return Array.from({ length: content.readUInt32BE(4) }, (_, index) => {
    const offset = 8 + index * (2 * fieldBytes + 4);
    return {
      duration: readField(offset),
      isEmpty: readField(offset + fieldBytes) === -1,
      rate: content.readInt32BE(offset + 2 * fieldBytes) / 0x10000,
    };
  });
}

function getEditEnd(edits: Edit[]): number {
  const [edit, ...laterEdits] = edits.filter(({ isEmpty }) => !isEmpty);
  // Joining segments or changing their speed would need an encoder.
  if (!edit || edit.rate !== 1 || laterEdits.length > 0) {
    throw new VideoRefusal("video_trim_unsupported");
  }
  if (edit.duration === 0) return Infinity;
  return edits.slice(0, edits.indexOf(edit) + 1).reduce((sum, { duration }) => sum + duration, 0);
}

/** Returns the second at which the edit list of track `trackId` ends, or Infinity without one. */
export async function readEditEnd(file: FileHandle, movie: Box, trackId: number): Promise<number> {
  for (const track of await findBoxes(file, movie, ["trak"])) {
    if ((await readHeaderField(file, track, "tkhd")) !== trackId) continue;
    const [editList] = await findBoxes(file, track, ["edts", "elst"]);
    const edits = editList ? parseEdits(await readBox(file, editList)) : [];
    if (edits.length > 0) return getEditEnd(edits) / (await readHeaderField(file, movie, "mvhd"));
  }
  return Infinity;
}
