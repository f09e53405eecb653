import type { Language } from "@meumocho/contracts";
import type { TFunction } from "i18next";
import type { Page } from "playwright-core";

import { DOUBLE_TAP_TIMEOUT_MS } from "../../mobile/src/constants/doubleTap";
import { createI18n } from "../../mobile/src/i18n";
import type { en } from "../../mobile/src/i18n/locales/en";

/** Operates the browser preview by roles and labels, for the scenes and the browser test. */
export interface PreviewDriver {
  page: Page;
  /** The app's translations in the language of `page`, such as `t("auth:signIn.submit")`. */
  t: TFunction<["common", ...(keyof typeof en)[]]>;
  /** Presses the visible control with exactly this accessible name. The default role is `button`. */
  pressControl(
    name: string | RegExp,
    role?: "button" | "tab" | "radio" | "checkbox" | "switch",
  ): Promise<void>;
  fillField(label: string, text: string): Promise<void>;
}

export function createPreviewDriver(page: Page, language: Language): PreviewDriver {
  const pressControl: PreviewDriver["pressControl"] = async (name, role = "button") => {
    // Sheets and dialogs come last in the document, after the screen that they cover.
    const control = page.getByRole(role, { name, exact: true }).last();
    await control.click({ trial: true });
    // The app ignores a quick press at the position of the previous one.
    await page.waitForTimeout(DOUBLE_TAP_TIMEOUT_MS);
    await control.click();
  };

  return {
    page,
    t: createI18n(language).t,
    pressControl,
    fillField: (name, text) => page.getByRole("textbox", { name, exact: true }).last().fill(text),
  };
}

export async function signIn(
  { page, t, fillField, pressControl }: PreviewDriver,
  { email, password }: { email: string; password: string },
): Promise<void> {
  await fillField(t("auth:fields.email"), email);
  await fillField(t("auth:fields.password"), password);
  await pressControl(t("auth:signIn.submit"));
  await page.getByRole("tab", { name: t("tabs.profile") }).waitFor();
}

/** Picks `buffers` from the library, on the editor's media step. */
export async function pickMediaFiles(
  { page, t, pressControl }: PreviewDriver,
  mimeType: string,
  buffers: Buffer[],
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressControl(t("editor:media.sources.library")),
  ]);
  await fileChooser.setFiles(buffers.map((buffer) => ({ name: "media", mimeType, buffer })));
}
