import sharp from "sharp";

import { PICTURE_HEIGHT, PICTURE_WIDTH } from "./drawing/camera";
import { LAMPLIGHT, SHADOW } from "./drawing/colors";
import { createContext, drawPlacements } from "./drawing/context";
import { GRADIENT_DEFINITIONS } from "./drawing/gradients";
import { drawFloor } from "./parts/floor";
import { drawWalls } from "./parts/walls";
import type { Layout } from "./rooms/layout";
import { RECEPTION_LAYOUTS } from "./rooms/reception";
import { STERILISATION_LAYOUTS } from "./rooms/sterilisation";
import { TREATMENT_LAYOUTS } from "./rooms/treatment";
import { getCyclicItem, getStyle, type Style } from "./styles";

const LAYOUTS = {
  treatment: TREATMENT_LAYOUTS,
  reception: RECEPTION_LAYOUTS,
  sterilisation: STERILISATION_LAYOUTS,
};

interface RoomPictureOptions {
  room: keyof typeof LAYOUTS;
  /** Selects one office's palette, materials and layouts. Styles repeat after 30. */
  styleIndex: number;
}

function createRoomSvg(layout: Layout, style: Style): string {
  const floor = createContext(layout.camera, style);
  drawFloor(floor);

  const interior = createContext(layout.camera, style);
  drawWalls(interior);
  drawPlacements(interior, layout.fixtures);
  drawPlacements(interior, layout.cabinets);
  drawPlacements(interior, layout.furniture);

  const { elements, shadowPaths, sunlightPaths } = interior.canvas;
  const transform = style.isMirrored ? `translate(${PICTURE_WIDTH}) scale(-1 1)` : "scale(1)";
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${PICTURE_WIDTH}" height="${PICTURE_HEIGHT}">
    <defs>${GRADIENT_DEFINITIONS}</defs>
    <rect width="100%" height="100%" fill="${style.wall}"/>
    <g transform="${transform}">
      ${floor.canvas.elements.join("")}
      <path d="${sunlightPaths.join("")}" fill="${LAMPLIGHT}" fill-opacity=".45"/>
      <path d="${shadowPaths.join("")}" fill="${SHADOW}" fill-opacity=".12"/>
      ${elements.join("")}
    </g>
  </svg>`;
}

/** Returns a 1200x900 JPEG. Equal options give equal bytes. */
export async function renderRoomPicture({ room, styleIndex }: RoomPictureOptions): Promise<Buffer> {
  const layout = getCyclicItem(LAYOUTS[room], styleIndex);
  const svg = createRoomSvg(layout, getStyle(styleIndex));
  return sharp(Buffer.from(svg))
    .removeAlpha()
    .jpeg({ quality: 88, optimiseCoding: false })
    .toBuffer();
}
