export type VideoRefusalCode =
  | "file_unsupported"
  | "video_codec_unsupported"
  | "audio_codec_unsupported"
  | "video_trim_unsupported"
  | "video_too_long";

/** Not a `ProblemError`, whose import would load all of `contracts` in each remux process. */
export class VideoRefusal extends Error {
  readonly code: VideoRefusalCode;

  constructor(code: VideoRefusalCode) {
    super(`The video is refused with code ${code}`);
    this.code = code;
  }
}
