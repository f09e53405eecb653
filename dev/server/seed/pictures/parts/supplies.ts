import {
  darkenColor,
  ENAMEL,
  GRAPHITE,
  lightenColor,
  STEEL,
  SURGICAL_BLUE,
  WHITE,
} from "../drawing/colors";
import { type Context, ORIGIN, transformContext } from "../drawing/context";
import { getNoise } from "../drawing/geometry";
import { drawCurvedTube, drawTube } from "../drawing/shapes";
import { drawBox, drawCylinder, drawPanel, drawRoundedBox, PROFILES } from "../drawing/solids";

export function drawSink(context: Context): void {
  const top = transformContext(context, [0, 0, 0.04], { pitch: -90 });
  drawPanel(top, ORIGIN, [0.56, 0.38], STEEL);
  drawPanel(top, ORIGIN, [0.5, 0.32], darkenColor(STEEL, 0.35));
  drawPanel(top, [0, -0.06, 0], [0.46, 0.19], darkenColor(STEEL, 0.12));
  drawCurvedTube(
    context,
    0.026,
    STEEL,
    [0, 0.04, -0.19],
    [-0.02, 0.45, -0.22],
    [0.1, 0.42, 0],
    [0.1, 0.23, 0],
  );
  drawCylinder(context, [0, 0, -0.19], [0.055, 0.07], STEEL);
  drawTube(
    context,
    0.014,
    GRAPHITE,
    [-0.33, 0.13, -0.15],
    [-0.33, 0.19, -0.15],
    [-0.29, 0.19, -0.13],
  );
  drawCylinder(context, [-0.33, 0, -0.15], [0.075, 0.15], context.style.accent, PROFILES.cushion);
}

export function drawJars(context: Context): void {
  [0.18, 0.14, 0.1].forEach((height, index) => {
    const x = (index - 1) * 0.14;
    drawCylinder(context, [x, 0, 0], [0.11, height], lightenColor(SURGICAL_BLUE, 0.75));
    drawCylinder(context, [x, height, 0], [0.115, 0.025], context.style.upholstery);
  });
}

export function drawGloveBoxes(context: Context): void {
  [SURGICAL_BLUE, context.style.accent].forEach((color, index) => {
    drawBox(context, [index * 0.02, index * 0.09, 0], [0.26, 0.09, 0.13], color);
    drawPanel(context, [index * 0.02, index * 0.09 + 0.045, 0.065], [0.13, 0.035], WHITE);
  });
}

export function drawBooks(context: Context): void {
  const { upholstery, accent } = context.style;
  [upholstery, ENAMEL, accent, GRAPHITE, ENAMEL].forEach((color, index) => {
    drawBox(context, [index * 0.052, 0, 0], [0.046, 0.19 + getNoise(index) * 0.08, 0.08], color);
  });
}

export function drawInstrumentTray(context: Context): void {
  drawRoundedBox(context, ORIGIN, [0.4, 0.02, 0.28], STEEL);
  drawPanel(
    transformContext(context, [0, 0.02, 0], { pitch: -90 }),
    ORIGIN,
    [0.35, 0.23],
    SURGICAL_BLUE,
  );
  for (const x of [-0.11, -0.04, 0.03, 0.1]) {
    drawTube(
      context,
      0.009,
      ENAMEL,
      [x, 0.025, 0.09],
      [x, 0.025, -0.06],
      [x + 0.015, 0.035, -0.09],
    );
  }
}
