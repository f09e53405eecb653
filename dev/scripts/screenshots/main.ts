// npm run screenshots -- [SCENE_PREFIX...] [--theme light,dark] [--language pt-BR,en]
//   [--width 320,390] [--font-scale 1,2] [--height POINTS] [--preview-url URL --api-url URL]
import { parseArgs } from "node:util";

import { LANGUAGES } from "@meumocho/contracts";
import { z } from "zod";

import { launchChromium } from "../chromium";
import { runScene } from "./runScene";
import { scenes } from "./scenes";
import { runWithServers, type ServerUrls } from "./servers";
import type { Variant } from "./variant";

const PHONE_HEIGHTS = { "320": 568, "390": 844 };

const { values: options, positionals: scenePrefixes } = parseArgs({
  allowPositionals: true,
  options: {
    theme: { type: "string", default: "light" },
    language: { type: "string", default: "pt-BR" },
    width: { type: "string", default: "390" },
    "font-scale": { type: "string", default: "1" },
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

const languages = parseList(options.language, LANGUAGES);
const fontScales = z.array(z.coerce.number().positive()).parse(options["font-scale"].split(","));
const variants: Variant[] = parseList(options.theme, ["light", "dark"]).flatMap((theme) =>
  parseList(options.width, ["320", "390"]).flatMap((width) =>
    fontScales.map((fontScale) => ({
      theme,
      fontScale,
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
      for (const language of languages) {
        if (isInterrupted) return;
        const hasPassed = await runScene(browser, urls, scene, language, variants);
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
