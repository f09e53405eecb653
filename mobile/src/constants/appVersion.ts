import { version } from "../../package.json";

/** The Expo configuration takes the store version from the same field. */
export const APP_VERSION = version;
