import {
  EncodedPacketSink,
  type Input,
  type InputAudioTrack,
  type InputTrack,
  type InputVideoTrack,
  type MediaCodec,
} from "mediabunny";

import { VideoRefusal } from "./videoRefusal";

/** The codecs that both iOS and Android play from an MP4. */
const SERVED_CODECS: (MediaCodec | null)[] = ["avc", "hevc", "aac", "mp3"];

/** A camera's edit list can start a few frames after the first key frame, without any trim. */
const MAX_PRE_ROLL_SEC = 0.1;
/** The most that a trim may lose of the part to keep. Phones write a key frame every 1 to 2 s. */
const MAX_START_LOSS_SEC = 2;
/** An hour at 60 frames a second, before a trim. It bounds the index that the output reserves. */
const MAX_PACKET_COUNT = 216_000;

export interface Tracks {
  video: InputVideoTrack;
  audio: InputAudioTrack | null;
}

/** An editor mutes a video by disabling its audio track. Some muxers enable no track at all. */
async function isAudible(audio: InputAudioTrack, video: InputVideoTrack): Promise<boolean> {
  const isMuted = (await video.getDisposition()).default && !(await audio.getDisposition()).default;
  return !isMuted && (await audio.getFirstTimestampOrNull()) !== null;
}

export async function selectTracks(input: Input): Promise<Tracks> {
  const video = await input.getPrimaryVideoTrack();
  if (!video) throw new VideoRefusal("file_unsupported");
  if (!SERVED_CODECS.includes(await video.getCodec())) {
    throw new VideoRefusal("video_codec_unsupported");
  }

  const audio = await input.getPrimaryAudioTrack();
  if (!audio || !(await isAudible(audio, video))) return { video, audio: null };
  if (!SERVED_CODECS.includes(await audio.getCodec())) {
    throw new VideoRefusal("audio_codec_unsupported");
  }
  return { video, audio };
}

/**
 * Returns the timestamp of the first key frame that is not trimmed away. Trimmed frames have
 * negative timestamps, and a copy from an earlier key frame would have to contain them.
 */
export async function findStartSec(video: InputVideoTrack): Promise<number> {
  const sink = new EncodedPacketSink(video);
  const options = { verifyKeyPackets: true };
  let keyFrame = (await sink.getKeyPacket(0, options)) ?? (await sink.getFirstKeyPacket(options));
  if (keyFrame && keyFrame.timestamp < -MAX_PRE_ROLL_SEC) {
    keyFrame = await sink.getNextKeyPacket(keyFrame, options);
  }
  const firstVisibleSec = Math.max(0, await video.getFirstTimestamp());
  if (!keyFrame || keyFrame.timestamp - firstVisibleSec > MAX_START_LOSS_SEC) {
    throw new VideoRefusal("video_trim_unsupported");
  }
  return Math.max(0, keyFrame.timestamp);
}

/** Counts the packets of `track`. Samples that overlap are refused, since a copy repeats their bytes. */
export async function countPackets(track: InputTrack): Promise<number> {
  const fileSize = await track.input.source.getSize();
  const sink = new EncodedPacketSink(track);
  let packetCount = 0;
  let byteCount = 0;
  for await (const packet of sink.packets(undefined, undefined, { metadataOnly: true })) {
    packetCount += 1;
    byteCount += packet.byteLength;
    if (packetCount > MAX_PACKET_COUNT || byteCount > fileSize) {
      throw new VideoRefusal("file_unsupported");
    }
  }
  return packetCount;
}
