import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";

export const PROJECT_ROOT = path.join(import.meta.dirname, "../../..");

/** `--silent` keeps npm's own warnings out of `stderr`. */
export const NPM_RUN_COMMAND = ["npm", "run", "--silent", "--no-update-notifier"];

const SERVER_COMMAND = [process.execPath, "--import", "tsx", "server/src/main.ts"];
const START_TIMEOUT_MS = 55_000;

/** Runs a command whose environment holds only PATH and `settings`. */
export function spawnProcess(settings, [command, ...commandArguments] = SERVER_COMMAND) {
  const child = spawn(command, commandArguments, {
    cwd: PROJECT_ROOT,
    env: { PATH: process.env.PATH, ...settings },
    stdio: ["ignore", "pipe", "pipe", "ipc"],
  });
  const stdoutLines = createInterface(child.stdout);
  const logLines: string[] = [];
  let stderr = "";
  stdoutLines.on("line", (line) => logLines.push(line));
  child.stderr.on("data", (data) => (stderr += data));
  const exit = once(child, "close").then(([code, signal]) => ({ code, signal, stderr }));

  /** Resolves to the next line of stdout that contains `text`. Rejects if the process exits first. */
  function waitForLogLine(text: string): Promise<string> {
    return new Promise((resolve, reject) => {
      stdoutLines.on("line", (line) => line.includes(text) && resolve(line));
      exit.then(() => reject(new Error(`The process exited before "${text}": ${stderr}`)));
    });
  }

  function sendSignal(signal: NodeJS.Signals) {
    child.kill(signal);
    return exit;
  }

  return { child, exit, logLines, sendSignal, waitForLogLine };
}

/** Starts the production entry, and waits until it listens. */
export async function startServerProcess(settings, command = SERVER_COMMAND) {
  const serverProcess = spawnProcess(settings, command);
  const timer = setTimeout(() => serverProcess.child.kill("SIGKILL"), START_TIMEOUT_MS);
  const logLine = await serverProcess
    .waitForLogLine("server started")
    .finally(() => clearTimeout(timer));
  const { port, metricsPort } = JSON.parse(logLine);
  return {
    ...serverProcess,
    url: `http://127.0.0.1:${port}`,
    metricsUrl: `http://127.0.0.1:${metricsPort}/metrics`,
  };
}
