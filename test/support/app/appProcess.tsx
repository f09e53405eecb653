// Launches and terminates the app. Only one app runs at a time.
import path from "node:path";

import { type QueryClient, useQueryClient } from "@tanstack/react-query";
import { cleanupAsync, render, waitFor } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/build/testing-library/mock-config";
import { useEffect } from "react";

import { AppProviders } from "@/AppProviders";

import type { FakeDevice } from "./fakes/createFakeDevice";
import { clearQueryTimeouts } from "./queryTimers";

const routeContext = getMockContext(path.join(__dirname, "../../../mobile/src/app"));

let runningApp: { device: FakeDevice; queryClient?: QueryClient } | null = null;

function Router({ route }: { route: string }) {
  const queryClient = useQueryClient();
  useEffect(() => {
    runningApp!.queryClient = queryClient;
  }, [queryClient]);
  return <ExpoRoot context={routeContext} location={route} />;
}

/** Renders what `AppRoot` renders. Its `require.context` exists only under Metro. */
export async function launchApp(device: FakeDevice, route: string) {
  runningApp = { device };
  render(
    <AppProviders services={device.services}>
      <Router route={route} />
    </AppProviders>,
  );
  await waitFor(() => expect(runningApp?.queryClient).toBeDefined());
}

/** Waits until the app has no request, query or mutation in flight, beyond `blockedMutationCount`. */
export function waitUntilIdle({ blockedMutationCount = 0 } = {}) {
  const { device, queryClient } = runningApp!;
  let idlePollCount = 0;
  return waitFor(() => {
    const pendingCount =
      device.network.getPendingCount() + queryClient!.isFetching() + queryClient!.isMutating();
    idlePollCount = pendingCount === blockedMutationCount ? idlePollCount + 1 : 0;
    // Rendering one response can start the next request, so one idle poll is not enough.
    if (idlePollCount < 3) throw new Error(`The app is not idle: pendingCount is ${pendingCount}`);
  });
}

/** Discards the app's in-memory state. Storage and the device's state remain. */
export async function terminateApp() {
  await cleanupAsync();
  runningApp?.device.network.discardPendingResponses();
  runningApp = null;
  clearQueryTimeouts();
}
