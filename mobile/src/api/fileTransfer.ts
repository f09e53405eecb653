import type { Endpoint, EndpointRequest, EndpointResponse } from "@meumocho/contracts";

import type { Services, TransferResponse, UploadRequest } from "@/services/types";

import { ApiError } from "./ApiError";
import {
  addCommonHeaders,
  throwResponseError,
  type HttpClient,
  type HttpRequest,
} from "./httpClient";
import type { SessionManager } from "./sessionManager";
import { sendWithStallTimeout } from "./stallTimeout";

type UploadOptions = Pick<HttpRequest, "params" | "query" | "headers"> &
  Omit<UploadRequest, "url" | "headers">;
type ShareOptions = Pick<HttpRequest, "params" | "query"> & { fileName: string };

/** Native transfers, which bypass axios but share its session and its errors. */
export interface FileTransfer {
  uploadFile<Declaration extends Endpoint & { isUpload: true }>(
    endpoint: Declaration,
    request: EndpointRequest<Declaration> & UploadOptions,
  ): Promise<EndpointResponse<Declaration>>;
  /** Downloads the response as a file, and opens the share sheet. */
  shareFile<Declaration extends Endpoint & { method: "get" }>(
    endpoint: Declaration,
    request: EndpointRequest<Declaration> & ShareOptions,
  ): Promise<void>;
}

function omitUndefinedValues(headers: HttpRequest["headers"] = {}): Record<string, string> {
  return Object.fromEntries(
    Object.entries(headers).filter((entry): entry is [string, string] => entry[1] !== undefined),
  );
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

async function readResponse<Body>(
  transfer: Promise<TransferResponse>,
  signal?: AbortSignal,
): Promise<Body> {
  const response = await transfer.catch(() => {
    throw new ApiError(signal?.aborted ? "cancelled" : "network");
  });
  const body = parseJson(response.body);
  if (response.status >= 300) throwResponseError(response.status, body);
  return body as Body;
}

export function createFileTransfer(
  services: Services,
  httpClient: HttpClient,
  sessionManager: SessionManager,
): FileTransfer {
  return {
    uploadFile(endpoint, request) {
      const { fileUri, mimeType, onProgress, signal } = request;
      const url = httpClient.buildUrl(endpoint, request);
      return sessionManager.runAuthorized((authorizationHeaders) => {
        const headers = addCommonHeaders({
          ...omitUndefinedValues(request.headers),
          ...authorizationHeaders,
        });
        const upload = { url, headers, fileUri, mimeType, onProgress, signal };
        return sendWithStallTimeout(upload, (timedUpload) =>
          readResponse(services.uploadFile(timedUpload), signal),
        );
      });
    },
    shareFile(endpoint, request) {
      const { fileName } = request;
      const url = httpClient.buildUrl(endpoint, request);
      const mimeType = endpoint.responseContentType ?? "application/json";
      return sessionManager.runAuthorized((headers) =>
        readResponse(
          services.shareRemoteFile({ url, headers: addCommonHeaders(headers), fileName, mimeType }),
        ),
      );
    },
  };
}
