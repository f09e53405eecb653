import type {
  CalendarEvent,
  Coordinates,
  LocationService,
  PermissionStatus,
  Services,
  TokenStorage,
} from "@/services/types";

import { createFakePasskeys } from "../../../../dev/mobile/fakes/createFakePasskeys";
import { createFakePushGateway } from "../../../../dev/mobile/fakes/createFakePushGateway";
import { createFakeFiles } from "./createFakeFiles";
import { createFakeNetwork } from "./createFakeNetwork";
import { FakeMapView } from "./FakeMapView";

export interface LocationState {
  permission: PermissionStatus;
  /** The user's answer when an undetermined permission is requested. */
  promptAnswer: PermissionStatus;
  /** Null makes `getCurrentPosition` reject. */
  position: Coordinates | null;
}

export interface DeviceOptions {
  location?: Partial<LocationState>;
  /** Replaces whole services. To change one call, use `jest.spyOn` on `device.services`. */
  services?: Partial<Services>;
}

const DEFAULT_LOCATION: LocationState = {
  permission: "undetermined",
  promptAnswer: "granted",
  // Avenida Paulista, São Paulo.
  position: { lat: -23.5614, lng: -46.6559 },
};

function createFakeTokenStorage(): TokenStorage {
  let storedToken: string | null = null;
  let revocationQueue: string[] = [];
  return {
    getRefreshToken: async () => storedToken,
    async setRefreshToken(refreshToken) {
      storedToken = refreshToken;
    },
    async clearRefreshToken() {
      storedToken = null;
    },
    getRevocationQueue: async () => revocationQueue,
    async setRevocationQueue(refreshTokens) {
      revocationQueue = refreshTokens;
    },
  };
}

function createFakeLocation(state: LocationState): LocationService {
  return {
    getPermissionStatus: async () => state.permission,
    async requestPermission() {
      if (state.permission === "undetermined") state.permission = state.promptAnswer;
      return state.permission;
    },
    async getCurrentPosition() {
      if (state.permission === "granted" && state.position) return state.position;
      throw new Error(`No position in location state ${JSON.stringify(state)}`);
    },
  };
}

/** The fake services of one phone, with the controls and state that a test uses. */
export function createFakeDevice(apiUrl: string, options: DeviceOptions) {
  const network = createFakeNetwork();
  const { fileServices, ...fileControls } = createFakeFiles(network.httpAdapter);
  const pushGateway = createFakePushGateway();
  const location = { ...DEFAULT_LOCATION, ...options.location };
  const calendarEvents: CalendarEvent[] = [];
  const passkeyStorage = new Map<string, string>();

  const services: Services = {
    apiUrl,
    httpAdapter: network.httpAdapter,
    tokenStorage: createFakeTokenStorage(),
    pushGateway,
    dismissNotifications: jest.fn(async () => {}),
    passkeys: createFakePasskeys({
      getItem: (key) => passkeyStorage.get(key) ?? null,
      setItem: (key, value) => passkeyStorage.set(key, value),
    }),
    location: createFakeLocation(location),
    MapView: FakeMapView,
    async addCalendarEvents(events) {
      calendarEvents.push(...events);
      return "added";
    },
    ...fileServices,
    ...options.services,
  };

  return { services, network, pushGateway, location, calendarEvents, ...fileControls };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
