// Expo transpiles only this file. The hook lets it import other TypeScript files.
import "tsx/cjs";

import { createExpoConfig } from "./config/createExpoConfig";
import { parseBuildNumber, withAndroidMapsKeyAssertion } from "./config/releaseSettings";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const androidMapsKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

const config = createExpoConfig({
  assetsDirectory: "./assets",
  buildNumber: parseBuildNumber(process.env.BUILD_NUMBER || "1"),
  iosMapsKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
  androidMapsKey,
  linkDomain: apiUrl && new URL(apiUrl).hostname,
  passkeyDomain: process.env.PASSKEY_DOMAIN,
  googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
});

export default withAndroidMapsKeyAssertion(config, androidMapsKey);
