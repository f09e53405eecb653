import { isSystemError } from "../systemError";
import { remuxVideo, type RemuxRequest, type VideoAttributes } from "./remuxVideo";
import { VideoRefusal, type VideoRefusalCode } from "./videoRefusal";

// The entry of the child process that `convertVideo` starts. Its argument is a `RemuxRequest` as
// JSON, and it prints a `RemuxResult`. A system error, such as a full disk, exits with code 1.

export type RemuxResult = VideoAttributes | { refusalCode: VideoRefusalCode };

function toRefusal(error: unknown): RemuxResult {
  if (isSystemError(error)) throw error;
  // mediabunny throws plain errors for a damaged or unknown file.
  return { refusalCode: error instanceof VideoRefusal ? error.code : "file_unsupported" };
}

const request = JSON.parse(String(process.argv[2])) as RemuxRequest;
process.stdout.write(JSON.stringify(await remuxVideo(request).catch(toRefusal)));
