import {
  DISPLAY,
  ENAMEL,
  GRAPHITE,
  lightenColor,
  STEEL,
  SURGICAL_BLUE,
  WHITE,
} from "../drawing/colors";
import { type Context, ORIGIN, transformContext } from "../drawing/context";
import type { Vector } from "../drawing/geometry";
import { GRADIENTS } from "../drawing/gradients";
import { drawCurvedTube, drawDecal, drawDisc, drawTube } from "../drawing/shapes";
import { drawCylinder, drawPanel, drawRoundedBox, PROFILES } from "../drawing/solids";

// These parts attach to the dental chair and use its coordinate system.

const LAMP_POSITION: Vector = [-0.22, 1.7, -0.05];

export function drawLampArm(context: Context): void {
  drawTube(context, 0.055, ENAMEL, [0.3, 0.7, -0.62], [0.3, 1.72, -0.62]);
  drawTube(context, 0.055, ENAMEL, [0.3, 1.72, -0.62], [0.12, 2.05, -0.45], [-0.22, 1.93, -0.05]);
  drawCylinder(context, [0.3, 1.62, -0.62], [0.07, 0.07], STEEL);
  drawCylinder(context, [0.12, 2, -0.45], [0.09, 0.1], STEEL, PROFILES.cushion);
  drawTube(context, 0.035, STEEL, [-0.22, 1.93, -0.05], LAMP_POSITION);
}

export function drawLampHead(context: Context): void {
  const head = transformContext(context, LAMP_POSITION, { pitch: 22, roll: -14, yaw: 12 });
  const beam = transformContext(context, LAMP_POSITION, { roll: -20, yaw: 25 });
  drawDecal(beam, ORIGIN, `<path d="M-.15 0H.15L.42 -.85H-.42Z" fill="${GRADIENTS.beam}"/>`);
  for (const side of [-1, 1]) {
    drawCurvedTube(
      head,
      0.02,
      STEEL,
      [side * 0.17, 0.06, 0],
      [side * 0.3, 0.09, 0.05],
      [side * 0.3, -0.09, 0.05],
      [side * 0.17, -0.06, 0],
    );
  }
  drawRoundedBox(
    transformContext(head, [0, 0, -0.06], { pitch: 90 }),
    ORIGIN,
    [0.42, 0.12, 0.22],
    ENAMEL,
    PROFILES.cushion,
  );
  drawPanel(head, [0, 0, 0.06], [0.32, 0.13], GRAPHITE);
  for (const x of [-0.1, 0, 0.1]) drawDisc(head, [x, 0, 0.06], 0.042, WHITE);
  drawDisc(head, [0, 0, 0.06], 0.2, GRADIENTS.glow);
}

export function drawWaterUnit(context: Context): void {
  const unit = transformContext(context, [0.1, 0, -0.58]);
  drawRoundedBox(unit, ORIGIN, [0.54, 0.74, 0.28], ENAMEL, PROFILES.tapered);
  drawRoundedBox(unit, [0, 0.74, 0], [0.55, 0.03, 0.29], context.style.upholstery);
  drawRoundedBox(unit, [0, 0.77, 0], [0.56, 0.04, 0.3], ENAMEL, PROFILES.cushion);
  drawCylinder(unit, [-0.1, 0.81, 0.03], [0.29, 0.1], ENAMEL, PROFILES.bowl);
  const basin = transformContext(unit, [-0.1, 0.91, 0.03], { pitch: -90 });
  drawDisc(basin, ORIGIN, 0.12, lightenColor(SURGICAL_BLUE, 0.3));
  drawCurvedTube(
    unit,
    0.016,
    STEEL,
    [0.1, 0.82, -0.05],
    [0.1, 1.08, -0.05],
    [-0.04, 1.08, 0],
    [-0.04, 0.98, 0],
  );
  drawCylinder(unit, [0.16, 0.81, 0.07], [0.065, 0.08], context.style.accent, PROFILES.tapered);
}

function drawHandpiece(context: Context): void {
  drawCurvedTube(
    context,
    0.014,
    STEEL,
    [0, -0.03, 0.04],
    [-0.06, -0.62, 0.08],
    [0.17, -0.62, 0],
    [0.1, -0.02, -0.04],
  );
  drawTube(context, 0.03, GRAPHITE, [0, -0.03, 0.04], [0, 0.02, 0.03]);
  drawTube(context, 0.02, STEEL, [0, 0.03, 0.03], [0, 0.13, 0.01], [0.015, 0.16, 0.02]);
}

export function drawDeliveryUnit(context: Context): void {
  drawTube(context, 0.055, ENAMEL, [0.38, 0.62, -0.6], [0.58, 0.66, -0.64], [0.7, 0.96, -0.62]);
  const unit = transformContext(context, [0.88, 0.96, -0.6], { yaw: 25 });
  drawRoundedBox(unit, ORIGIN, [0.54, 0.1, 0.36], ENAMEL, PROFILES.cushion);
  drawRoundedBox(unit, [-0.04, 0.1, 0], [0.36, 0.012, 0.22], SURGICAL_BLUE);
  const controlPanel = transformContext(unit, [0.12, 0.2, -0.14], { pitch: -15 });
  drawPanel(controlPanel, ORIGIN, [0.26, 0.19], GRAPHITE);
  drawPanel(controlPanel, [0, 0.02, 0], [0.21, 0.1], DISPLAY);
  for (const x of [-0.07, 0, 0.07]) drawDisc(controlPanel, [x, -0.06, 0], 0.012, WHITE);
  for (const x of [-0.18, -0.05, 0.08]) drawHandpiece(transformContext(unit, [x, 0.01, 0.18]));
}
