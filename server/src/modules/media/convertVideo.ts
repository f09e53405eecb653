import { MAX_VIDEO_SECONDS, MEGABYTE } from "@meumocho/contracts";
import {
  Conversion,
  EncodedPacketSink,
  FilePathSource,
  FilePathTarget,
  Input,
  Logging,
  LogLevel,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  type InputTrack,
} from "mediabunny";

import {
  createFileLimitError,
  createUnsupportedFileError,
  rethrowDecodingError,
  type ConvertedFile,
} from "./convertedFile";

/** Phones record at most 960 frames a second, so a higher count means a damaged sample table. */
const MAX_PACKET_COUNT = 1000 * MAX_VIDEO_SECONDS;

// mediabunny writes its warnings about a file to the console, between the JSON log lines.
Logging.level = LogLevel.Silent;

interface TrackExtent {
  packetCount: number;
  durationSec: number;
}

/** Reads the sample table, because the duration in a file's header can be wrong. */
async function measureTrack(track: InputTrack): Promise<TrackExtent> {
  const fileSize = await track.input.source.getSize();
  const packets = new EncodedPacketSink(track).packets(undefined, undefined, {
    metadataOnly: true,
  });
  let packetCount = 0;
  let byteCount = 0;
  let durationSec = 0;
  for await (const packet of packets) {
    packetCount += 1;
    byteCount += packet.byteLength;
    // Rounded, because a camera that is limited to 60 seconds stops a few frames late.
    durationSec = Math.max(durationSec, Math.round(packet.timestamp + packet.duration));
    if (durationSec > MAX_VIDEO_SECONDS) {
      throw createFileLimitError("video_too_long", MAX_VIDEO_SECONDS, "seconds");
    }
    if (packetCount > MAX_PACKET_COUNT || byteCount > fileSize) throw createUnsupportedFileError();
  }
  return { packetCount, durationSec };
}

/** The index at the start of the output needs room for each packet of `track`. */
async function getTrackOptions(track: InputTrack): Promise<{ maximumPacketCount: number }> {
  return { maximumPacketCount: (await measureTrack(track)).packetCount };
}

async function remuxVideo(input: Input, outputPath: string): Promise<ConvertedFile> {
  const videoTrack = await input.getPrimaryVideoTrack();
  if (!videoTrack) throw createUnsupportedFileError();
  const { packetCount, durationSec } = await measureTrack(videoTrack);
  if (packetCount === 0) throw createUnsupportedFileError();

  const conversion = await Conversion.init({
    input,
    output: new Output({
      // With the index at the start, playback begins before the download ends.
      format: new Mp4OutputFormat({ fastStart: "reserve" }),
      target: new FilePathTarget(outputPath, { chunkSize: MEGABYTE }),
    }),
    // Cameras store the location in tags and in metadata tracks. Neither is copied.
    tags: {},
    tracks: "primary",
    video: getTrackOptions,
    audio: getTrackOptions,
    copy: { mode: "forced" },
  });
  if (conversion.discardedTracks.length > 0) {
    await conversion.output.cancel();
    throw createUnsupportedFileError();
  }
  await conversion.execute();

  const width = await videoTrack.getDisplayWidth();
  const height = await videoTrack.getDisplayHeight();
  return {
    attributes: { kind: "video", width, height, thumbhash: null, durationSec },
    outputs: [{ variant: "video", path: outputPath }],
  };
}

/** Copies picture and sound, without re-encoding, into an MP4 beside `sourcePath`. */
export function convertVideo(sourcePath: string): Promise<ConvertedFile> {
  // By default a failed prefetch ends the process. A read that needs those bytes still rejects.
  const source = new FilePathSource(sourcePath, { handleUnhandledError: () => {} });
  const input = new Input({ formats: [MP4, QTFF], source });
  return remuxVideo(input, `${sourcePath}.mp4`)
    .catch(rethrowDecodingError)
    .finally(() => input.dispose());
}
