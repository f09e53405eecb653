import { getPixelsPerMetre, projectPolygon, toCameraSpace } from "./camera";
import { darkenColor, lightenColor } from "./colors";
import { type Context, toPixel, transformContext } from "./context";
import { createRectangle, type Point, type Vector } from "./geometry";
import { GRADIENTS } from "./gradients";

/** Rounds to quarter pixels, which keeps the SVG short and quick to parse. */
function formatPixels(pixels: Point[]): string {
  return pixels.map(([x, y]) => `${Math.round(x * 4) / 4} ${Math.round(y * 4) / 4}`).join(" ");
}

export function formatPolygon(pixels: Point[]): string {
  return pixels.length === 0 ? "" : `M${formatPixels(pixels)}Z`;
}

/** Returns the path data of an outline in the context's xy plane. */
export function projectOutline(context: Context, outline: Point[]): string {
  const positions = outline.map(([x, y]) => context.toWorld([x, y, 0]));
  return formatPolygon(projectPolygon(context.camera, positions));
}

export function fillPath(context: Context, pathData: string, fill: string, opacity = 1): void {
  context.canvas.elements.push(`<path d="${pathData}" fill="${fill}" fill-opacity="${opacity}"/>`);
}

export function fillOutlines(
  context: Context,
  outlines: Point[][],
  fill: string,
  opacity = 1,
): void {
  const pathData = outlines.map((outline) => projectOutline(context, outline)).join("");
  fillPath(context, pathData, fill, opacity);
}

export function fillRectangle(
  context: Context,
  bounds: Parameters<typeof createRectangle>,
  fill: string,
  opacity = 1,
): void {
  fillOutlines(context, [createRectangle(...bounds)], fill, opacity);
}

/** Draws SVG `markup` (metres, y up) parallel to the xy plane. Affine, so for small areas only. */
export function drawDecal(context: Context, [x, y, z]: Vector, markup: string): void {
  const origin = toPixel(context, [x, y, z]);
  const step = 0.01;
  const axes = [toPixel(context, [x + step, y, z]), toPixel(context, [x, y + step, z])];
  const matrix = axes.flatMap((axis) => [
    (axis[0] - origin[0]) / step,
    (axis[1] - origin[1]) / step,
  ]);
  context.canvas.elements.push(
    `<g transform="matrix(${[...matrix, ...origin].join(" ")})">${markup}</g>`,
  );
}

export function drawDisc(context: Context, centre: Vector, radius: number, fill: string): void {
  drawDecal(context, centre, `<circle r="${radius}" fill="${fill}"/>`);
}

export function drawContactShadow(
  context: Context,
  centre: Vector,
  [radiusX, radiusZ]: Point,
): void {
  const ground = transformContext(context, centre, { pitch: 90 });
  drawDecal(
    ground,
    [0, 0, 0],
    `<ellipse rx="${radiusX}" ry="${radiusZ}" fill="${GRADIENTS.contactShadow}"/>`,
  );
}

function strokeTube(
  context: Context,
  start: Vector,
  segments: string,
  diameter: number,
  color: string,
): void {
  const [, , depth] = toCameraSpace(context.camera, context.toWorld(start));
  const width = diameter * getPixelsPerMetre(context.camera, depth);
  const pathData = `M${formatPixels([toPixel(context, start)])}${segments}`;
  context.canvas.elements.push(
    `<g fill="none" stroke-linecap="round" stroke-linejoin="round">
      <path d="${pathData}" stroke="${darkenColor(color, 0.22)}" stroke-width="${width}"/>
      <path d="${pathData}" stroke="${lightenColor(color, 0.1)}" stroke-width="${width * 0.58}"
        transform="translate(${-width * 0.1} ${-width * 0.12})"/>
    </g>`,
  );
}

/** Draws straight segments from `start` through `joints`. */
export function drawTube(
  context: Context,
  diameter: number,
  color: string,
  start: Vector,
  ...joints: Vector[]
): void {
  const pixels = joints.map((joint) => toPixel(context, joint));
  strokeTube(context, start, `L${formatPixels(pixels)}`, diameter, color);
}

/** Draws a cubic Bézier curve. */
export function drawCurvedTube(
  context: Context,
  diameter: number,
  color: string,
  start: Vector,
  ...controlPoints: [Vector, Vector, Vector]
): void {
  const pixels = controlPoints.map((point) => toPixel(context, point));
  strokeTube(context, start, `C${formatPixels(pixels)}`, diameter, color);
}
