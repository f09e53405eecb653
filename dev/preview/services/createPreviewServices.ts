import { PushPermissionError } from "@/services/PushPermissionError";
import type { CalendarEvent, CalendarResult, Services, TokenStorage } from "@/services/types";

import { createFakePushGateway } from "../../mobile/fakes/createFakePushGateway";
import { downloadBlob, shareRemoteFile, uploadFile } from "./files";
import { location } from "./location";
import { FakeMapView } from "./map/FakeMapView";
import { extractVideoFrame, hasCachedFile, mediaPicker } from "./mediaPicker";
import { passkeys } from "./passkeys";

const pushGateway = createFakePushGateway();

const REFRESH_TOKEN_KEY = "refreshToken";
const REVOCATION_QUEUE_KEY = "revocationQueue";

const tokenStorage: TokenStorage = {
  getRefreshToken: async () => localStorage.getItem(REFRESH_TOKEN_KEY),
  setRefreshToken: async (refreshToken) => localStorage.setItem(REFRESH_TOKEN_KEY, refreshToken),
  clearRefreshToken: async () => localStorage.removeItem(REFRESH_TOKEN_KEY),
  // AsyncStorage is localStorage in a browser, and sign-out clears it before it sends the queue.
  getRevocationQueue: async () => JSON.parse(sessionStorage.getItem(REVOCATION_QUEUE_KEY) ?? "[]"),
  setRevocationQueue: async (refreshTokens) =>
    sessionStorage.setItem(REVOCATION_QUEUE_KEY, JSON.stringify(refreshTokens)),
};

async function downloadCalendarEvents(events: CalendarEvent[]): Promise<CalendarResult> {
  downloadBlob(new Blob([JSON.stringify(events, null, 2)]), "calendar-events.json");
  return "added";
}

export function createPreviewServices(apiUrl: string): Services {
  return {
    apiUrl,
    tokenStorage,
    pushGateway: {
      ...pushGateway,
      async register() {
        // A screenshot scene sets this key.
        if (localStorage.getItem("isPushBlocked")) throw new PushPermissionError();
        return pushGateway.register();
      },
    },
    passkeys,
    location,
    MapView: FakeMapView,
    mediaPicker,
    uploadFile,
    shareRemoteFile,
    // The browser services write no files and post no system notification.
    clearCachedFiles: () => {},
    hasCachedFile,
    extractVideoFrame,
    dismissNotifications: async () => {},
    addCalendarEvents: downloadCalendarEvents,
  };
}
