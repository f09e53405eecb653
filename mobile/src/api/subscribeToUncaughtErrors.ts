import type { CrashReporter } from "./crashReporter";

const SEND_TIMEOUT_MS = 2000;

interface HermesRuntime {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
    onHandled(): void;
  }): void;
}

/** React Native tracks rejections in development only, and never tells the global handler. */
function forwardUnhandledRejections(): void {
  const { HermesInternal: hermes } = globalThis as { HermesInternal?: HermesRuntime };
  hermes?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id, error) => ErrorUtils.getGlobalHandler()(error, false),
    onHandled: () => undefined,
  });
}

function sendReportsWithTimeout(crashReporter: CrashReporter): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, SEND_TIMEOUT_MS);
    void crashReporter.sendSavedReports().then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** Reports the errors that no boundary or handler catches. Returns the unsubscribe function. */
export function subscribeToUncaughtErrors(crashReporter: CrashReporter): () => void {
  const defaultHandler = ErrorUtils.getGlobalHandler();

  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    await crashReporter.saveReport(error);
    // After a fatal error the default handler ends the process, and the next launch may crash too.
    await sendReportsWithTimeout(crashReporter);
    defaultHandler(error, isFatal);
  });
  forwardUnhandledRejections();

  return () => ErrorUtils.setGlobalHandler(defaultHandler);
}
