// Renders the app's icons and logo from mobile/assets/stool.svg.
import path from "node:path";

import sharp from "sharp";

const ASSETS_DIRECTORY = path.join(import.meta.dirname, "../../mobile/assets");

const BACKGROUNDS = {
  none: "",
  square: '<rect width="100%" height="100%" fill="url(#teal)"/>',
  rounded: '<rect width="100%" height="100%" rx="22.5%" fill="url(#teal)"/>',
  circle: '<circle cx="50%" cy="50%" r="50%" fill="url(#teal)"/>',
};

interface Icon {
  fileName: string;
  size: number;
  background: keyof typeof BACKGROUNDS;
  /** The stool's height as a fraction of `size`. */
  stoolScale: number;
}

const ICONS: Icon[] = [
  { fileName: "icon.png", size: 1024, background: "square", stoolScale: 0.66 },
  // Android masks an adaptive icon to a circle 61% as wide. Also the monochrome icon.
  { fileName: "adaptive-icon.png", size: 1024, background: "none", stoolScale: 0.44 },
  { fileName: "notification-icon.png", size: 96, background: "none", stoolScale: 0.9 },
  { fileName: "splash-icon.png", size: 640, background: "circle", stoolScale: 0.6 },
  { fileName: "logo.png", size: 288, background: "rounded", stoolScale: 0.66 },
];

async function renderIcon({ fileName, size, background, stoolScale }: Icon): Promise<void> {
  const backgroundSvg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
      <linearGradient id="teal" x2="0" y2="1">
        <stop stop-color="#0aa597"/><stop offset="1" stop-color="#08786e"/>
      </linearGradient>
      ${BACKGROUNDS[background]}
    </svg>`;
  const stool = await sharp(path.join(ASSETS_DIRECTORY, "stool.svg"))
    .resize(Math.round(size * stoolScale))
    .toBuffer();
  await sharp(Buffer.from(backgroundSvg))
    .composite([{ input: stool }])
    .png({ compressionLevel: 9 })
    .toFile(path.join(ASSETS_DIRECTORY, fileName));
}

await Promise.all(ICONS.map(renderIcon));
