// Starts the dev server, then Expo in the project that the arguments name. Expo gets the terminal,
// for its QR code and key commands. When either process ends, so does the other.
import { fork, spawn, type ChildProcess } from "node:child_process";
import { createRequire } from "node:module";

const children: ChildProcess[] = [];

function stopChildren(): void {
  for (const child of children.splice(0)) child.kill("SIGTERM");
}

function superviseChild(child: ChildProcess): ChildProcess {
  children.push(child);
  return child.on("exit", (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopChildren();
  });
}

function startExpo(): void {
  const [projectDirectory, ...expoOptions] = process.argv.slice(2);
  const expoCli = createRequire(import.meta.url).resolve("expo/bin/cli");
  const env = {
    // The project uses no Expo account or service, and starts without internet.
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_PUBLIC_API_PORT: process.env.PORT || "3000",
    EXPO_PUBLIC_API_URL: `http://localhost:${process.env.PORT || "3000"}`,
    ...process.env,
  };
  superviseChild(
    spawn(process.execPath, [expoCli, "start", ...expoOptions], {
      // NativeWind reads its configuration from the working directory.
      cwd: projectDirectory,
      env,
      stdio: "inherit",
    }),
  );
}

process.on("SIGINT", stopChildren).on("SIGTERM", stopChildren);
superviseChild(fork("dev/server/main.ts", { stdio: ["ignore", "inherit", "inherit", "ipc"] })).once(
  "message",
  startExpo,
);
