// Generates the native projects in a temporary directory, and checks what the stores will review.
import { cpSync, mkdtempSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { checkAndroidProject } from "./native/checkAndroidProject";
import { checkIosProject } from "./native/checkIosProject";
import { MOBILE_DIRECTORY, REPOSITORY_DIRECTORY, runExpo } from "./runExpo";

const PREBUILD_INPUTS = ["app.config.ts", "package.json", "assets", "config", "src/tokens"];

const workspaceDirectory = mkdtempSync(path.join(tmpdir(), "meumocho-native-"));
const projectDirectory = path.join(workspaceDirectory, "mobile");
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
  runExpo(projectDirectory, ["prebuild", "--no-install"], {
    GOOGLE_MAPS_IOS_API_KEY: "ios-maps-key",
    GOOGLE_MAPS_ANDROID_API_KEY: "android-maps-key",
    PASSKEY_DOMAIN: "meumocho.invalid",
  });

  checkIosProject(projectDirectory);
  await checkAndroidProject(projectDirectory);
  console.log("The iOS and Android projects have the expected permissions, texts and keys.");
} finally {
  rmSync(workspaceDirectory, { recursive: true, force: true });
}
