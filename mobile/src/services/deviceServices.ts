import { addCalendarEvents } from "./calendar";
import { clearCachedFiles, hasCachedFile, shareRemoteFile, uploadFile } from "./files";
import { location } from "./location";
import { MapView } from "./map/MapView";
import { mediaPicker } from "./mediaPicker";
import { tokenStorage } from "./tokenStorage";
import type { Services } from "./types";
import { extractVideoFrame } from "./videoFrame";

/** The services that need no server address, push credentials or associated domain. */
export const deviceServices: Omit<
  Services,
  "apiUrl" | "pushGateway" | "dismissNotifications" | "passkeys"
> = {
  tokenStorage,
  location,
  MapView,
  mediaPicker,
  uploadFile,
  shareRemoteFile,
  hasCachedFile,
  clearCachedFiles,
  extractVideoFrame,
  addCalendarEvents,
};
