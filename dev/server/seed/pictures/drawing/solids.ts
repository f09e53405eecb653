import { projectPoint } from "./camera";
import { darkenColor, lightenColor } from "./colors";
import { type Context, isFacingCamera, ORIGIN, transformContext } from "./context";
import {
  createRectangle,
  createRoundedRectangle,
  getConvexHull,
  type Point,
  type Vector,
} from "./geometry";
import { GRADIENTS } from "./gradients";
import { fillOutlines, fillPath, fillRectangle, formatPolygon } from "./shapes";

// Every solid takes the centre of its base as `position`, and [width, height, depth] as `size`.

/** Cross-sections from bottom to top, each as [fraction of the height, scale of the outline]. */
type Profile = Point[];

export const PROFILES = {
  straight: [
    [0, 1],
    [1, 1],
  ],
  cushion: [
    [0, 0.9],
    [0.15, 0.97],
    [0.45, 1],
    [0.7, 0.99],
    [0.9, 0.95],
    [1, 0.9],
  ],
  bowl: [
    [0, 0.45],
    [0.2, 0.7],
    [0.55, 0.9],
    [1, 1],
  ],
  dome: [
    [0, 1],
    [0.35, 0.94],
    [0.65, 0.76],
    [0.88, 0.5],
    [1, 0.2],
  ],
  tapered: [
    [0, 0.74],
    [1, 1],
  ],
} satisfies Record<string, Profile>;

const MAX_SHADOW_CASTER_HEIGHT = 0.65;

function castShadow(context: Context, worldVertices: Vector[]): void {
  // Tubes cast no shadow, so the shadow of a solid that they hold up would look detached.
  if (worldVertices.every(([, y]) => y > MAX_SHADOW_CASTER_HEIGHT)) return;
  const pixels = worldVertices.map(([x, y, z]) =>
    projectPoint(context.camera, [x + y * 0.15, 0, z + y * 0.1]),
  );
  context.canvas.shadowPaths.push(formatPolygon(getConvexHull(pixels)));
}

function drawFace(face: Context, [width, height]: Point, color: string): void {
  if (!isFacingCamera(face)) return;
  const [originX, originY] = face.toWorld(ORIGIN);
  const [tipX, tipY] = face.toWorld([0, 0, 1]);
  const [normalX, normalY] = [tipX - originX, tipY - originY];
  const brightness = 0.2 * normalY - 0.1 * Math.abs(normalX) - 0.06 * normalX - 0.03;
  const fill = brightness > 0 ? lightenColor(color, brightness) : darkenColor(color, -brightness);
  fillRectangle(face, [0, -height / 2, width, height], fill);
}

export function drawBox(context: Context, position: Vector, size: Vector, color: string): void {
  const [width, height, depth] = size;
  const box = transformContext(context, position);
  drawFace(transformContext(box, ORIGIN, { pitch: 90 }), [width, depth], color);
  for (const side of [-1, 1]) {
    const face = transformContext(box, [(side * width) / 2, height / 2, 0], { yaw: side * 90 });
    drawFace(face, [depth, height], color);
  }
  drawFace(transformContext(box, [0, height / 2, depth / 2]), [width, height], color);
  drawFace(transformContext(box, [0, height, 0], { pitch: -90 }), [width, depth], color);
  const plan = createRectangle(0, -depth / 2, width, depth);
  castShadow(box, extrudeOutline(plan, height, PROFILES.straight).map(box.toWorld));
}

function extrudeOutline(outline: Point[], height: number, profile: Profile): Vector[] {
  return profile.flatMap(([fraction, scale]) =>
    outline.map(([x, z]): Vector => [x * scale, fraction * height, z * scale]),
  );
}

/** Draws a convex solid whose plan is `outline`. */
export function drawExtrusion(
  context: Context,
  outline: Point[],
  height: number,
  color: string,
  profile: Profile,
): void {
  const vertices = extrudeOutline(outline, height, profile).map(context.toWorld);
  const pixels = vertices.map((vertex) => projectPoint(context.camera, vertex));
  const silhouette = formatPolygon(getConvexHull(pixels));
  fillPath(context, silhouette, darkenColor(color, 0.04));
  fillPath(context, silhouette, GRADIENTS.curvature);
  if (isFacingCamera(transformContext(context, [0, height, 0], { pitch: -90 }))) {
    const topFace = formatPolygon(pixels.slice(-outline.length));
    fillPath(context, topFace, lightenColor(color, 0.04));
    fillPath(context, topFace, GRADIENTS.sheen);
  }
  castShadow(context, vertices);
}

export function drawRoundedBox(
  context: Context,
  position: Vector,
  [width, height, depth]: Vector,
  color: string,
  profile: Profile = PROFILES.straight,
): void {
  const outline = createRoundedRectangle(width, depth, Math.min(width, depth) * 0.3);
  drawExtrusion(transformContext(context, position), outline, height, color, profile);
}

export function drawCylinder(
  context: Context,
  position: Vector,
  [diameter, height]: Point,
  color: string,
  profile: Profile = PROFILES.straight,
): void {
  const outline = createRoundedRectangle(diameter, diameter, diameter / 2);
  drawExtrusion(transformContext(context, position), outline, height, color, profile);
}

/** Draws a flat rounded rectangle parallel to the xy plane. */
export function drawPanel(
  context: Context,
  centre: Vector,
  [width, height]: Point,
  fill: string,
): void {
  const outline = createRoundedRectangle(width, height, Math.min(width, height) * 0.18);
  fillOutlines(transformContext(context, centre), [outline], fill);
}
