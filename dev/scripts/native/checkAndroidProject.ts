import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

import { SHARED_OFFICE_PATH_PREFIX } from "@meumocho/contracts";
import configPlugins, { type AndroidManifest } from "expo/config-plugins.js";

import { MOBILE_DIRECTORY } from "../runExpo";

const { Manifest } = configPlugins.AndroidConfig;
const AUTOLINKING_CLI_PATH = createRequire(import.meta.url).resolve("expo/bin/autolinking");
const MANIFEST_PATH = "src/main/AndroidManifest.xml";

const EXPECTED_PERMISSIONS = [
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "ACCESS_NETWORK_STATE",
  "ACCESS_WIFI_STATE", // NetInfo
  "CAMERA",
  "INTERNET",
  "POST_NOTIFICATIONS",
  "READ_CALENDAR", // Finds the calendar to write to
  "VIBRATE", // Haptics
  "WRITE_CALENDAR",
  "WRITE_EXTERNAL_STORAGE", // The camera, before Android 10
].map((name) => `android.permission.${name}`);

interface ExpoModules {
  modules: { projects?: { sourceDir: string }[] }[];
}

interface ReactNativeModules {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

function runAutolinking<Output>(command: string): Output {
  const args = [AUTOLINKING_CLI_PATH, command, "--platform", "android", "--json"];
  return JSON.parse(
    execFileSync(process.execPath, args, { cwd: MOBILE_DIRECTORY, encoding: "utf8" }),
  );
}

/** Omits the manifests of Maven dependencies, which only a Gradle build resolves. */
function listLibraryManifestPaths(): string[] {
  const { modules } = runAutolinking<ExpoModules>("resolve");
  const { dependencies } = runAutolinking<ReactNativeModules>("react-native-config");
  const projects = [
    ...modules.flatMap((expoModule) => expoModule.projects ?? []),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
  ];
  return projects.map(({ sourceDir }) => path.join(sourceDir, MANIFEST_PATH)).filter(existsSync);
}

function mergePermissions(manifests: AndroidManifest[]): string[] {
  const entries = manifests.flatMap(({ manifest }) => manifest["uses-permission"] ?? []);
  const names = new Set(entries.map((entry) => entry.$["android:name"]));
  for (const entry of entries) {
    if (entry.$["tools:node"] === "remove") names.delete(entry.$["android:name"]);
  }
  return [...names].sort();
}

/** A wider intent filter would open the provider's return URLs in the app, not the browser. */
function checkAppLinks(manifest: AndroidManifest): void {
  const filters = Manifest.getMainActivityOrThrow(manifest)["intent-filter"] ?? [];
  const webFilters = filters.filter(({ data }) =>
    data?.some(({ $ }) => $["android:scheme"] === "https"),
  );
  const toElements = (...names: string[]): object[] =>
    names.map((name) => ({ $: { "android:name": `android.intent.${name}` } }));
  assert.deepEqual(structuredClone(webFilters), [
    {
      $: { "android:autoVerify": "true", "data-generated": "true" },
      action: toElements("action.VIEW"),
      category: toElements("category.BROWSABLE", "category.DEFAULT"),
      data: [
        {
          $: {
            "android:scheme": "https",
            "android:host": "api.meumocho.invalid",
            "android:pathPrefix": SHARED_OFFICE_PATH_PREFIX,
          },
        },
      ],
    },
  ]);
}

export async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const appManifest = await Manifest.readAndroidManifestAsync(
    path.join(projectDirectory, "android/app", MANIFEST_PATH),
  );
  const libraryManifests = await Promise.all(
    listLibraryManifestPaths().map(Manifest.readAndroidManifestAsync),
  );

  assert.deepEqual(mergePermissions([appManifest, ...libraryManifests]), EXPECTED_PERMISSIONS);
  assert.equal(Manifest.getMainApplicationOrThrow(appManifest).$["android:allowBackup"], "false");
  assert.equal(
    Manifest.getMainApplicationMetaDataValue(appManifest, "com.google.android.geo.API_KEY"),
    "android-maps-key",
  );
  checkAppLinks(appManifest);
  const buildScript = readFileSync(path.join(projectDirectory, "android/app/build.gradle"), "utf8");
  assert.match(buildScript, /^\s*versionCode 42$/m);
}
