import { type Point, rotatePoint, type Vector } from "./geometry";

export const PICTURE_WIDTH = 1200;
export const PICTURE_HEIGHT = 900;

const NEAR_PLANE_DEPTH = 0.3;

/** Orbits `target` and stays level, so vertical edges stay vertical as in interior photography. */
export interface Camera {
  target: Vector;
  /** Degrees; a positive value moves the camera to the right. */
  azimuth: number;
  distance: number;
  height: number;
  /** Pixels per metre at `target`. */
  scale: number;
}

/** Returns the horizontal offset, vertical offset and depth of a world position. */
export function toCameraSpace(camera: Camera, [x, y, z]: Vector): Vector {
  const [right, forward] = rotatePoint(
    [x - camera.target[0], z - camera.target[2]],
    camera.azimuth,
  );
  return [right, y - camera.height, camera.distance - forward];
}

export function getPixelsPerMetre(camera: Camera, depth: number): number {
  return (camera.scale * camera.distance) / Math.max(depth, NEAR_PLANE_DEPTH);
}

function toScreenSpace(camera: Camera, [x, y, depth]: Vector): Point {
  const horizonY = PICTURE_HEIGHT / 2 - (camera.height - camera.target[1]) * camera.scale;
  const pixelsPerMetre = getPixelsPerMetre(camera, depth);
  return [PICTURE_WIDTH / 2 + x * pixelsPerMetre, horizonY - y * pixelsPerMetre];
}

export function projectPoint(camera: Camera, position: Vector): Point {
  return toScreenSpace(camera, toCameraSpace(camera, position));
}

/** Clips at the near plane, because the floor and the side walls extend behind the camera. */
export function projectPolygon(camera: Camera, positions: Vector[]): Point[] {
  const vertices = positions.map((position) => toCameraSpace(camera, position));
  const clippedVertices: Vector[] = [];
  vertices.forEach(([x, y, depth], index) => {
    const [previousX, previousY, previousDepth] = vertices.at(index - 1) ?? [x, y, depth];
    const ratio = (NEAR_PLANE_DEPTH - depth) / (previousDepth - depth);
    if (ratio > 0 && ratio < 1) {
      clippedVertices.push([
        x + (previousX - x) * ratio,
        y + (previousY - y) * ratio,
        NEAR_PLANE_DEPTH,
      ]);
    }
    if (depth >= NEAR_PLANE_DEPTH) clippedVertices.push([x, y, depth]);
  });
  return clippedVertices.map((vertex) => toScreenSpace(camera, vertex));
}
