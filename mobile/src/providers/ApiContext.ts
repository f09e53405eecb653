import { createContext, use } from "react";

import type { ApiClient } from "@/api/apiClient";
import type { Api } from "@/api/apiFunctions";
import type { CrashReporter } from "@/api/crashReporter";
import type { FileTransfer } from "@/api/fileTransfer";
import type { SessionManager } from "@/api/sessionManager";

export const ApiContext = createContext<ApiClient | null>(null);

function useApiClient(): ApiClient {
  const apiClient = use(ApiContext);
  if (!apiClient) throw new Error("API hooks must be called inside AppProviders");
  return apiClient;
}

export function useApi(): Api {
  return useApiClient().api;
}

export function useCrashReporter(): CrashReporter {
  return useApiClient().crashReporter;
}

export function useFileTransfer(): FileTransfer {
  return useApiClient().fileTransfer;
}

export function useSessionManager(): SessionManager {
  return useApiClient().sessionManager;
}
