import type { ExpoConfig } from "expo/config";

import { version } from "../package.json";
import { COLORS } from "../src/tokens/colors";
import { PERMISSION_TEXTS } from "./permissionTexts";
import { PRIVACY_MANIFEST } from "./privacyManifest";

const APPLICATION_ID = "br.com.meumocho.app";

// Expo's template and the libraries declare these, and the app does not use them.
const BLOCKED_ANDROID_PERMISSIONS = [
  "READ_EXTERNAL_STORAGE",
  "RECEIVE_BOOT_COMPLETED",
  "RECORD_AUDIO",
  "SYSTEM_ALERT_WINDOW",
  "USE_BIOMETRIC",
  "USE_FINGERPRINT",
];

interface BuildSettings {
  /** `mobile/assets`, relative to the Expo project. */
  assetsDirectory: string;
  /** Android's `versionCode` and iOS's `CFBundleVersion`. Each store upload needs a greater one. */
  buildNumber?: number;
  iosMapsKey?: string;
  androidMapsKey?: string;
  /** The API's host, whose links to a shared office open the app. */
  linkDomain?: string;
  /** The host that serves the `.well-known` association files for passkeys. */
  passkeyDomain?: string;
  /** Path of `google-services.json`. Without it, Android has no push token. */
  googleServicesFile?: string;
}

function createPlugins({
  assetsDirectory,
  iosMapsKey,
  androidMapsKey,
}: BuildSettings): ExpoConfig["plugins"] {
  return [
    "expo-router",
    // A build made with Xcode 27 crashes at launch without the UIScene lifecycle.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    ["expo-calendar", { writeOnlyAccess: true, remindersPermission: false }],
    ["expo-dev-client", { addGeneratedScheme: false }],
    "expo-image-picker",
    ["expo-localization", { supportedLocales: { ios: Object.keys(PERMISSION_TEXTS) } }],
    [
      "expo-location",
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
      },
    ],
    [
      "expo-notifications",
      {
        icon: `${assetsDirectory}/notification-icon.png`,
        color: COLORS.light["brand-fill"],
        defaultChannel: "default",
      },
    ],
    "expo-secure-store",
    [
      "expo-splash-screen",
      {
        image: `${assetsDirectory}/splash-icon.png`,
        imageWidth: 160,
        backgroundColor: COLORS.light.page,
        dark: { image: `${assetsDirectory}/splash-icon.png`, backgroundColor: COLORS.dark.page },
      },
    ],
    [
      "react-native-maps",
      { iosGoogleMapsApiKey: iosMapsKey, androidGoogleMapsApiKey: androidMapsKey },
    ],
  ];
}

function createIntentFilters(host: string): NonNullable<ExpoConfig["android"]>["intentFilters"] {
  return [
    {
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: { scheme: "https", host, pathPrefix: "/share/offices/" },
    },
  ];
}

export function createExpoConfig(settings: BuildSettings): ExpoConfig {
  const { assetsDirectory, buildNumber = 1, linkDomain, passkeyDomain } = settings;
  return {
    name: "Meu Mocho",
    slug: "meumocho",
    scheme: "meumocho",
    version,
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    primaryColor: COLORS.light["brand-fill"],
    icon: `${assetsDirectory}/icon.png`,
    locales: { "pt-BR": { ios: PERMISSION_TEXTS["pt-BR"] }, en: { ios: PERMISSION_TEXTS.en } },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: String(buildNumber),
      associatedDomains: [
        ...(passkeyDomain ? [`webcredentials:${passkeyDomain}`] : []),
        ...(linkDomain ? [`applinks:${linkDomain}`] : []),
      ],
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleDevelopmentRegion: "pt-BR", ...PERMISSION_TEXTS["pt-BR"] },
      privacyManifests: PRIVACY_MANIFEST,
    },
    android: {
      package: APPLICATION_ID,
      versionCode: buildNumber,
      // The offline cache holds addresses and contact details.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assetsDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetsDirectory}/adaptive-icon.png`,
        backgroundColor: COLORS.light["brand-fill"],
      },
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
      intentFilters: linkDomain ? createIntentFilters(linkDomain) : undefined,
      googleServicesFile: settings.googleServicesFile,
    },
    plugins: createPlugins(settings),
    experiments: { typedRoutes: true, reactCompiler: true },
    extra: { hasIosMapsKey: Boolean(settings.iosMapsKey) },
  };
}
