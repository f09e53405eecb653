import { QueryClient } from "@tanstack/react-query";

import type { Services } from "@/services/types";
import { clearAccountStorage } from "@/storage/persistedStore";

import { createApi, type Api } from "./apiFunctions";
import { subscribeToBookingQueries } from "./bookingCache";
import { createCrashReporter, type CrashReporter } from "./crashReporter";
import { createFileTransfer, type FileTransfer } from "./fileTransfer";
import { createHttpClient } from "./httpClient";
import { createQueryPersistence, type QueryPersistence } from "./queryPersistence";
import { createSessionManager, type SessionManager } from "./sessionManager";

export interface ApiClient {
  api: Api;
  fileTransfer: FileTransfer;
  sessionManager: SessionManager;
  crashReporter: CrashReporter;
  queryClient: QueryClient;
  queryPersistence: QueryPersistence;
}

export function createApiClient(services: Services): ApiClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // A failure shows Retry at once. Reconnecting and returning to the foreground refetch too.
      queries: { retry: false },
      // The default `networkMode` would queue an offline mutation, and send it on reconnection.
      mutations: { networkMode: "always" },
    },
  });
  subscribeToBookingQueries(queryClient);
  const queryPersistence = createQueryPersistence(queryClient);
  const httpClient = createHttpClient(services);
  const sessionManager = createSessionManager({
    httpClient,
    tokenStorage: services.tokenStorage,
    async clearAccountData() {
      httpClient.clearResponses();
      await Promise.all([clearAccountStorage(), queryPersistence.clearCache()]);
      services.clearCachedFiles();
      await services.dismissNotifications();
    },
  });

  return {
    api: createApi(httpClient, sessionManager),
    fileTransfer: createFileTransfer(services, httpClient, sessionManager),
    sessionManager,
    crashReporter: createCrashReporter(httpClient, sessionManager),
    queryClient,
    queryPersistence,
  };
}
