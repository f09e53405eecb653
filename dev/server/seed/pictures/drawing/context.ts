import type { Style } from "../styles";
import { type Camera, projectPoint, toCameraSpace } from "./camera";
import { type Point, rotatePoint, type Vector } from "./geometry";

interface Canvas {
  /** SVG elements, back to front. */
  elements: string[];
  /** Path data that is composited between the floor and `elements`. */
  shadowPaths: string[];
  sunlightPaths: string[];
}

/** A canvas with a local coordinate system. A part stands on its origin and faces +z. */
export interface Context {
  canvas: Canvas;
  camera: Camera;
  style: Style;
  toWorld: (position: Vector) => Vector;
}

/** Degrees about x (`pitch`), z (`roll`) and y (`yaw`), applied in that order after `scale`. */
interface Transform {
  pitch?: number;
  roll?: number;
  yaw?: number;
  scale?: number;
}

export interface Placement extends Transform {
  draw: (context: Context) => void;
  position: Vector;
}

export const ORIGIN: Vector = [0, 0, 0];

export function createContext(camera: Camera, style: Style): Context {
  const canvas = { elements: [], shadowPaths: [], sunlightPaths: [] };
  return { canvas, camera, style, toWorld: (position) => position };
}

export function transformContext(
  parent: Context,
  origin: Vector,
  { pitch = 0, roll = 0, yaw = 0, scale = 1 }: Transform = {},
): Context {
  const toWorld = ([x, y, z]: Vector): Vector => {
    if (pitch !== 0) [y, z] = rotatePoint([y, z], pitch);
    if (roll !== 0) [x, y] = rotatePoint([x, y], roll);
    if (yaw !== 0) [z, x] = rotatePoint([z, x], yaw);
    return parent.toWorld([origin[0] + x * scale, origin[1] + y * scale, origin[2] + z * scale]);
  };
  return { ...parent, toWorld };
}

/** Returns a context at `origin` that faces the camera however `parent` is rotated about y. */
export function createBillboardContext(parent: Context, origin: Vector, scale: number): Context {
  const parentScale = parent.toWorld([0, 1, 0])[1] - parent.toWorld(ORIGIN)[1];
  const world: Context = { ...parent, toWorld: (position) => position };
  return transformContext(world, parent.toWorld(origin), {
    yaw: parent.camera.azimuth,
    scale: scale * parentScale,
  });
}

export function toPixel(context: Context, position: Vector): Point {
  return projectPoint(context.camera, context.toWorld(position));
}

function getCameraDistance(context: Context, position: Vector): number {
  return Math.hypot(...toCameraSpace(context.camera, context.toWorld(position)));
}

/** Whether the camera sees the +z side of the context's xy plane. */
export function isFacingCamera(context: Context): boolean {
  return getCameraDistance(context, [0, 0, 0.001]) < getCameraDistance(context, ORIGIN);
}

/** Painter's algorithm: the farthest placement is drawn first. */
export function drawPlacements(context: Context, placements: Placement[]): void {
  const sortedPlacements = placements.toSorted(
    (first, second) =>
      getCameraDistance(context, second.position) - getCameraDistance(context, first.position),
  );
  for (const { draw, position, ...transform } of sortedPlacements) {
    draw(transformContext(context, position, transform));
  }
}
