import { DISPLAY, ENAMEL, GRAPHITE, SHADOW, STEEL } from "../drawing/colors";
import { type Context, ORIGIN, transformContext } from "../drawing/context";
import { createRange } from "../drawing/geometry";
import { drawContactShadow, drawDecal, drawDisc, drawTube, fillRectangle } from "../drawing/shapes";
import { drawBox, drawCylinder, drawPanel, drawRoundedBox, PROFILES } from "../drawing/solids";
import { TOOTH_PATH } from "./decor";

/** A wall monitor that shows a panoramic radiograph. */
export function drawRadiographMonitor(context: Context): void {
  drawPanel(context, [0.02, -0.03, 0], [0.8, 0.5], `${SHADOW}22`);
  drawBox(context, [0, -0.24, 0.02], [0.8, 0.48, 0.04], GRAPHITE);
  const screen = transformContext(context, [0, 0, 0.04]);
  fillRectangle(screen, [0, -0.215, 0.75, 0.43], "#15304a");
  for (const index of createRange(10)) {
    const x = (index - 4.5) * 0.064;
    for (const side of [-1, 1]) {
      const tooth = transformContext(screen, [x, side * 0.05 + x * x * 0.8 - 0.025, 0], {
        roll: 90 + side * 90,
      });
      drawDecal(
        tooth,
        ORIGIN,
        `<path d="${TOOTH_PATH}" transform="scale(.062 .1)" fill="#cdeaf5"/>`,
      );
    }
  }
}

export function drawXrayArm(context: Context): void {
  drawRoundedBox(context, [0, -0.2, 0.05], [0.2, 0.36, 0.1], ENAMEL);
  drawPanel(context, [0, -0.08, 0.1], [0.11, 0.06], DISPLAY);
  drawTube(
    context,
    0.05,
    ENAMEL,
    [0, 0.1, 0.1],
    [0.22, 0.12, 0.2],
    [0.32, 0.65, 0.25],
    [0.55, 0.25, 0.35],
  );
  drawDisc(context, [0.32, 0.65, 0.27], 0.04, STEEL);
  const head = transformContext(context, [0.52, 0.24, 0.36], { roll: -130 });
  drawCylinder(head, [0, 0.1, 0], [0.08, 0.18], STEEL);
  drawRoundedBox(head, [0, -0.06, 0], [0.2, 0.2, 0.17], ENAMEL, PROFILES.cushion);
}

export function drawMicroscope(context: Context): void {
  drawContactShadow(context, ORIGIN, [0.45, 0.45]);
  drawRoundedBox(context, ORIGIN, [0.52, 0.1, 0.52], ENAMEL, PROFILES.cushion);
  drawTube(context, 0.075, ENAMEL, [0, 0.12, 0], [0, 1.72, 0], [0.25, 1.86, 0], [0.55, 1.72, 0]);
  drawRoundedBox(context, [0, 1.2, 0], [0.16, 0.3, 0.16], context.style.upholstery);
  drawDisc(context, [0.25, 1.86, 0.03], 0.05, STEEL);
  drawTube(context, 0.04, STEEL, [0.55, 1.7, 0], [0.55, 1.5, 0]);
  for (const z of [-0.06, 0.06]) {
    drawTube(context, 0.04, GRAPHITE, [0.5, 1.5 + z / 2, z], [0.37, 1.57 + z / 2, z]);
  }
  drawCylinder(context, [0.55, 1.3, 0], [0.09, 0.08], GRAPHITE);
  drawRoundedBox(context, [0.55, 1.36, 0], [0.16, 0.19, 0.15], ENAMEL, PROFILES.cushion);
  drawDisc(context, [0.55, 1.45, 0.08], 0.03, GRAPHITE);
}
