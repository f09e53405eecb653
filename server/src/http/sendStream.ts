import type { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";

import type { Response } from "express";

export async function sendStream(response: Response, content: Readable): Promise<void> {
  await pipeline(content, response).catch((error) => {
    // A client may stop reading, as a video player does whenever it seeks.
    if (error.code !== "ERR_STREAM_PREMATURE_CLOSE") throw error;
  });
}
