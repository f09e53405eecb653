// The last response to a read, with the ETag that makes the next read conditional.
import AsyncStorage from "@react-native-async-storage/async-storage";

const MAX_ENTRY_COUNT = 50;
/** Sign-out deletes these keys. */
const STORAGE_KEY_PREFIX = "response:";

export interface CachedResponse {
  etag: string | undefined;
  body: unknown;
}

/** Responses by URL, in memory. It evicts the least recently used one. */
interface ResponseCache {
  get(url: string): CachedResponse | undefined;
  set(url: string, response: CachedResponse): void;
}

export function createResponseCache(): ResponseCache {
  const responses = new Map<string, CachedResponse>();

  function setResponse(url: string, response: CachedResponse): void {
    // A Map keeps the order of first insertion.
    responses.delete(url);
    responses.set(url, response);
    const [oldestUrl] = responses.keys();
    if (oldestUrl && responses.size > MAX_ENTRY_COUNT) responses.delete(oldestUrl);
  }

  return {
    get(url) {
      const response = responses.get(url);
      if (response) setResponse(url, response);
      return response;
    },
    set: setResponse,
  };
}

/** Resolves to undefined if storage fails, which only makes the request unconditional. */
export function readSavedResponse(storageKey: string): Promise<CachedResponse | undefined> {
  return AsyncStorage.getItem(STORAGE_KEY_PREFIX + storageKey)
    .then((json) => (json === null ? undefined : JSON.parse(json)))
    .catch(() => undefined);
}

export function saveResponse(storageKey: string, response: CachedResponse): void {
  const json = JSON.stringify(response);
  AsyncStorage.setItem(STORAGE_KEY_PREFIX + storageKey, json).catch(() => undefined);
}
