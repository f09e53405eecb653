import type { CrashReporter } from "@/api/crashReporter";

/** Reports the errors that no boundary or handler catches. Returns the unsubscribe function. */
export function subscribeToUncaughtErrors(crashReporter: CrashReporter): () => void {
  const defaultHandler = ErrorUtils.getGlobalHandler();

  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    // After a fatal error the default handler ends the process, and the next launch sends the report.
    await crashReporter.saveReport(error);
    defaultHandler(error, isFatal);
    if (!isFatal) await crashReporter.sendSavedReports();
  });
  return () => ErrorUtils.setGlobalHandler(defaultHandler);
}
