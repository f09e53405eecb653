import { isRunningInExpoGo, registerRootComponent } from "expo";
import Constants from "expo-constants";
import * as SecureStore from "expo-secure-store";

import { AppRoot } from "@/AppRoot";
import { deviceServices } from "@/services/deviceServices";
import type { Services } from "@/services/types";

import { createFakePasskeys } from "./fakes/createFakePasskeys";
import { createFakePushGateway } from "./fakes/createFakePushGateway";
import { showCalendarEvents } from "./fakes/showCalendarEvents";
import { registerPushCommands } from "./registerPushCommands";

/** The API has the same host as Metro, whose address on the phone's network is `hostUri`. */
function getApiUrl(): string {
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) throw new Error("expoConfig.hostUri is missing: load this entry from Metro");
  const { hostname } = new URL(`http://${hostUri}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT || 3000}`;
}

const pushGateway = createFakePushGateway();
registerPushCommands(pushGateway);

const services: Services = {
  ...deviceServices,
  apiUrl: getApiUrl(),
  pushGateway,
  // The fake gateway posts no system notification.
  dismissNotifications: async () => {},
  passkeys: createFakePasskeys(SecureStore),
  // expo-calendar loads in Expo Go, but its functions throw there.
  addCalendarEvents: isRunningInExpoGo() ? showCalendarEvents : deviceServices.addCalendarEvents,
};

registerRootComponent(() => <AppRoot services={services} />);
