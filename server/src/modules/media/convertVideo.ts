import { execFile, type ExecFileException } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";

import { MAX_VIDEO_SECONDS } from "@meumocho/contracts";

import { createValidationError, type ProblemError } from "../../http/problem";
import { SECOND_MS } from "../../time/durations";
import { createFileLimitError, type ConvertedFile } from "./convertedFile";
import type { RemuxResult } from "./video/remuxProcess";
import type { RemuxRequest } from "./video/remuxVideo";
import type { VideoRefusalCode } from "./video/videoRefusal";

// mediabunny parses a whole sample table synchronously, before any limit can apply. A worker thread
// would not contain that: the server's --max-old-space-size overrides a worker's `resourceLimits`.
const NODE_ARGUMENTS = [
  "--max-old-space-size=96",
  "--max-semi-space-size=4",
  `--import=${import.meta.resolve("tsx")}`,
  path.join(import.meta.dirname, "video/remuxProcess.ts"),
];
const REMUX_TIMEOUT_MS = 30 * SECOND_MS;

/** Rejects on a timeout, because an overloaded machine can cause one with a valid file. */
async function runRemuxProcess(request: RemuxRequest): Promise<RemuxResult> {
  try {
    const { stdout } = await promisify(execFile)(
      process.execPath,
      [...NODE_ARGUMENTS, JSON.stringify(request)],
      // A core dump goes to `cwd`, which is deleted with the upload.
      { cwd: path.dirname(request.sourcePath), timeout: REMUX_TIMEOUT_MS, killSignal: "SIGKILL" },
    );
    return JSON.parse(stdout) as RemuxResult;
  } catch (error) {
    // Node aborts at the heap limit.
    if ((error as ExecFileException).signal !== "SIGABRT") throw error;
    return { refusalCode: "file_unsupported" };
  }
}

function createVideoError(code: VideoRefusalCode): ProblemError {
  return code === "video_too_long"
    ? createFileLimitError(code, MAX_VIDEO_SECONDS, "seconds")
    : createValidationError([{ field: "file", code }]);
}

/** Remuxes into an MP4 beside `sourcePath`, in a child process with a heap limit and a timeout. */
export async function convertVideo(sourcePath: string): Promise<ConvertedFile> {
  const outputPath = `${sourcePath}.mp4`;
  const result = await runRemuxProcess({
    sourcePath,
    outputPath,
    maxDurationSec: MAX_VIDEO_SECONDS,
  });
  if ("refusalCode" in result) throw createVideoError(result.refusalCode);
  return {
    attributes: { kind: "video", thumbhash: null, ...result },
    outputs: [{ variant: "video", path: outputPath }],
  };
}
