import type { Role, Session } from "@meumocho/contracts";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

import type { PushMessage } from "@/services/types";
import { restoreStores } from "@/storage/persistedStore";
import { setActiveRole, setSessionUser } from "@/stores/sessionStore";

import { createApiClient, getSuccessBody } from "../factories/apiClient";
import { PASSWORD } from "../factories/users";
import { launchApp, terminateApp, waitUntilIdle } from "./appProcess";
import { createFakeDevice, type DeviceOptions, type FakeDevice } from "./fakes/createFakeDevice";
import { emitUrl } from "./mocks/linking";
import { setDeviceLanguage } from "./mocks/localization";
import { setIsConnected } from "./mocks/netInfo";

interface LaunchOptions {
  /** The deep link that opens the app. */
  route?: string;
  isOffline?: boolean;
  /** The push message whose tap opens the app. */
  tappedMessage?: Omit<PushMessage, "wasTapped">;
}

interface RenderOptions extends LaunchOptions, DeviceOptions {
  /** The result of a user factory. Without it, the app is a fresh install. */
  signedInAs?: { user: { email: string } };
  /** Defaults to the user's first role. */
  role?: Role;
  /** The phone's language. Defaults to English. */
  languageTag?: string;
}

const appStateListeners = new Set<(status: AppStateStatus) => void>();
AppState.currentState = "active";
AppState.addEventListener = (type, listener) => {
  if (type === "change") appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

/** The app gets a session of its own, because sharing a rotating refresh token would revoke it. */
async function storeSession({ services }: FakeDevice, email: string, role?: Role) {
  const session: Session = await getSuccessBody(
    createApiClient({ url: services.apiUrl }).post("/auth/login", { email, password: PASSWORD }),
  );
  await services.tokenStorage.setRefreshToken(session.refreshToken);
  await restoreStores();
  setSessionUser(session.user);
  if (role) setActiveRole(role);
}

function launchWithOptions(
  device: FakeDevice,
  { route = "/", isOffline, tappedMessage }: LaunchOptions,
) {
  if (isOffline !== undefined) setIsConnected(!isOffline);
  if (tappedMessage) device.pushGateway.fireMessage({ ...tappedMessage, wasTapped: true });
  return launchApp(device, route);
}

/** Installs the app on a new fake phone and launches it, in place of any running app. */
export async function renderApp(server: { url: string }, options: RenderOptions = {}) {
  await terminateApp();
  await AsyncStorage.clear();
  setDeviceLanguage(options.languageTag ?? "en");
  const device = createFakeDevice(server.url, options);
  if (options.signedInAs) await storeSession(device, options.signedInAs.user.email, options.role);
  await launchWithOptions(device, { isOffline: false, ...options });
  return device;
}

/** `renderApp`, and then waits for the responses to the launch's requests. */
export async function renderIdleApp(server: { url: string }, options: RenderOptions) {
  const device = await renderApp(server, options);
  await waitUntilIdle();
  return device;
}

/** A cold start on the same phone once the app is idle. Storage and connectivity carry over. */
export async function restartApp(device: FakeDevice, options: LaunchOptions = {}) {
  await waitUntilIdle();
  await terminateApp();
  await launchWithOptions(device, options);
}

export async function goOffline() {
  await act(async () => setIsConnected(false));
}

export async function goOnline() {
  await act(async () => setIsConnected(true));
}

export async function returnToForeground() {
  for (const status of ["background", "active"] as const) {
    AppState.currentState = status;
    await act(async () => appStateListeners.forEach((listener) => listener(status)));
  }
}

export async function firePushMessage(device: FakeDevice, message: PushMessage) {
  await act(async () => device.pushGateway.fireMessage(message));
}

/** Delivers `url` as the operating system does, once the app has finished its launch redirect. */
export async function receiveLink(url: string) {
  await waitUntilIdle();
  await act(() => emitUrl(url));
}
