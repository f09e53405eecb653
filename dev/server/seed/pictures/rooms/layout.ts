import type { Camera } from "../drawing/camera";
import type { Placement } from "../drawing/context";
import { LEFT_WALL_X, RIGHT_WALL_X } from "../parts/walls";

export interface Layout {
  camera: Camera;
  /** Flat against a wall or the floor, so drawn before `cabinets`. */
  fixtures: Placement[];
  /** Against a wall, so drawn before `furniture`. */
  cabinets: Placement[];
  furniture: Placement[];
}

type Part = Placement["draw"];

export function placeOnBackWall(draw: Part, x: number, height = 0): Placement {
  return { draw, position: [x, height, 0] };
}

export function placeOnLeftWall(draw: Part, z: number, height = 0): Placement {
  return { draw, position: [LEFT_WALL_X, height, z], yaw: 90 };
}

export function placeOnRightWall(draw: Part, z: number, height = 0): Placement {
  return { draw, position: [RIGHT_WALL_X, height, z], yaw: -90 };
}

/** The surface is the floor, or the top of a counter for that counter's items. */
export function placeOnSurface(draw: Part, x: number, z: number, yaw = 0): Placement {
  return { draw, position: [x, 0, z], yaw };
}
