import type { MediaPicker, MediaPickResult, PickedMedia } from "@/services/types";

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

/** Resolves with 0 for a video that the browser cannot decode, which the server then judges. */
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
};
