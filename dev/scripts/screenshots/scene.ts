import type { Locator } from "playwright-core";

import type { TEST_LOGINS } from "../../server/testLogins";
import type { PreviewDriver } from "../previewDriver";

export interface SceneContext extends PreviewDriver {
  /** For set-up that no screen offers, such as the `/dev` routes. */
  apiUrl: string;
  /**
   * Waits until nothing is loading, then saves `<scene>.<name>.<variant>.png` for each variant.
   * `subject` is scrolled to the top in each, because its position depends on the variant.
   */
  saveScreenshot(name: string, subject?: Locator): Promise<void>;
}

/** A short path through the app, from a fresh launch. */
export interface Scene {
  /** Starts with its domain, so that a prefix selects the domain's scenes. */
  name: string;
  /** Signs in first. Without it the scene starts on Sign in. */
  login?: keyof typeof TEST_LOGINS;
  run(context: SceneContext): Promise<void>;
}
