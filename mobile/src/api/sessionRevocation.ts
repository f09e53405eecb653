import { endpoints } from "@meumocho/contracts";

import type { TokenStorage } from "@/services/types";

import type { HttpClient } from "./httpClient";

export async function enqueueRevocation(
  tokenStorage: TokenStorage,
  refreshToken: string,
): Promise<void> {
  const queue = await tokenStorage.getRevocationQueue();
  await tokenStorage.setRevocationQueue([...queue, refreshToken]);
}

/** Ends the queued sessions on the server, which also unregisters their devices. */
export async function flushRevocationQueue(
  tokenStorage: TokenStorage,
  httpClient: HttpClient,
): Promise<void> {
  for (const refreshToken of await tokenStorage.getRevocationQueue()) {
    await httpClient.sendRequest(endpoints.logOut, { body: { refreshToken } });
    // A sign-out during the request may have added to the queue.
    const queue = await tokenStorage.getRevocationQueue();
    await tokenStorage.setRevocationQueue(queue.filter((token) => token !== refreshToken));
  }
}
