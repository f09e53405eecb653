import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager, QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type ReactNode } from "react";
import { AppState } from "react-native";

import { createApiClient, type ApiClient } from "@/api/apiClient";
import type { QueryPersistence } from "@/api/queryPersistence";
import { subscribeToResume } from "@/api/subscribeToResume";
import { subscribeToUncaughtErrors } from "@/api/subscribeToUncaughtErrors";
import { restoreStores } from "@/storage/persistedStore";
import { useSessionStore } from "@/stores/sessionStore";

import { ApiContext } from "./ApiContext";
import { useServices } from "./ServicesContext";

function subscribeToConnectivity(): () => void {
  // NetInfo's reachability check would poll a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener((state) => onlineManager.setOnline(state.isConnected !== false));
}

function subscribeToAppState(): () => void {
  const subscription = AppState.addEventListener("change", (status) =>
    focusManager.setFocused(status === "active"),
  );
  return () => subscription.remove();
}

/** Sends queued sign-outs and crash reports now, on reconnection and on return to the foreground. */
function startQueueDelivery({ sessionManager, crashReporter }: ApiClient): () => void {
  return subscribeToResume(() => {
    void sessionManager.sendQueuedSignOuts();
    void crashReporter.sendSavedReports();
  });
}

async function restoreSavedState(queryPersistence: QueryPersistence): Promise<void> {
  await restoreStores();
  const { user } = useSessionStore.getState();
  if (user) await queryPersistence.restoreCache(user.id);
}

/** Renders `children` once the stores and the query cache are read from disk. It awaits no request. */
export function ApiProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [apiClient] = useState(() => createApiClient(services));
  const [isRestored, setIsRestored] = useState(false);
  const userId = useSessionStore((state) => state.user?.id);
  const { crashReporter, queryClient, queryPersistence } = apiClient;

  useEffect(() => subscribeToConnectivity(), []);
  useEffect(() => subscribeToAppState(), []);
  useEffect(() => subscribeToUncaughtErrors(crashReporter), [crashReporter]);

  useEffect(() => {
    void restoreSavedState(queryPersistence).finally(() => setIsRestored(true));
  }, [queryPersistence]);

  useEffect(() => {
    if (isRestored && userId) return queryPersistence.startSaving(userId);
  }, [isRestored, queryPersistence, userId]);

  useEffect(() => {
    if (isRestored) return startQueueDelivery(apiClient);
  }, [apiClient, isRestored]);

  if (!isRestored) return null;
  return (
    <ApiContext value={apiClient}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ApiContext>
  );
}
