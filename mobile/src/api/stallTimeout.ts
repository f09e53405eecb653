import { timeoutManager } from "@tanstack/react-query";

import type { UploadRequest } from "@/services/types";

import { ApiError } from "./ApiError";

const PROGRESS_TIMEOUT_MS = 30_000;
/** After the last progress event, the socket's buffer drains and the server converts the file. */
const RESPONSE_TIMEOUT_MS = 60_000;

/** Calls `send`, and aborts it with the code `timeout` once `request` stops making progress. */
export async function sendWithStallTimeout<Result>(
  request: UploadRequest,
  send: (request: UploadRequest) => Promise<Result>,
): Promise<Result> {
  const stall = new AbortController();
  let timer = timeoutManager.setTimeout(() => stall.abort(), PROGRESS_TIMEOUT_MS);

  function handleProgress(fraction: number): void {
    timeoutManager.clearTimeout(timer);
    timer = timeoutManager.setTimeout(
      () => stall.abort(),
      fraction < 1 ? PROGRESS_TIMEOUT_MS : RESPONSE_TIMEOUT_MS,
    );
    request.onProgress?.(fraction);
  }

  const signal = request.signal ? AbortSignal.any([request.signal, stall.signal]) : stall.signal;
  try {
    return await send({ ...request, signal, onProgress: handleProgress });
  } catch (error) {
    throw stall.signal.aborted ? new ApiError("timeout") : error;
  } finally {
    timeoutManager.clearTimeout(timer);
  }
}
