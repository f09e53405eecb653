import { open, type FileHandle } from "node:fs/promises";

import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  Logging,
  LogLevel,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
} from "mediabunny";

import { findBoxes, type Box } from "./boxes";
import { repairColourBoxes } from "./colourBox";
import { readEditEnd } from "./editLists";
import { countPackets, findStartSec, selectTracks, type Tracks } from "./tracks";
import { VideoRefusal } from "./videoRefusal";

/** mediabunny buffers the whole `moov` box, outside the heap limit. A minute needs under 1 MB. */
const MAX_MOVIE_BOX_BYTES = 16 * 1024 * 1024;
const OUTPUT_CHUNK_BYTES = 1024 * 1024;
/** A copy stops at the first frame past the end, and so omits the B-frames that depend on it. */
const MAX_END_LOSS_SEC = 2;
/** Encoder padding, which an edit list hides, makes an audio track a few packets longer. */
const MAX_AUDIO_PADDING_SEC = 0.3;

// mediabunny writes its warnings about a file to the console, which carries the `RemuxResult`.
Logging.level = LogLevel.Silent;

export interface RemuxRequest {
  sourcePath: string;
  outputPath: string;
  maxDurationSec: number;
}

export interface VideoAttributes {
  width: number;
  height: number;
  durationSec: number;
}

/** In seconds of the source's timeline. */
interface Trim {
  start: number;
  end: number;
}

function openInput(path: string): Input {
  // By default a failed prefetch ends the process. A read that needs those bytes still rejects.
  const source = new FilePathSource(path, { handleUnhandledError: () => {} });
  return new Input({ formats: [MP4, QTFF], source });
}

async function findMovieBox(file: FileHandle): Promise<Box> {
  const [movie] = await findBoxes(file, { start: 0, end: (await file.stat()).size }, ["moov"]);
  if (!movie || movie.end - movie.start > MAX_MOVIE_BOX_BYTES) {
    throw new VideoRefusal("file_unsupported");
  }
  return movie;
}

/** Returns the range of the source that a player shows, from its first key frame on. */
async function findTrim(file: FileHandle, movie: Box, { video, audio }: Tracks): Promise<Trim> {
  const end = Math.min(await readEditEnd(file, movie, video.id), await video.computeDuration());
  const start = await findStartSec(video);
  if (start >= end) throw new VideoRefusal("video_trim_unsupported");

  // One range applies to both tracks, so it cannot cut the audio earlier than the video.
  if (audio) {
    const audioEnd = Math.min(end, await audio.computeDuration());
    if (audioEnd > (await readEditEnd(file, movie, audio.id)) + MAX_AUDIO_PADDING_SEC) {
      throw new VideoRefusal("video_trim_unsupported");
    }
  }
  return { start, end };
}

async function copyTracks({ video, audio }: Tracks, trim: Trim, outputPath: string): Promise<void> {
  const conversion = await Conversion.init({
    input: video.input,
    output: new Output({
      // With the index at the start, playback begins before the download ends.
      format: new Mp4OutputFormat({ fastStart: "reserve" }),
      target: new FilePathTarget(outputPath, { chunkSize: OUTPUT_CHUNK_BYTES }),
    }),
    // Cameras store the location in tags and in metadata tracks. Neither is copied.
    tags: {},
    tracks: "primary",
    video: { maximumPacketCount: await countPackets(video) },
    audio: audio ? { maximumPacketCount: await countPackets(audio) } : { discard: true },
    trim,
    copy: { mode: "forced", boundaryPolicy: "shrink" },
  });
  await conversion.execute();
}

/** Reads the output back, because mediabunny drops a track or packets without an error. */
async function readVerifiedAttributes(
  output: Input,
  source: Tracks,
  trim: Trim,
): Promise<VideoAttributes> {
  const { video, audio } = await selectTracks(output);
  const durationSec = await video.computeDuration();
  const isAudioMissing = source.audio !== null && audio === null;
  if (isAudioMissing || Math.abs(trim.end - trim.start - durationSec) > MAX_END_LOSS_SEC) {
    throw new VideoRefusal("file_unsupported");
  }
  return {
    width: await video.getDisplayWidth(),
    height: await video.getDisplayHeight(),
    durationSec: Math.round(durationSec),
  };
}

/** Copies the visible range of the primary video and audio tracks into an MP4, without encoding. */
export async function remuxVideo(request: RemuxRequest): Promise<VideoAttributes> {
  const file = await open(request.sourcePath, "r+");
  // An `Input` reads nothing until its first use.
  const input = openInput(request.sourcePath);
  const output = openInput(request.outputPath);
  try {
    const movie = await findMovieBox(file);
    await repairColourBoxes(file, movie);
    const tracks = await selectTracks(input);
    const trim = await findTrim(file, movie, tracks);
    // Rounded, because a camera that is limited to 60 seconds stops a few frames late.
    if (Math.round(trim.end - trim.start) > request.maxDurationSec) {
      throw new VideoRefusal("video_too_long");
    }
    await copyTracks(tracks, trim, request.outputPath);
    return await readVerifiedAttributes(output, tracks, trim);
  } finally {
    input.dispose();
    output.dispose();
    await file.close();
  }
}
