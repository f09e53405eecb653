import {
  darkenColor,
  DISPLAY,
  ENAMEL,
  GRAPHITE,
  lightenColor,
  SHADOW,
  STEEL,
  SURGICAL_BLUE,
  WHITE,
} from "../drawing/colors";
import { type Context, ORIGIN, transformContext } from "../drawing/context";
import { createRange } from "../drawing/geometry";
import { GRADIENTS } from "../drawing/gradients";
import { drawContactShadow, drawDecal, drawDisc, drawTube, fillRectangle } from "../drawing/shapes";
import { drawBox, drawCylinder, drawPanel, drawRoundedBox, PROFILES } from "../drawing/solids";

export function drawAutoclave(context: Context): void {
  drawContactShadow(context, ORIGIN, [0.48, 0.32]);
  drawBox(context, ORIGIN, [0.58, 0.03, 0.4], GRAPHITE);
  drawBox(context, [0, 0.03, 0], [0.66, 0.48, 0.46], darkenColor(ENAMEL, 0.04));
  const front = transformContext(context, [0, 0.27, 0.23]);
  fillRectangle(front, [0.235, -0.24, 0.19, 0.48], context.style.upholstery);
  drawPanel(front, [0.235, 0.13, 0], [0.14, 0.1], GRAPHITE);
  drawTube(
    front,
    0.007,
    DISPLAY,
    [0.185, 0.11, 0],
    [0.215, 0.15, 0],
    [0.255, 0.15, 0],
    [0.285, 0.11, 0],
  );
  for (const y of [0.01, -0.07, -0.15]) drawDisc(front, [0.235, y, 0], 0.022, WHITE);

  const door = transformContext(front, [-0.095, 0, 0]);
  drawDisc(door, [0, -0.008, 0], 0.2, darkenColor(STEEL, 0.3));
  drawDisc(door, [0, 0, 0.04], 0.195, STEEL);
  drawDisc(door, [0, 0, 0.04], 0.165, lightenColor(STEEL, 0.65));
  drawDisc(door, [0, 0, 0.04], 0.165, GRADIENTS.curvature);
  drawDisc(door, [0, 0, 0.05], 0.055, darkenColor(STEEL, 0.2));
  drawTube(door, 0.036, GRAPHITE, [0, 0, 0.07], [0.17, -0.05, 0.07]);
}

export function drawUltrasonicCleaner(context: Context): void {
  drawContactShadow(context, ORIGIN, [0.27, 0.2]);
  drawRoundedBox(context, ORIGIN, [0.36, 0.2, 0.24], STEEL);
  drawRoundedBox(context, [0, 0.2, 0], [0.38, 0.04, 0.26], SURGICAL_BLUE, PROFILES.cushion);
  drawCylinder(context, [0, 0.24, 0], [0.05, 0.025], GRAPHITE);
  drawPanel(context, [0, 0.09, 0.12], [0.2, 0.08], GRAPHITE);
  drawPanel(context, [-0.03, 0.09, 0.12], [0.09, 0.04], DISPLAY);
  drawDisc(context, [0.06, 0.09, 0.12], 0.016, WHITE);
}

export function drawPouchSealer(context: Context): void {
  drawContactShadow(context, ORIGIN, [0.3, 0.2]);
  const roll = transformContext(context, [0.14, 0.19, -0.12], { roll: 90 });
  drawCylinder(roll, ORIGIN, [0.16, 0.28], lightenColor(SURGICAL_BLUE, 0.3));
  drawRoundedBox(context, ORIGIN, [0.44, 0.1, 0.22], ENAMEL);
  drawBox(context, [0, 0.1, 0.05], [0.26, 0.004, 0.26], lightenColor(SURGICAL_BLUE, 0.3));
  drawTube(
    context,
    0.024,
    context.style.upholstery,
    [-0.19, 0.1, 0],
    [-0.19, 0.16, 0.08],
    [0.19, 0.16, 0.08],
    [0.19, 0.1, 0],
  );
}

/** A wall rail with sealed pouches, each holding a mouth mirror. */
export function drawPouchRail(context: Context): void {
  drawTube(context, 0.016, STEEL, [-0.42, 0, 0.02], [0.42, 0, 0.02]);
  for (const index of createRange(5)) {
    const pouch = transformContext(context, [(index - 2) * 0.16, -0.3, 0.02]);
    fillRectangle(pouch, [0.008, -0.012, 0.12, 0.28], SHADOW, 0.14);
    fillRectangle(pouch, [0, 0, 0.12, 0.28], WHITE);
    fillRectangle(pouch, [0, 0.03, 0.09, 0.21], lightenColor(SURGICAL_BLUE, 0.45));
    fillRectangle(pouch, [0, 0.26, 0.025, 0.055], context.style.upholstery);
    fillRectangle(pouch, [0, 0.05, 0.009, 0.14], darkenColor(STEEL, 0.35));
    drawDisc(pouch, [0.004, 0.2, 0], 0.018, darkenColor(STEEL, 0.2));
  }
}

export function drawTowelDispenser(context: Context): void {
  fillRectangle(context, [0, -0.12, 0.3, 0.14], GRADIENTS.dropShadow);
  drawBox(context, [0, -0.09, 0.06], [0.17, 0.1, 0.004], WHITE);
  drawRoundedBox(context, [0, 0, 0.06], [0.28, 0.26, 0.12], ENAMEL);
  drawPanel(context, [0, 0.09, 0.12], [0.04, 0.1], STEEL);
}

export function drawSharpsContainer(context: Context): void {
  drawBox(context, ORIGIN, [0.19, 0.22, 0.16], "#f7cb33");
  drawCylinder(context, [0, 0.22, 0], [0.09, 0.02], "#e2593c");
  drawDecal(
    context,
    [0, 0.07, 0.08],
    `<path d="M-.05 0H.05L0 .09Z" fill="none" stroke="${GRAPHITE}" stroke-width=".01"/>`,
  );
}

export function drawPedalBin(context: Context): void {
  drawContactShadow(context, ORIGIN, [0.28, 0.28]);
  drawCylinder(context, ORIGIN, [0.33, 0.04], GRAPHITE);
  drawCylinder(context, [0, 0.04, 0], [0.32, 0.44], ENAMEL);
  drawCylinder(context, [0, 0.48, 0], [0.34, 0.05], STEEL, PROFILES.cushion);
  drawBox(context, [0, 0.02, 0.19], [0.1, 0.015, 0.07], STEEL);
}
