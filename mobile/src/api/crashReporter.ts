import { crashReportSchema, endpoints, type CrashReport } from "@meumocho/contracts";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";

import { APP_VERSION } from "@/constants/appVersion";
import { useSessionStore } from "@/stores/sessionStore";

import type { HttpClient } from "./httpClient";
import type { SessionManager } from "./sessionManager";

/** Sign-out deletes these keys, so a report is never attributed to the next account. */
const REPORT_KEY_PREFIX = "crashReport:";

/** No method rejects. */
export interface CrashReporter {
  saveReport(error: unknown): Promise<void>;
  /** A report that cannot be sent stays saved for the next call. */
  sendSavedReports(): Promise<void>;
}

function buildReport(error: unknown): CrashReport {
  return crashReportSchema.parse({
    message: String(error),
    stack: error instanceof Error ? error.stack : undefined,
    appVersion: APP_VERSION,
    platform: Platform.OS,
  });
}

/** The message is the key, so an error that repeats while offline is saved once. */
async function writeReport(error: unknown): Promise<void> {
  const report = buildReport(error);
  await AsyncStorage.setItem(REPORT_KEY_PREFIX + report.message, JSON.stringify(report));
}

export function createCrashReporter(
  httpClient: HttpClient,
  sessionManager: SessionManager,
): CrashReporter {
  let lastFlush = Promise.resolve();

  function sendReport(body: CrashReport): Promise<void> {
    const isSignedIn = useSessionStore.getState().user !== null;
    if (!isSignedIn) return httpClient.sendRequest(endpoints.reportCrash, { body });

    return sessionManager.runAuthorized(async (headers) => {
      // reportCrash treats an expired token as anonymous. This call gets the 401 that refreshes it.
      await httpClient.sendRequest(endpoints.getCurrentUser, { headers });
      await httpClient.sendRequest(endpoints.reportCrash, { headers, body });
    });
  }

  async function flushReports(): Promise<void> {
    const keys = await AsyncStorage.getAllKeys();
    for (const reportKey of keys.filter((key) => key.startsWith(REPORT_KEY_PREFIX))) {
      const json = await AsyncStorage.getItem(reportKey);
      if (json !== null) await sendReport(JSON.parse(json));
      await AsyncStorage.removeItem(reportKey);
    }
  }

  return {
    saveReport: (error) => writeReport(error).catch(() => undefined),
    sendSavedReports() {
      // Flushes run in series, so that two of them never send the same report.
      lastFlush = lastFlush.then(flushReports).catch(() => undefined);
      return lastFlush;
    },
  };
}
