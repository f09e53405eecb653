import sharp from "sharp";

import { type Camera, PICTURE_HEIGHT, PICTURE_WIDTH } from "./drawing/camera";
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
  /** 0 is the wide view, 1 a close view and 2 a view from above. Views repeat after 3. */
  viewIndex: number;
}

function getViewCamera(wideCamera: Camera, viewIndex: number): Camera {
  const { azimuth, scale, target } = wideCamera;
  // Orbiting towards the room's centre line keeps the camera between the side walls.
  const direction = azimuth > 0 ? -1 : 1;
  const cameras: Camera[] = [
    wideCamera,
    {
      ...wideCamera,
      azimuth: azimuth + direction * 16,
      height: 1.45,
      scale: scale * 1.3,
      target: [target[0], 1.2, target[2]],
    },
    { ...wideCamera, azimuth: azimuth + direction * 8, height: 2.45 },
  ];
  return getCyclicItem(cameras, viewIndex);
}

function createRoomSvg(layout: Layout, camera: Camera, style: Style): string {
  const floor = createContext(camera, style);
  drawFloor(floor);

  const interior = createContext(camera, style);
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
export async function renderRoomPicture({
  room,
  styleIndex,
  viewIndex,
}: RoomPictureOptions): Promise<Buffer> {
  const layout = getCyclicItem(LAYOUTS[room], styleIndex);
  const svg = createRoomSvg(layout, getViewCamera(layout.camera, viewIndex), getStyle(styleIndex));
  return sharp(Buffer.from(svg))
    .removeAlpha()
    .jpeg({ quality: 88, optimiseCoding: false })
    .toBuffer();
}
