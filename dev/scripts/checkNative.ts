// Generates the native projects in a temporary directory, and checks what the stores will review.
import assert from "node:assert/strict";
import { cpSync, mkdtempSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { checkAndroidProject } from "./native/checkAndroidProject";
import { checkIosProject } from "./native/checkIosProject";
import { MOBILE_DIRECTORY, REPOSITORY_DIRECTORY, runExpo } from "./runExpo";

const PREBUILD_INPUTS = ["app.config.ts", "package.json", "assets", "config", "src/tokens"];

const workspaceDirectory = mkdtempSync(path.join(tmpdir(), "meumocho-native-"));
const projectDirectory = path.join(workspaceDirectory, "mobile");

function runPrebuild(platform: string, overrides: Record<string, string> = {}): void {
  runExpo(projectDirectory, ["prebuild", "--no-install", "--platform", platform], {
    BUILD_NUMBER: "42",
    EXPO_PUBLIC_API_URL: "https://api.meumocho.invalid",
    GOOGLE_MAPS_IOS_API_KEY: "ios-maps-key",
    GOOGLE_MAPS_ANDROID_API_KEY: "android-maps-key",
    PASSKEY_DOMAIN: "meumocho.invalid",
    ...overrides,
  });
}

try {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(MOBILE_DIRECTORY, input), path.join(projectDirectory, input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(REPOSITORY_DIRECTORY, "node_modules"),
    path.join(workspaceDirectory, "node_modules"),
    "junction",
  );

  runPrebuild("all");
  checkIosProject(projectDirectory);
  await checkAndroidProject(projectDirectory);
  assert.throws(
    () => runPrebuild("android", { GOOGLE_MAPS_ANDROID_API_KEY: "" }),
    /GOOGLE_MAPS_ANDROID_API_KEY is required/,
  );
  assert.throws(
    () => runPrebuild("android", { BUILD_NUMBER: "1.2" }),
    /BUILD_NUMBER must be an integer/,
  );
  console.log("The iOS and Android projects have the expected permissions, texts, keys and links.");
} finally {
  rmSync(workspaceDirectory, { recursive: true, force: true });
}
