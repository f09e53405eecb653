// npm run screenshots -- [SCENE_PREFIX...] [--theme light,dark] [--language pt-BR,en]
//   [--width 320,390] [--height POINTS] [--preview-url URL --api-url URL]
import { parseArgs } from "node:util";

import { LANGUAGES } from "@meumocho/contracts";
import { z } from "zod";

import { launchChromium } from "../chromium";
import { runScene, type Variant } from "./runScene";
import { scenes } from "./scenes";
import { runWithServers, type ServerUrls } from "./servers";

const PHONE_HEIGHTS = { "320": 568, "390": 844 };

const { values: options, positionals: scenePrefixes } = parseArgs({
  allowPositionals: true,
  options: {
    theme: { type: "string", default: "light" },
    language: { type: "string", default: "pt-BR" },
    width: { type: "string", default: "390" },
    height: { type: "string" },
    "preview-url": { type: "string" },
    "api-url": { type: "string" },
  },
});

function parseList<const Value extends string>(
  text: string,
  allowedValues: readonly Value[],
): Value[] {
  return z.array(z.literal(allowedValues)).parse(text.split(","));
}

const variants: Variant[] = parseList(options.theme, ["light", "dark"]).flatMap((theme) =>
  parseList(options.language, LANGUAGES).flatMap((language) =>
    parseList(options.width, ["320", "390"]).map((width) => ({
      theme,
      language,
      viewport: { width: Number(width), height: Number(options.height ?? PHONE_HEIGHTS[width]) },
    })),
  ),
);

const selectedScenes = scenes.filter(
  ({ name }) =>
    scenePrefixes.length === 0 || scenePrefixes.some((prefix) => name.startsWith(prefix)),
);
if (selectedScenes.length === 0) {
  throw new Error(`No scene matches. The scenes are: ${scenes.map(({ name }) => name).join(", ")}`);
}

// Ctrl+C ends the run after the current scene, so that the scratch database is still dropped.
let isInterrupted = false;
process.on("SIGINT", () => {
  isInterrupted = true;
});

async function runSelectedScenes(urls: ServerUrls): Promise<void> {
  const browser = await launchChromium();
  try {
    for (const scene of selectedScenes) {
      for (const variant of variants) {
        if (isInterrupted) return;
        const hasPassed = await runScene(browser, urls, scene, variant);
        if (!hasPassed) process.exitCode = 1;
      }
    }
  } finally {
    await browser.close();
  }
}

const { "preview-url": previewUrl, "api-url": apiUrl } = options;
if (previewUrl && apiUrl) await runSelectedScenes({ previewUrl, apiUrl });
else if (previewUrl || apiUrl) {
  throw new Error("--preview-url and --api-url must be given together");
} else await runWithServers(runSelectedScenes);
