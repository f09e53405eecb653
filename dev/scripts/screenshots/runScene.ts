import path from "node:path";

import type { Language } from "@meumocho/contracts";
import type { Browser, Page } from "playwright-core";

import { TEST_LOGINS } from "../../server/testLogins";
import { createPreviewDriver, signIn } from "../previewDriver";
import type { Scene, SceneContext } from "./scene";
import type { ServerUrls } from "./servers";

const OUTPUT_DIRECTORY = "screenshots";
const ANIMATION_DURATION_MS = 600;
const ACTION_TIMEOUT_MS = 20_000;
/** The first load waits for Metro to build the bundle. */
const LOAD_TIMEOUT_MS = 300_000;

// A paged list keeps a skeleton below the viewport for as long as it has a next page, and a
// button stays busy behind the reauthentication dialog.
const IS_VIEWPORT_LOADED = `[...document.querySelectorAll("[aria-busy=true]")]
  .filter((element) => !element.closest("[aria-hidden=true]"))
  .map((element) => element.getBoundingClientRect())
  .every((box) => box.height === 0 || box.top > innerHeight)`;

export interface Variant {
  theme: "light" | "dark";
  language: Language;
  viewport: { width: number; height: number };
}

function getOutputPath(scene: Scene, name: string, { theme, language, viewport }: Variant): string {
  return path.join(
    OUTPUT_DIRECTORY,
    `${scene.name}.${name}.${theme}.${language}.${viewport.width}.png`,
  );
}

function createSceneContext(
  page: Page,
  scene: Scene,
  variant: Variant,
  apiUrl: string,
): SceneContext {
  const driver = createPreviewDriver(page, variant.language);
  return {
    ...driver,
    apiUrl,
    async pressControl(name, role) {
      await driver.pressControl(name, role);
      // Acting on a sheet that is still opening would scroll it out of position.
      await page.waitForTimeout(ANIMATION_DURATION_MS);
    },
    async saveScreenshot(name) {
      await page.waitForFunction(IS_VIEWPORT_LOADED);
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      const outputPath = getOutputPath(scene, name, variant);
      await page.screenshot({ path: outputPath });
      console.log(outputPath);
    },
  };
}

/** Returns false if the scene fails, after saving a screenshot named `failure`. */
export async function runScene(
  browser: Browser,
  urls: ServerUrls,
  scene: Scene,
  variant: Variant,
): Promise<boolean> {
  const page = await browser.newPage({
    baseURL: urls.previewUrl,
    colorScheme: variant.theme,
    locale: variant.language,
    timezoneId: "America/Sao_Paulo",
    viewport: variant.viewport,
    deviceScaleFactor: 2,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.setDefaultNavigationTimeout(LOAD_TIMEOUT_MS);
  page.on("pageerror", (error) => console.error(`${scene.name}: ${error.message}`));
  page.on("console", (message) => {
    if (message.type() === "error") console.error(`${scene.name}: ${message.text()}`);
  });

  try {
    const context = createSceneContext(page, scene, variant, urls.apiUrl);
    await page.goto("/");
    await page.getByRole("heading").first().waitFor();
    if (scene.login) await signIn(context, TEST_LOGINS[scene.login]);
    await scene.run(context);
    return true;
  } catch (error) {
    const outputPath = getOutputPath(scene, "failure", variant);
    console.error(`Scene ${scene.name} failed: see ${outputPath}\n`, error);
    await page.screenshot({ path: outputPath });
    return false;
  } finally {
    await page.close();
  }
}
