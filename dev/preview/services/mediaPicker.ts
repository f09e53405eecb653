import type { MediaPicker, MediaPickResult, PickedMedia } from "@/services/types";

// An object URL is invalid after a reload.
const pickedUris = new Set<string>();

function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), {
      type: "file",
      accept,
      multiple,
    });
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

/** Resolves with 0 if the browser cannot decode the video. The server still validates it. */
function readVideoDuration(uri: string): Promise<number> {
  return new Promise((resolve) => {
    const video = document.createElement("video");
    video.onloadedmetadata = () => resolve(video.duration);
    video.onerror = () => resolve(0);
    video.src = uri;
  });
}

async function describeFile(file: File): Promise<PickedMedia> {
  const uri = URL.createObjectURL(file);
  pickedUris.add(uri);
  const isVideo = file.type.startsWith("video/");
  return {
    kind: isVideo ? "video" : "photo",
    uri,
    mimeType: file.type,
    sizeBytes: file.size,
    durationSec: isVideo ? await readVideoDuration(uri) : null,
  };
}

async function pickMedia(accept: string, selectionLimit: number): Promise<MediaPickResult> {
  const files = await chooseFiles(accept, selectionLimit > 1);
  if (files.length === 0) return { status: "cancelled" };
  return { status: "picked", items: await Promise.all(files.map(describeFile)) };
}

/** Unlike the phone's picker, this one does not compress photos. */
export const mediaPicker: MediaPicker = {
  captureWithCamera: (kind) => pickMedia(kind === "photo" ? "image/*" : "video/*", 1),
  pickFromLibrary: (selectionLimit) => pickMedia("image/*,video/*", selectionLimit),
  takeInterruptedResult: async () => ({ status: "cancelled" }),
};

export function hasCachedFile(fileUri: string): boolean {
  return pickedUris.has(fileUri);
}

export async function extractVideoFrame(videoUrl: string): Promise<string> {
  const video = Object.assign(document.createElement("video"), {
    crossOrigin: "anonymous",
    muted: true,
    src: videoUrl,
  });
  await video.play();
  video.pause();
  const canvas = Object.assign(document.createElement("canvas"), {
    width: video.videoWidth,
    height: video.videoHeight,
  });
  canvas.getContext("2d")?.drawImage(video, 0, 0);
  return canvas.toDataURL("image/jpeg");
}
