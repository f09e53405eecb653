import { darkenColor, ENAMEL, lightenColor, mixColors, SHADOW, WHITE } from "../drawing/colors";
import { type Context, transformContext } from "../drawing/context";
import { createRange, createRectangle, getNoise, type Point } from "../drawing/geometry";
import { GRADIENTS } from "../drawing/gradients";
import { drawDecal, drawDisc, fillOutlines, fillRectangle } from "../drawing/shapes";

// The world origin is on the floor, at the centre of the back wall.
export const ROOM_WIDTH = 4.6;
export const ROOM_DEPTH = 6;
export const ROOM_HEIGHT = 2.75;
export const LEFT_WALL_X = -ROOM_WIDTH / 2;
export const RIGHT_WALL_X = ROOM_WIDTH / 2;

const WAINSCOT_HEIGHT = 1.25;
const SPOTLIGHT_OFFSETS = [-1.3, 0, 1.3];

/** Draws evenly spaced vertical grooves, upwards from the context's origin. */
export function drawGrooves(context: Context, [width, height]: Point, spacing: number): void {
  const grooves = createRange(Math.round(width / spacing)).map((index) =>
    createRectangle((index + 0.5) * spacing - width / 2, 0, 0.016, height),
  );
  fillOutlines(context, grooves, SHADOW, 0.17);
}

function drawWallTiles(wall: Context): void {
  const tiles = createRange(22).flatMap((row) =>
    createRange(17).map((column) =>
      createRectangle(LEFT_WALL_X + (column + (row % 2) / 2) * 0.28, row * 0.125, 0.272, 0.117),
    ),
  );
  fillRectangle(wall, [0, 0, ROOM_WIDTH, ROOM_HEIGHT], lightenColor(wall.style.featureWall, 0.35));
  fillOutlines(wall, tiles, wall.style.featureWall);
  fillOutlines(
    wall,
    tiles.filter((_, index) => getNoise(index) < 0.3),
    WHITE,
    0.1,
  );
}

function drawMural(wall: Context): void {
  [0.6, 0.3, 0].forEach((lightness, waveIndex) => {
    const crest = createRange(47).map((step): Point => [
      LEFT_WALL_X + step * 0.1,
      2.2 - waveIndex * 0.5 + Math.sin(step * 0.19 + waveIndex * 1.7) * 0.22,
    ]);
    fillOutlines(
      wall,
      [[[LEFT_WALL_X, 0], ...crest, [RIGHT_WALL_X, 0]]],
      lightenColor(wall.style.featureWall, lightness),
    );
  });
}

function drawTrim(wall: Context, width: number): void {
  if (wall.style.wallFinish === "wainscot") {
    fillRectangle(wall, [0, 0, width, WAINSCOT_HEIGHT], wall.style.featureWall);
    drawGrooves(wall, [width, WAINSCOT_HEIGHT], 0.2);
    fillRectangle(
      wall,
      [0, WAINSCOT_HEIGHT, width, 0.04],
      darkenColor(wall.style.featureWall, 0.15),
    );
  }
  fillRectangle(wall, [0, 0, width, 0.1], ENAMEL);
  fillRectangle(wall, [0, 0, width, 0.012], SHADOW, 0.2);
}

function drawBackWall(wall: Context): void {
  const { wallFinish, featureWall } = wall.style;
  const isPartlyCovered = wallFinish === "wainscot" || wallFinish === "mural";
  fillRectangle(
    wall,
    [0, 0, ROOM_WIDTH + 0.1, ROOM_HEIGHT],
    isPartlyCovered ? wall.style.wall : featureWall,
  );
  if (wallFinish === "slats") drawGrooves(wall, [ROOM_WIDTH, ROOM_HEIGHT], 0.075);
  if (wallFinish === "tiles") drawWallTiles(wall);
  if (wallFinish === "mural") drawMural(wall);
  drawTrim(wall, ROOM_WIDTH);
  for (const x of SPOTLIGHT_OFFSETS) {
    drawDecal(
      wall,
      [x, ROOM_HEIGHT - 0.08, 0],
      `<path d="M-.5 -.8Q0 .8 .5 -.8Z" fill="${GRADIENTS.beam}" fill-opacity=".5"/>`,
    );
  }
}

function drawCeiling(context: Context): void {
  const ceiling = transformContext(context, [0, ROOM_HEIGHT, 0], { pitch: 90 });
  fillRectangle(
    ceiling,
    [0, -0.02, ROOM_WIDTH + 0.02, ROOM_DEPTH],
    darkenColor(context.style.wall, 0.07),
  );
  for (const x of SPOTLIGHT_OFFSETS) {
    drawDisc(ceiling, [x, 0.45, 0], 0.35, GRADIENTS.glow);
    drawDisc(ceiling, [x, 0.45, 0], 0.1, WHITE);
  }
}

export function drawWalls(context: Context): void {
  drawBackWall(context);
  for (const side of [-1, 1]) {
    const wall = transformContext(context, [side * RIGHT_WALL_X, 0, ROOM_DEPTH / 2], {
      yaw: -side * 90,
    });
    fillRectangle(
      wall,
      [0, 0, ROOM_DEPTH, ROOM_HEIGHT],
      mixColors(context.style.wall, context.style.featureWall, 0.16),
    );
    drawTrim(wall, ROOM_DEPTH);
    const sideWallShade = side < 0 ? GRADIENTS.rightShade : GRADIENTS.leftShade;
    fillRectangle(wall, [-side * (ROOM_DEPTH / 2 - 0.5), 0, 1, ROOM_HEIGHT], sideWallShade);
    const backWallShade = side < 0 ? GRADIENTS.leftShade : GRADIENTS.rightShade;
    fillRectangle(context, [side * (RIGHT_WALL_X - 0.4), 0, 0.8, ROOM_HEIGHT], backWallShade);
  }
  drawCeiling(context);
}
