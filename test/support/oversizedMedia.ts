import { crc32 } from "node:zlib";

// Files that are cheap to build and costly to decode, for the tests and the benchmark.

/** Returns `png` with other dimensions in its header. Its pixel data is then incomplete. */
export function setPngSize(png: Buffer, width: number, height: number): Buffer {
  const copy = Buffer.from(png);
  copy.writeUInt32BE(width, 16);
  copy.writeUInt32BE(height, 20);
  copy.writeUInt32BE(crc32(copy.subarray(12, 29)), 29);
  return copy;
}

/** Returns a progressive `jpeg` with `scanCount` more copies of its last scan. */
export function repeatLastScan(jpeg: Buffer, scanCount: number): Buffer {
  const scan = Buffer.from(jpeg.subarray(jpeg.lastIndexOf("ffda", undefined, "hex"), -2));
  // Clears the successive approximation bits. A decoder gives up on a repeated refinement scan.
  scan.writeUInt8(0, 9);
  return Buffer.concat([jpeg.subarray(0, -2), ...Array(scanCount).fill(scan), jpeg.subarray(-2)]);
}

/** Replaces the `ctts` table of `video`, which must have one track and its `moov` box at the end. */
export function setCttsEntryCount(video: Buffer, entryCount: number): Buffer {
  const start = video.lastIndexOf("ctts") - 4;
  const end = start + video.readUInt32BE(start);
  // An entry is a sample count of 1 and an offset of 1. The box header takes 16 bytes.
  const box = Buffer.alloc(16 + 8 * entryCount, "00000001", "hex");
  box.writeUInt32BE(box.length, 0);
  box.write("ctts\0\0\0\0", 4);
  box.writeUInt32BE(entryCount, 12);

  const result = Buffer.concat([video.subarray(0, start), box, video.subarray(end)]);
  for (const ancestorType of ["moov", "trak", "mdia", "minf", "stbl"]) {
    const sizeOffset = video.lastIndexOf(ancestorType) - 4;
    result.writeUInt32BE(video.readUInt32BE(sizeOffset) + result.length - video.length, sizeOffset);
  }
  return result;
}
