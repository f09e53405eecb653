const MAX_ENTRY_COUNT = 50;

interface CachedResponse {
  etag: string | undefined;
  body: unknown;
}

/** The last response of each URL, for conditional requests. It is kept in memory only. */
export interface ResponseCache {
  get(url: string): CachedResponse | undefined;
  set(url: string, response: CachedResponse): void;
  clear(): void;
}

export function createResponseCache(): ResponseCache {
  const responses = new Map<string, CachedResponse>();
  return {
    get: (url) => responses.get(url),
    set(url, response) {
      responses.set(url, response);
      const [oldestUrl] = responses.keys();
      if (oldestUrl && responses.size > MAX_ENTRY_COUNT) responses.delete(oldestUrl);
    },
    clear: () => responses.clear(),
  };
}
