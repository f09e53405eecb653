import type { Slot } from "@meumocho/contracts";
import type { AxiosAdapter } from "axios";
import type { ComponentType, Ref } from "react";
import type { StyleProp, ViewStyle } from "react-native";

/** The app's device dependencies, which the entry point passes to `AppRoot`. */
export interface Services {
  /** Origin of the API, without a trailing slash. */
  apiUrl: string;
  /** Replaces axios's default transport. */
  httpAdapter?: AxiosAdapter;
  tokenStorage: TokenStorage;
  pushGateway: PushGateway;
  passkeys: PasskeyService;
  location: LocationService;
  MapView: ComponentType<MapViewProps>;
  mediaPicker: MediaPicker;
  /** Resolves for every HTTP status. Rejects on a network failure or an abort. */
  uploadFile(request: UploadRequest): Promise<TransferResponse>;
  /** Opens the share sheet on status 200 only. Rejects on a network failure. */
  shareRemoteFile(request: ShareRequest): Promise<TransferResponse>;
  /** Deletes shared downloads and picked media from the cache. Call it on sign-out. */
  clearCachedFiles(): void;
  /** False once the system has purged a picked file from the cache, as it may between launches. */
  hasCachedFile(fileUri: string): boolean;
  /** Saves the first frame of the video at `videoUrl` as a JPEG, and returns the file's URI. */
  extractVideoFrame(videoUrl: string): Promise<string>;
  /** Removes the delivered pushes from the notification centre. Call it on sign-out. */
  dismissNotifications(): Promise<void>;
  /** Has write-only access on iOS, so it cannot detect an event that was added before. */
  addCalendarEvents(events: CalendarEvent[]): Promise<CalendarResult>;
}

export interface TokenStorage {
  getRefreshToken(): Promise<string | null>;
  setRefreshToken(refreshToken: string): Promise<void>;
  clearRefreshToken(): Promise<void>;
  /** The refresh tokens of sign-outs that have not reached the server yet. */
  getRevocationQueue(): Promise<string[]>;
  setRevocationQueue(refreshTokens: string[]): Promise<void>;
}

export interface PushGateway {
  /** Resolves with the pushId, or rejects when push is unavailable. Only its first call prompts. */
  register(): Promise<string>;
  /** Also delivers the tapped message that launched the app. Returns the unsubscribe function. */
  onMessage(callback: (message: PushMessage) => void): () => void;
}

export interface PushMessage {
  /** False for a message that arrived while the app was in the foreground. */
  wasTapped: boolean;
  bookingId: string | null;
  /** Set for a `slot_available` notification. */
  availableSlot?: Slot & { officeId: string };
}

/** WebAuthn options or a credential in JSON form, which the app relays without reading. */
export type WebAuthnJson = Record<string, unknown>;

export type PasskeyResult =
  | { status: "completed"; credential: WebAuthnJson }
  | { status: "cancelled" | "biometrics_unavailable" };

export interface PasskeyService {
  isSupported(): boolean;
  createCredential(options: WebAuthnJson): Promise<PasskeyResult>;
  getCredential(options: WebAuthnJson): Promise<PasskeyResult>;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export type PermissionStatus = "undetermined" | "granted" | "denied";

export interface LocationService {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Rejects when location is switched off or no fix arrives before the timeout. */
  getCurrentPosition(): Promise<Coordinates>;
}

/** A centre, and the visible span in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

export interface MapBounds {
  north: number;
  south: number;
  east: number;
  west: number;
}

export interface MapMarker extends Coordinates {
  id: string;
  /** Short text drawn on the marker, such as a price. */
  label: string;
  accessibilityLabel: string;
  isSelected: boolean;
}

export interface MapViewHandle {
  /** Recentres the map without calling `onUserMove`. */
  moveToRegion(region: MapRegion): void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  /** Defaults to `flex: 1`. */
  style?: StyleProp<ViewStyle>;
  accessibilityLabel: string;
  initialRegion: MapRegion;
  isDark: boolean;
  markers?: MapMarker[];
  /** A pin that the user drags after a long press. */
  pin?: Coordinates | null;
  onMarkerPress?: (markerId: string) => void;
  onMapPress?: (coordinates: Coordinates) => void;
  onPinDragEnd?: (coordinates: Coordinates) => void;
  /** Called with the visible bounds after the user pans or zooms. */
  onUserMove?: (bounds: MapBounds) => void;
}

export interface PickedMedia {
  kind: "photo" | "video";
  uri: string;
  mimeType: string;
  sizeBytes: number;
  /** Not rounded. Null for a photo. */
  durationSec: number | null;
}

export type MediaPickResult =
  | { status: "picked"; items: PickedMedia[] }
  | { status: "cancelled" }
  | { status: "permission_denied" };

/** Photos come back as compressed JPEG, whatever their original format. */
export interface MediaPicker {
  captureWithCamera(kind: PickedMedia["kind"]): Promise<MediaPickResult>;
  /** The file browser of older Android versions can return more than `selectionLimit` items. */
  pickFromLibrary(selectionLimit: number): Promise<MediaPickResult>;
  /** Returns, once, the result of a pick during which Android killed the app. Otherwise `cancelled`. */
  takeInterruptedResult(): Promise<MediaPickResult>;
}

/** A multipart POST with the file in the field `file`. */
export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  fileUri: string;
  mimeType: string;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface ShareRequest {
  url: string;
  headers: Record<string, string>;
  /** With its extension, and without a directory. */
  fileName: string;
  mimeType: string;
}

export interface TransferResponse {
  status: number;
  /** The response text. Empty for a file that was shared. */
  body: string;
}

export interface CalendarEvent {
  title: string;
  startsAt: Date;
  endsAt: Date;
  /** IANA name, such as `America/Manaus`. */
  timeZone: string;
  location: string;
  notes: string;
}

export type CalendarResult = "added" | "permission_denied" | "no_calendar";
