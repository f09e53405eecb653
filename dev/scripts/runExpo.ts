import { execFileSync } from "node:child_process";
import { createRequire } from "node:module";
import path from "node:path";

export const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, "../..");
export const MOBILE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, "mobile");

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve("expo/bin/cli");

/** Runs the Expo CLI offline and without `.env` files. Its output appears only if it fails. */
export function runExpo(
  projectDirectory: string,
  args: string[],
  settings: Record<string, string>,
): void {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      CI: "1",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_NO_DOTENV: "1",
      ...settings,
    },
    encoding: "utf8",
    stdio: "pipe",
  });
}
