import type { TFunction } from "i18next";
import type { Page } from "playwright-core";

import type { en } from "../../../mobile/src/i18n/locales/en";
import type { TEST_LOGINS } from "../../server/testLogins";

export interface SceneContext {
  page: Page;
  /** The app's translations in the language of this run, such as `t("auth:signIn.submit")`. */
  t: TFunction<["common", ...(keyof typeof en)[]]>;
  /** For set-up that no screen offers, such as the `/dev` routes. */
  apiUrl: string;
  /** Presses the visible control with exactly this accessible name. The default role is `button`. */
  pressControl(
    name: string | RegExp,
    role?: "button" | "tab" | "radio" | "checkbox",
  ): Promise<void>;
  fillField(label: string, text: string): Promise<void>;
  /** Waits until nothing is loading, then saves `<scene>.<name>.<variant>.png`. */
  saveScreenshot(name: string): Promise<void>;
}

/** A short path through the app, from a fresh launch. */
export interface Scene {
  /** Starts with its domain, so that a prefix selects the domain's scenes. */
  name: string;
  /** Signs in first. Without it the scene starts on Sign in. */
  login?: keyof typeof TEST_LOGINS;
  run(context: SceneContext): Promise<void>;
}
