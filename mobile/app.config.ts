// Expo transpiles only this file. The hook lets it import other TypeScript files.
import "tsx/cjs";

import { createExpoConfig } from "./config/createExpoConfig";

export default createExpoConfig({
  assetsDirectory: "./assets",
  iosMapsKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
  androidMapsKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
  passkeyDomain: process.env.PASSKEY_DOMAIN,
  googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
});
