import axios from "axios";

import type { ShareRequest, TransferResponse, UploadRequest } from "@/services/types";

export async function uploadFile(request: UploadRequest): Promise<TransferResponse> {
  const form = new FormData();
  form.append("file", await (await fetch(request.fileUri)).blob());
  const response = await axios.post<string>(request.url, form, {
    headers: request.headers,
    signal: request.signal,
    responseType: "text",
    validateStatus: null,
    onUploadProgress: ({ progress = 0 }) => request.onProgress?.(progress),
  });
  return { status: response.status, body: response.data };
}

export function downloadBlob(blob: Blob, fileName: string): void {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement("a"), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

export async function shareRemoteFile(request: ShareRequest): Promise<TransferResponse> {
  const response = await fetch(request.url, { headers: request.headers });
  if (response.status !== 200) return { status: response.status, body: await response.text() };
  downloadBlob(await response.blob(), request.fileName);
  return { status: response.status, body: "" };
}
