import { APP_VERSION_HEADER, endpoints, type Problem } from "@meumocho/contracts";
import type { RequestHandler } from "express";

import type { Config } from "../config";
import { ProblemError } from "./problem";

const PLAY_STORE_URL = "https://play.google.com/store/apps/details?id=br.com.meumocho.app";
/** An outdated app must still be able to end its session and report a crash. */
const EXEMPT_PATHS: string[] = [endpoints.logOut.path, endpoints.reportCrash.path];

/** Numeric collation compares each run of digits as a number, so 0.9.0 is below 0.10.0. */
const versionCollator = new Intl.Collator("en", { numeric: true });

export function buildStoreUrls({ APPLE_APP_ID }: Config): NonNullable<Problem["storeUrls"]> {
  return {
    android: PLAY_STORE_URL,
    ios: APPLE_APP_ID ? `https://apps.apple.com/app/id${APPLE_APP_ID}` : null,
  };
}

/** Answers 426 if `x-app-version` is below `MIN_APP_VERSION`. A request without it is served. */
export function createAppVersionGuard(config: Config): RequestHandler {
  return (request, _response, next) => {
    const appVersion = request.get(APP_VERSION_HEADER);
    if (
      appVersion &&
      versionCollator.compare(appVersion, config.MIN_APP_VERSION) < 0 &&
      !EXEMPT_PATHS.includes(request.path)
    ) {
      throw new ProblemError(
        "app_update_required",
        `${APP_VERSION_HEADER} must be at least ${config.MIN_APP_VERSION}`,
        { storeUrls: buildStoreUrls(config) },
      );
    }
    next();
  };
}
