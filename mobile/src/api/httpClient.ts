import {
  APP_VERSION_HEADER,
  SERVER_TIME_HEADER,
  type Endpoint,
  type EndpointResponse,
} from "@meumocho/contracts";
import axios, { AxiosError, isAxiosError } from "axios";

import { APP_VERSION } from "@/constants/appVersion";
import { synchronizeServerClock } from "@/services/serverClock";
import type { Services } from "@/services/types";
import { recordUpdateRequirement } from "@/stores/appUpdateStore";

import { ApiError, createResponseError } from "./ApiError";
import {
  createResponseCache,
  readSavedResponse,
  saveResponse,
  type CachedResponse,
} from "./responseCache";

const REQUEST_TIMEOUT_MS = 20_000;

export interface RequestOptions {
  signal?: AbortSignal;
  /**
   * For a large read that every launch repeats. Its last response is saved under this name, so
   * that the next launch gets a 304 if nothing has changed.
   */
  storageKey?: string;
}

export interface HttpRequest extends RequestOptions {
  params?: unknown;
  query?: unknown;
  headers?: Record<string, string | undefined>;
  body?: unknown;
}

export interface HttpClient {
  buildUrl(endpoint: Endpoint, request: Pick<HttpRequest, "params" | "query">): string;
  /** Sends one request, without authorization. Rejects with an ApiError. */
  sendRequest<Declaration extends Endpoint>(
    endpoint: Declaration,
    request: HttpRequest,
  ): Promise<EndpointResponse<Declaration>>;
  /** Empties the memory cache. No request in flight stores its response afterwards. */
  clearResponses(): void;
}

function throwTransportError(error: unknown): never {
  if (!isAxiosError(error)) throw error;
  if (error.code === AxiosError.ERR_CANCELED) throw new ApiError("cancelled");
  throw new ApiError(error.code === AxiosError.ETIMEDOUT ? "timeout" : "network");
}

/** Native transfers bypass axios, and call this too. */
export function addCommonHeaders<Headers extends object>(headers: Headers): Headers {
  return { ...headers, [APP_VERSION_HEADER]: APP_VERSION };
}

export function throwResponseError(status: number, body: unknown): never {
  const error = createResponseError(status, body);
  if (error.problem?.code === "app_update_required") recordUpdateRequirement(error.problem);
  throw error;
}

export function createHttpClient({ apiUrl, httpAdapter }: Services): HttpClient {
  let responseCache = createResponseCache();
  const instance = axios.create({
    adapter: httpAdapter,
    // The server ignores `accept`, and axios's default adds 30 bytes to every request.
    headers: { accept: "*/*" },
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: () => true,
  });

  const buildUrl: HttpClient["buildUrl"] = (endpoint, { params, query }) => {
    let path = endpoint.path;
    for (const [name, value] of Object.entries(params ?? {})) {
      path = path.replace(`:${name}`, encodeURIComponent(String(value)));
    }
    return instance.getUri({ url: apiUrl + path, params: query });
  };

  async function findResponse(
    url: string,
    { storageKey }: RequestOptions,
  ): Promise<CachedResponse | undefined> {
    return storageKey ? readSavedResponse(storageKey) : responseCache.get(url);
  }

  function storeResponse(
    url: string,
    { storageKey }: RequestOptions,
    response: CachedResponse,
  ): void {
    if (storageKey) saveResponse(storageKey, response);
    else responseCache.set(url, response);
  }

  const sendRequest: HttpClient["sendRequest"] = async (endpoint, request) => {
    const url = buildUrl(endpoint, request);
    const isRead = endpoint.method === "get";
    const cacheAtRequest = responseCache;
    const cachedResponse = isRead ? await findResponse(url, request) : undefined;
    const response = await instance
      .request({
        method: endpoint.method,
        url,
        headers: addCommonHeaders({ ...request.headers, "if-none-match": cachedResponse?.etag }),
        data: request.body,
        signal: request.signal,
      })
      .catch(throwTransportError);

    const serverInstant: string | undefined = response.headers[SERVER_TIME_HEADER];
    if (serverInstant) synchronizeServerClock(serverInstant);
    if (response.status === 304 && cachedResponse) return cachedResponse.body;
    if (response.status >= 300) throwResponseError(response.status, response.data);
    // A captive portal answers 200 without `SERVER_TIME_HEADER`. Its body must not be cached.
    if (!serverInstant) throw new ApiError("network");
    if (isRead && responseCache === cacheAtRequest) {
      storeResponse(url, request, { etag: response.headers.etag, body: response.data });
    }
    return response.status === 204 ? undefined : response.data;
  };

  function clearResponses(): void {
    responseCache = createResponseCache();
  }

  return { buildUrl, sendRequest, clearResponses };
}
