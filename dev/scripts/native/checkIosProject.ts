import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

const { default: plist }: typeof import("@expo/plist") = createRequire(import.meta.url)(
  "@expo/plist",
);

const EXPECTED_PERMISSION_KEYS = [
  "NSCalendarsUsageDescription",
  "NSCalendarsWriteOnlyAccessUsageDescription",
  "NSCameraUsageDescription",
  "NSFaceIDUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSMicrophoneUsageDescription",
  "NSMotionUsageDescription",
  "NSPhotoLibraryUsageDescription",
];
// expo-dev-client adds this key, and a build phase that removes it from release builds.
const DEBUG_ONLY_KEY = "NSLocalNetworkUsageDescription";

const EXPECTED_DATA_TYPES = [
  "Name",
  "EmailAddress",
  "PhoneNumber",
  "PhysicalAddress",
  "PurchaseHistory",
  "OtherFinancialInfo",
  "PreciseLocation",
  "PhotosorVideos",
  "OtherUserContent",
  "CrashData",
  "UserID",
  "DeviceID",
  "OtherDataTypes",
];

function readPlist(appDirectory: string, fileName: string): Record<string, unknown> {
  // The parser's objects have no prototype, which a strict comparison would report.
  return structuredClone(plist.parse(readFileSync(path.join(appDirectory, fileName), "utf8")));
}

function readPermissionTexts(appDirectory: string, language: string): Record<string, string> {
  const filePath = path.join(appDirectory, `Supporting/${language}.lproj/InfoPlist.strings`);
  const entries = readFileSync(filePath, "utf8").matchAll(/^(\w+) = "(.*)";$/gm);
  return Object.fromEntries([...entries].map(([, key, text]) => [key, text]));
}

function checkPermissionTexts(appDirectory: string): void {
  const info = readPlist(appDirectory, "Info.plist");
  const keys = Object.keys(info).filter(
    (key) => key.endsWith("UsageDescription") && key !== DEBUG_ONLY_KEY,
  );
  assert.deepEqual(keys.sort(), EXPECTED_PERMISSION_KEYS);

  const portugueseTexts = readPermissionTexts(appDirectory, "pt-BR");
  const englishTexts = readPermissionTexts(appDirectory, "en");
  for (const key of keys) {
    assert(portugueseTexts[key]?.startsWith("O Meu Mocho "), `${key} has no Portuguese text`);
    assert(englishTexts[key]?.startsWith("Meu Mocho "), `${key} has no English text`);
    assert.equal(info[key], portugueseTexts[key]);
  }
}

function checkPrivacyManifest(appDirectory: string): void {
  const manifest = readPlist(appDirectory, "PrivacyInfo.xcprivacy");
  assert.equal(manifest.NSPrivacyTracking, false);
  assert.deepEqual(
    manifest.NSPrivacyCollectedDataTypes,
    EXPECTED_DATA_TYPES.map((dataType) => ({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
      NSPrivacyCollectedDataTypeLinked: true,
      NSPrivacyCollectedDataTypeTracking: false,
      NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
    })),
  );
}

/** The scene delegate must start React Native, or the app launches to a black screen. */
function checkSceneLifecycle(appDirectory: string): void {
  const sceneManifest = readPlist(appDirectory, "Info.plist").UIApplicationSceneManifest;
  assert.match(
    JSON.stringify(sceneManifest),
    /"UISceneDelegateClassName":"EXExpoAppSceneDelegate"/,
  );
  const appDelegate = readFileSync(path.join(appDirectory, "AppDelegate.swift"), "utf8");
  assert.match(appDelegate, /ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(appDelegate, /startReactNative/);
  // The react-native-maps plugin edits the same function.
  assert.match(appDelegate, /GMSServices\.provideAPIKey\("ios-maps-key"\)/);
}

export function checkIosProject(projectDirectory: string): void {
  const appDirectory = path.join(projectDirectory, "ios/MeuMocho");
  checkPermissionTexts(appDirectory);
  checkPrivacyManifest(appDirectory);
  checkSceneLifecycle(appDirectory);
  assert.equal(readPlist(appDirectory, "Info.plist").CFBundleVersion, "42");
  assert.equal(readPlist(appDirectory, "Info.plist").GMSApiKey, "ios-maps-key");
  assert.deepEqual(readPlist(appDirectory, "MeuMocho.entitlements"), {
    "aps-environment": "development",
    "com.apple.developer.associated-domains": [
      "webcredentials:meumocho.invalid",
      "applinks:api.meumocho.invalid",
    ],
  });
}
