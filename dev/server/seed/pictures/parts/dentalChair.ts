import { ENAMEL, GRAPHITE, lightenColor, STEEL } from "../drawing/colors";
import { type Context, ORIGIN, transformContext } from "../drawing/context";
import { createRange, createRoundedRectangle, type Point, rotatePoint } from "../drawing/geometry";
import { drawContactShadow, drawCurvedTube, drawTube, projectOutline } from "../drawing/shapes";
import { drawBox, drawCylinder, drawExtrusion, drawRoundedBox, PROFILES } from "../drawing/solids";
import { drawDeliveryUnit, drawLampArm, drawLampHead, drawWaterUnit } from "./dentalUnit";

/** Draws an upholstered section that extends along x; `taper` narrows its +x end. */
function drawPad(context: Context, centreX: number, [length, width]: Point, taper: number): void {
  const outline = createRoundedRectangle(length, width, Math.min(length, width) * 0.36).map(
    ([x, z]): Point => [x, z * (1 - (taper * x) / length)],
  );
  const { upholstery } = context.style;
  drawExtrusion(
    transformContext(context, [centreX, -0.05, 0]),
    outline,
    0.07,
    ENAMEL,
    PROFILES.cushion,
  );
  drawExtrusion(
    transformContext(context, [centreX, 0, 0]),
    outline,
    0.095,
    upholstery,
    PROFILES.cushion,
  );
  const inset = transformContext(context, [centreX, 0.095, 0], { pitch: -90, scale: 0.66 });
  context.canvas.elements.push(
    `<path d="${projectOutline(inset, outline)}" fill="${upholstery}" fill-opacity=".35" stroke="${lightenColor(upholstery, 0.35)}" stroke-width="1.5"/>`,
  );
}

function drawArmrest(context: Context, z: number): void {
  drawCurvedTube(
    context,
    0.04,
    ENAMEL,
    [-0.12, 0.5, z * 0.85],
    [-0.2, 0.52, z],
    [-0.2, 0.7, z],
    [-0.1, 0.74, z],
  );
  drawRoundedBox(
    context,
    [0.02, 0.73, z],
    [0.38, 0.045, 0.09],
    context.style.upholstery,
    PROFILES.cushion,
  );
}

function drawChairBase(context: Context): void {
  drawRoundedBox(context, [0.1, 0, 0], [1.02, 0.025, 0.58], GRAPHITE);
  drawRoundedBox(context, [0.1, 0.015, 0], [1.04, 0.08, 0.6], ENAMEL, PROFILES.cushion);
  drawRoundedBox(context, [0.18, 0.08, 0], [0.62, 0.1, 0.42], ENAMEL, PROFILES.cushion);
  for (const index of createRange(6)) {
    drawRoundedBox(
      context,
      [0.16 - index * 0.025, 0.17 + index * 0.04, 0],
      [0.42, 0.05, 0.32],
      STEEL,
      PROFILES.cushion,
    );
  }
  drawRoundedBox(context, [0.05, 0.38, 0], [0.66, 0.11, 0.44], ENAMEL, PROFILES.tapered);
}

function drawFootControl(context: Context): void {
  drawCurvedTube(
    context,
    0.012,
    GRAPHITE,
    [-0.05, 0.01, 0.31],
    [0, 0, 0.5],
    [-0.25, 0, 0.35],
    [-0.35, 0.01, 0.48],
  );
  drawCylinder(context, [-0.4, 0, 0.5], [0.18, 0.03], GRAPHITE);
  drawCylinder(context, [-0.4, 0.03, 0.5], [0.14, 0.025], STEEL, PROFILES.cushion);
}

/** The patient's feet point to +x. The parts are ordered for a camera on the +z side. */
export function drawDentalChair(context: Context): void {
  drawContactShadow(context, [0.1, 0, -0.05], [1, 0.7]);
  drawLampArm(context);
  drawWaterUnit(context);
  drawDeliveryUnit(context);
  drawChairBase(context);
  drawFootControl(context);

  const backrest = transformContext(context, [-0.22, 0.51, 0], {
    roll: -context.style.backrestAngle,
  });
  drawBox(backrest, [-0.72, 0, 0], [0.2, 0.02, 0.06], STEEL);
  drawPad(transformContext(backrest, [-0.74, 0.01, 0], { roll: -10 }), -0.12, [0.25, 0.27], 0.1);
  drawPad(backrest, -0.34, [0.72, 0.56], 0.2);
  drawArmrest(context, -0.32);
  drawPad(transformContext(context, [0, 0.51, 0], { roll: 5 }), 0.08, [0.66, 0.56], 0);
  const legRest = transformContext(context, [0.34, 0.545, 0], { roll: -13 });
  drawPad(legRest, 0.36, [0.8, 0.5], 0.18);
  drawArmrest(context, 0.32);
  drawLampHead(context);
}

export function drawStool(context: Context): void {
  const { upholstery } = context.style;
  drawContactShadow(context, ORIGIN, [0.4, 0.4]);
  for (const angle of [270, 198, 342, 126, 54]) {
    const [x, z] = rotatePoint([0.26, 0], angle);
    drawCylinder(context, [x, 0, z], [0.06, 0.055], GRAPHITE, PROFILES.cushion);
    drawTube(context, 0.032, STEEL, [0, 0.12, 0], [x, 0.07, z]);
  }
  drawTube(context, 0.036, STEEL, [0, 0.2, 0], [0, 0.48, 0]);
  drawCylinder(context, [0, 0.1, 0], [0.06, 0.18], GRAPHITE);
  drawCurvedTube(
    context,
    0.03,
    STEEL,
    [0, 0.46, -0.1],
    [0, 0.44, -0.27],
    [0, 0.55, -0.25],
    [0, 0.76, -0.24],
  );
  drawCylinder(context, [0, 0.46, 0], [0.41, 0.1], upholstery, PROFILES.cushion);
  const backrest = transformContext(context, [0, 0.78, -0.24], { pitch: 85 });
  drawRoundedBox(backrest, ORIGIN, [0.35, 0.07, 0.21], upholstery, PROFILES.cushion);
}
