import { sendWithStallTimeout } from "@/api/stallTimeout";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Starts an upload that settles only by rejecting when it is aborted, as a native one does. */
function startUpload(signal = new AbortController().signal) {
  let sentRequest;
  const outcome = sendWithStallTimeout({ signal }, (request) => {
    sentRequest = request;
    return new Promise((_resolve, reject) =>
      request.signal.addEventListener("abort", () => reject({ code: "cancelled" })),
    );
  }).catch((error) => error.code);
  return { ...sentRequest, outcome };
}

it("fails with timeout after 30 s without progress", async () => {
  const upload = startUpload();

  jest.advanceTimersByTime(30_000);

  expect(await upload.outcome).toBe("timeout");
});

it.each([
  [false, 29_999, 0.5],
  [true, 30_000, 0.5],
  [false, 59_999, 1],
  [true, 60_000, 1],
])("has aborted %s at %i ms after a progress of %d", (isAborted, elapsedMs, fraction) => {
  const upload = startUpload();
  jest.advanceTimersByTime(20_000);
  upload.onProgress(fraction);

  jest.advanceTimersByTime(elapsedMs);

  expect(upload.signal.aborted).toBe(isAborted);
});

it("passes on the caller's abort", async () => {
  const abortController = new AbortController();
  const upload = startUpload(abortController.signal);

  abortController.abort();

  expect(await upload.outcome).toBe("cancelled");
});
