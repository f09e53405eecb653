import { fetch } from "expo/fetch";
import { Directory, File, Paths, UploadType } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { ShareRequest, TransferResponse, UploadRequest } from "./types";

const DOWNLOAD_TIMEOUT_MS = 30_000;
const DOWNLOAD_DIRECTORY_NAME = "SharedDownloads";
// expo-image-picker and expo-image-manipulator write to the last two.
const CACHE_DIRECTORY_NAMES = [DOWNLOAD_DIRECTORY_NAME, "ImagePicker", "ImageManipulator"];

export async function uploadFile(request: UploadRequest): Promise<TransferResponse> {
  const { status, body } = await new File(request.fileUri).upload(request.url, {
    uploadType: UploadType.MULTIPART,
    fieldName: "file",
    mimeType: request.mimeType,
    headers: request.headers,
    signal: request.signal,
    // An iOS background session waits for connectivity, so an offline upload would never fail.
    sessionType: "foreground",
    onProgress: ({ bytesSent, totalBytes }) => {
      if (totalBytes > 0) request.onProgress?.(bytesSent / totalBytes);
    },
  });
  return { status, body };
}

export async function shareRemoteFile(request: ShareRequest): Promise<TransferResponse> {
  // File.downloadFileAsync is not used because it hides the status and body of a refusal.
  const response = await fetch(request.url, {
    headers: request.headers,
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
  });
  if (response.status !== 200) return { status: response.status, body: await response.text() };

  const bytes = await response.bytes();
  const file = new File(Paths.cache, DOWNLOAD_DIRECTORY_NAME, request.fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  // The file stays until clearCachedFiles: on Android the receiving app may read it after this.
  await shareAsync(file.uri, { mimeType: request.mimeType });
  return { status: response.status, body: "" };
}

export function hasCachedFile(fileUri: string): boolean {
  return new File(fileUri).exists;
}

export function clearCachedFiles(): void {
  for (const name of CACHE_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
