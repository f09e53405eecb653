import axios, { type AxiosAdapter } from "axios";

import type { MediaPickResult, PickedMedia, ShareRequest, UploadRequest } from "@/services/types";

import { TINY_PHOTO } from "../../factories/offices";

const MULTIPART_BOUNDARY = "fake-upload-boundary";

/** The default is a valid photo. `sizeBytes` can overstate `content`, to test a limit. */
type MediaSelection = Partial<Omit<PickedMedia, "uri">> & { content?: Buffer };

function encodeMultipartBody(content: Buffer, mimeType: string) {
  const header =
    `--${MULTIPART_BOUNDARY}\r\n` +
    `Content-Disposition: form-data; name="file"; filename="upload"\r\n` +
    `Content-Type: ${mimeType}\r\n\r\n`;
  const footer = `\r\n--${MULTIPART_BOUNDARY}--\r\n`;
  return Buffer.concat([Buffer.from(header), content, Buffer.from(footer)]);
}

/** The media picker, the uploader and the share sheet, over files kept in memory. */
export function createFakeFiles(adapter: AxiosAdapter) {
  const httpClient = axios.create({ adapter, responseType: "arraybuffer", validateStatus: null });
  const contentByUri = new Map<string, Buffer>();
  const pickResults: (MediaPickResult | Promise<never>)[] = [];
  const sharedFiles: { fileName: string; mimeType: string; content: Buffer }[] = [];

  function storeMedia({
    content = TINY_PHOTO,
    kind = "photo",
    ...overrides
  }: MediaSelection): PickedMedia {
    const uri = `file:///cache/media-${contentByUri.size}`;
    contentByUri.set(uri, content);
    const mimeType = kind === "photo" ? "image/jpeg" : "video/mp4";
    return { kind, uri, mimeType, sizeBytes: content.length, durationSec: null, ...overrides };
  }

  async function takePickResult(): Promise<MediaPickResult> {
    return pickResults.shift() ?? { status: "cancelled" };
  }

  async function uploadFile({
    url,
    headers,
    fileUri,
    mimeType,
    onProgress,
    signal,
  }: UploadRequest) {
    const content = contentByUri.get(fileUri);
    if (!content) throw new Error(`No file at fileUri ${fileUri}`);
    onProgress?.(0.5);
    const response = await httpClient.post<Buffer>(url, encodeMultipartBody(content, mimeType), {
      headers: {
        ...headers,
        "Content-Type": `multipart/form-data; boundary=${MULTIPART_BOUNDARY}`,
      },
      signal,
    });
    return { status: response.status, body: response.data.toString() };
  }

  async function shareRemoteFile({ url, headers, fileName, mimeType }: ShareRequest) {
    const { status, data } = await httpClient.get<Buffer>(url, { headers });
    if (status !== 200) return { status, body: data.toString() };
    sharedFiles.push({ fileName, mimeType, content: data });
    return { status, body: "" };
  }

  function clearCachedFiles() {
    contentByUri.clear();
    sharedFiles.length = 0;
  }

  return {
    fileServices: {
      mediaPicker: {
        captureWithCamera: takePickResult,
        pickFromLibrary: takePickResult,
        takeInterruptedResult: takePickResult,
      },
      extractVideoFrame: async () => storeMedia({}).uri,
      hasCachedFile: (fileUri: string) => contentByUri.has(fileUri),
      uploadFile,
      shareRemoteFile,
      clearCachedFiles,
    },
    sharedFiles,
    /** Sets what the camera or the library returns next. With nothing queued, it is cancelled. */
    queuePickedMedia(selections: MediaSelection[]) {
      pickResults.push({ status: "picked", items: selections.map(storeMedia) });
    },
    /** The next pick never returns, as when Android kills the app, and leaves `selections` pending. */
    queueInterruptedPick(selections: MediaSelection[]) {
      pickResults.push(new Promise(() => {}), {
        status: "picked",
        items: selections.map(storeMedia),
      });
    },
    queuePickerDenial() {
      pickResults.push({ status: "permission_denied" });
    },
  };
}
