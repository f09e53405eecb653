import path from "node:path";

import type { Language } from "@meumocho/contracts";
import type { Browser, Locator, Page } from "playwright-core";

import { TEST_LOGINS } from "../../server/testLogins";
import { createPreviewDriver, signIn } from "../previewDriver";
import type { Scene, SceneContext } from "./scene";
import type { ServerUrls } from "./servers";
import {
  ANIMATION_DURATION_MS,
  applyVariant,
  formatVariant,
  resetVariant,
  SCENE_VIEWPORT,
  type Variant,
} from "./variant";

const OUTPUT_DIRECTORY = "screenshots";
const ACTION_TIMEOUT_MS = 20_000;
/** With `--preview-url`, the first load waits for Metro to build the bundle. */
const LOAD_TIMEOUT_MS = 300_000;

// A paged list keeps a skeleton below the viewport for as long as it has a next page, and a
// button stays busy behind the reauthentication dialog.
const IS_VIEWPORT_LOADED = `[...document.querySelectorAll("[aria-busy=true]")]
  .filter((element) => !element.closest("[aria-hidden=true]"))
  .map((element) => element.getBoundingClientRect())
  .every((box) => box.height === 0 || box.top > innerHeight)`;

async function scrollToSubject(subject: Locator): Promise<void> {
  await subject.evaluate((element) => {
    // Clears the header that floats over Office detail.
    element.style.scrollMarginTop = "96px";
    element.scrollIntoView();
  });
}

function createSceneContext(
  page: Page,
  apiUrl: string,
  scene: Scene,
  language: Language,
  variants: Variant[],
): SceneContext {
  const driver = createPreviewDriver(page, language);
  return {
    ...driver,
    apiUrl,
    async pressControl(name, role) {
      await driver.pressControl(name, role);
      // Acting on a sheet that is still opening would scroll it out of position.
      await page.waitForTimeout(ANIMATION_DURATION_MS);
    },
    async saveScreenshot(name, subject) {
      await subject?.waitFor();
      await page.waitForFunction(IS_VIEWPORT_LOADED);
      for (const variant of variants) {
        await applyVariant(page, variant);
        if (subject) await scrollToSubject(subject);
        const fileName = `${scene.name}.${name}.${formatVariant(variant, language)}.png`;
        const outputPath = path.join(OUTPUT_DIRECTORY, fileName);
        await page.screenshot({ path: outputPath });
        console.log(outputPath);
      }
      await resetVariant(page);
    },
  };
}

/** Returns false if the scene fails, after saving a screenshot named `failure`. */
export async function runScene(
  browser: Browser,
  urls: ServerUrls,
  scene: Scene,
  language: Language,
  variants: Variant[],
): Promise<boolean> {
  const page = await browser.newPage({
    baseURL: urls.previewUrl,
    locale: language,
    timezoneId: "America/Sao_Paulo",
    viewport: SCENE_VIEWPORT,
    deviceScaleFactor: 2,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.setDefaultNavigationTimeout(LOAD_TIMEOUT_MS);
  page.on("pageerror", (error) => console.error(`${scene.name}: ${error.message}`));
  page.on("console", (message) => {
    if (message.type() === "error") console.error(`${scene.name}: ${message.text()}`);
  });

  try {
    const context = createSceneContext(page, urls.apiUrl, scene, language, variants);
    await page.addInitScript(`localStorage.setItem("apiUrl", "${urls.apiUrl}")`);
    await page.goto("/");
    await page.getByRole("heading").first().waitFor();
    if (scene.login) await signIn(context, TEST_LOGINS[scene.login]);
    await scene.run(context);
    return true;
  } catch (error) {
    const outputPath = path.join(OUTPUT_DIRECTORY, `${scene.name}.failure.${language}.png`);
    console.error(`Scene ${scene.name} failed: see ${outputPath}\n`, error);
    await page.screenshot({ path: outputPath });
    return false;
  } finally {
    await page.close();
  }
}
