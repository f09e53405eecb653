// Expo transpiles only this file. The hook lets it import other TypeScript files.
import "tsx/cjs";

import { createExpoConfig } from "../../mobile/config/createExpoConfig";

const config = createExpoConfig({
  assetsDirectory: "../../mobile/assets",
  // An Android development build crashes without a key, and shows a blank map with an invalid one.
  androidMapsKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY || "missing-key",
});

// Route types are generated in mobile/, where the routes are.
export default { ...config, experiments: { ...config.experiments, typedRoutes: false } };
