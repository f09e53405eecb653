import type { ExpoConfig } from "expo/config";
import { withAndroidManifest } from "expo/config-plugins";

/** The greatest `versionCode` that Google Play accepts. */
const MAX_BUILD_NUMBER = 2_100_000_000;

export function parseBuildNumber(text: string): number {
  if (!/^[1-9]\d*$/.test(text) || Number(text) > MAX_BUILD_NUMBER) {
    throw new Error(`BUILD_NUMBER must be an integer from 1 to ${MAX_BUILD_NUMBER}, not "${text}"`);
  }
  return Number(text);
}

/** A mod runs only in an Android prebuild, so an iOS build and a bundle export need no key. */
export function withAndroidMapsKeyAssertion(
  config: ExpoConfig,
  androidMapsKey: string | undefined,
): ExpoConfig {
  return withAndroidManifest(config, (modConfig) => {
    if (!androidMapsKey) {
      throw new Error(
        "GOOGLE_MAPS_ANDROID_API_KEY is required: without it, opening a map crashes the app",
      );
    }
    return modConfig;
  });
}
