import {
  darkenColor,
  ENAMEL,
  GRAPHITE,
  lightenColor,
  mixColors,
  SHADOW,
  STEEL,
  SURGICAL_BLUE,
  WHITE,
} from "../drawing/colors";
import {
  type Context,
  drawPlacements,
  ORIGIN,
  type Placement,
  transformContext,
} from "../drawing/context";
import { createRange, createRectangle } from "../drawing/geometry";
import { GRADIENTS } from "../drawing/gradients";
import { drawContactShadow, fillRectangle } from "../drawing/shapes";
import { drawBox, drawCylinder, PROFILES } from "../drawing/solids";
import { drawBroadleafPlant } from "./plants";
import { drawBooks, drawGloveBoxes, drawInstrumentTray, drawJars } from "./supplies";

const MODULE_WIDTH = 0.5;
const COUNTER_HEIGHT = 0.9;

function drawCabinetFront(front: Context, width: number, drawerCount: number, color: string): void {
  const height = 0.74 / drawerCount;
  for (const index of createRange(drawerCount)) {
    const bottom = 0.11 + index * height;
    fillRectangle(front, [0, bottom, width - 0.009, height - 0.009], color);
    fillRectangle(front, [0, bottom + height - 0.075, 0.18, 0.014], darkenColor(color, 0.55));
  }
}

/** Returns a part: a counter that backs onto its origin, with `items` placed on its top. */
export function createCounter(moduleCount: number, items: Placement[]): Placement["draw"] {
  const width = moduleCount * MODULE_WIDTH;
  return (context) => {
    const { cabinet } = context.style;
    const front = transformContext(context, [0, 0, 0.54]);
    drawBox(context, [0, 0, 0.24], [width - 0.04, 0.1, 0.48], darkenColor(cabinet, 0.5));
    drawBox(context, [0, 0.1, 0.27], [width, 0.76, 0.54], cabinet);
    fillRectangle(front, [0, 0.1, width, 0.76], darkenColor(cabinet, 0.26));
    for (const index of createRange(moduleCount)) {
      const moduleFront = transformContext(front, [(index + 0.5) * MODULE_WIDTH - width / 2, 0, 0]);
      drawCabinetFront(
        moduleFront,
        MODULE_WIDTH,
        index % 3 === 0 ? 3 : 1,
        darkenColor(cabinet, 0.04),
      );
    }
    fillRectangle(front, [0, 0.83, width, 0.03], SHADOW, 0.14);
    drawBox(context, [0, COUNTER_HEIGHT - 0.04, 0.29], [width + 0.04, 0.04, 0.58], ENAMEL);
    fillRectangle(context, [0, COUNTER_HEIGHT, width + 0.04, 0.08], darkenColor(ENAMEL, 0.08));
    drawPlacements(transformContext(context, [0, COUNTER_HEIGHT, 0.29]), items);
  };
}

/** Returns a part: lit wall cabinets, hung at the right height above a counter at its origin. */
export function createWallCabinets(moduleCount: number): Placement["draw"] {
  const width = moduleCount * MODULE_WIDTH;
  return (context) => {
    const { cabinet, wood } = context.style;
    fillRectangle(context, [0, 1.25, width, 0.5], GRADIENTS.downlight, 0.8);
    drawBox(context, [0, 1.72, 0.16], [width, 0.04, 0.32], wood);
    drawBox(context, [0, 1.76, 0.16], [width, 0.6, 0.32], cabinet);
    const front = transformContext(context, [-width / 2, 1.76, 0.32]);
    for (const index of createRange(moduleCount)) {
      const centreX = (index + 0.5) * MODULE_WIDTH;
      if (index > 0) fillRectangle(front, [index * MODULE_WIDTH, 0, 0.01, 0.6], SHADOW, 0.25);
      fillRectangle(front, [centreX, 0.05, 0.16, 0.012], darkenColor(cabinet, 0.55));
      if (index % 3 !== 1) continue;
      fillRectangle(front, [centreX, 0.11, 0.38, 0.43], mixColors(STEEL, SURGICAL_BLUE, 0.3));
      fillRectangle(front, [centreX, 0.32, 0.38, 0.012], WHITE, 0.6);
      fillRectangle(front, [centreX, 0.11, 0.38, 0.43], GRADIENTS.sheen);
    }
  };
}

export function drawShelves(context: Context): void {
  for (const y of [0, 0.42]) {
    fillRectangle(context, [0, y - 0.14, 1.2, 0.14], GRADIENTS.dropShadow);
    drawBox(context, [0, y, 0.11], [1.2, 0.035, 0.22], context.style.wood);
  }
  drawPlacements(transformContext(context, [0, 0.035, 0.11]), [
    { draw: drawJars, position: [-0.3, 0, 0] },
    { draw: drawGloveBoxes, position: [0.33, 0, 0] },
    { draw: drawBooks, position: [-0.42, 0.42, 0] },
    { draw: drawBroadleafPlant, position: [0.35, 0.42, 0], scale: 0.25 },
  ]);
}

export function drawTrolley(context: Context): void {
  drawContactShadow(context, ORIGIN, [0.45, 0.42]);
  for (const [x, z] of createRectangle(0, -0.16, 0.4, 0.32)) {
    drawCylinder(context, [x, 0, z], [0.07, 0.1], GRAPHITE, PROFILES.cushion);
  }
  drawBox(context, [0, 0.08, 0], [0.52, 0.78, 0.42], ENAMEL);
  drawCabinetFront(
    transformContext(context, [0, 0, 0.21]),
    0.48,
    4,
    lightenColor(context.style.upholstery, 0.35),
  );
  drawBox(context, [0, 0.86, 0], [0.55, 0.025, 0.45], ENAMEL);
  drawInstrumentTray(transformContext(context, [0, 0.885, 0]));
}
