import { randomUUID } from "expo-crypto";
import { useRef } from "react";

interface IdempotencyKeys {
  /** An equal `body` gets the same key, so a retry after a lost response creates nothing twice. */
  getHeaders(body: object): { "idempotency-key": string };
  /** Makes the next request with `body` a new one. */
  discardKey(body: object): void;
}

export function useIdempotencyKeys(): IdempotencyKeys {
  const keysByBodyRef = useRef(new Map<string, string>());
  return {
    getHeaders(body) {
      const bodyJson = JSON.stringify(body);
      const key = keysByBodyRef.current.get(bodyJson) ?? randomUUID();
      keysByBodyRef.current.set(bodyJson, key);
      return { "idempotency-key": key };
    },
    discardKey(body) {
      keysByBodyRef.current.delete(JSON.stringify(body));
    },
  };
}
