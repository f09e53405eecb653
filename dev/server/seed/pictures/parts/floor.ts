import { darkenColor, lightenColor, mixColors, WHITE } from "../drawing/colors";
import { type Context, ORIGIN, transformContext } from "../drawing/context";
import {
  createRange,
  createRectangle,
  getNoise,
  type Point,
  rotatePoint,
} from "../drawing/geometry";
import { fillOutlines, fillRectangle } from "../drawing/shapes";
import { ROOM_DEPTH, ROOM_WIDTH } from "./walls";

const TILE_SIZE = 0.575;
const PLANK_WIDTH = 0.2;
const PLANK_LENGTH = 1.4;

function drawPlanks(floor: Context): void {
  const { wood } = floor.style;
  const planks = createRange(ROOM_WIDTH / PLANK_WIDTH + 1).flatMap((column) =>
    createRange(5).map((row) => {
      const start = (row - getNoise(column)) * PLANK_LENGTH;
      return createRectangle(
        (column + 0.5) * PLANK_WIDTH - ROOM_WIDTH / 2,
        start,
        PLANK_WIDTH - 0.005,
        PLANK_LENGTH - 0.008,
      );
    }),
  );
  fillRectangle(floor, [0, 0, ROOM_WIDTH, ROOM_DEPTH], darkenColor(wood, 0.16));
  [0, 0.07, 0.14].forEach((lightness, toneIndex) => {
    const tonePlanks = planks.filter((_, index) => Math.floor(getNoise(index) * 3) === toneIndex);
    fillOutlines(floor, tonePlanks, lightenColor(wood, lightness));
  });
}

function drawTiles(floor: Context, alternateColor: string): void {
  fillRectangle(floor, [0, 0, ROOM_WIDTH, ROOM_DEPTH], darkenColor(floor.style.tile, 0.14));
  [floor.style.tile, alternateColor].forEach((color, parity) => {
    const tiles = createRange(10).flatMap((row) =>
      createRange(4).map((pairIndex) => {
        const column = pairIndex * 2 + ((row + parity) % 2);
        return createRectangle(
          (column + 0.5) * TILE_SIZE - ROOM_WIDTH / 2,
          row * TILE_SIZE,
          TILE_SIZE - 0.007,
          TILE_SIZE - 0.01,
        );
      }),
    );
    fillOutlines(floor, tiles, color);
  });
}

function drawTerrazzo(floor: Context): void {
  const { tile, featureWall, upholstery } = floor.style;
  fillRectangle(floor, [0, 0, ROOM_WIDTH, ROOM_DEPTH], tile);
  [featureWall, upholstery, WHITE].forEach((color, colorIndex) => {
    const chips = createRange(170).map((index) => {
      const seed = index * 3 + colorIndex;
      return createRange(5).map((corner): Point => {
        const [x, y] = rotatePoint([0.012 + getNoise(seed + corner) * 0.03, 0], corner * 72);
        return [(getNoise(seed + 0.3) - 0.5) * ROOM_WIDTH + x, getNoise(seed + 0.6) * 4.5 + y];
      });
    });
    fillOutlines(floor, chips, color, 0.36);
  });
}

export function drawFloor(context: Context): void {
  const floor = transformContext(context, ORIGIN, { pitch: 90 });
  const { floorFinish, tile, featureWall } = context.style;
  switch (floorFinish) {
    case "planks":
      return drawPlanks(floor);
    case "tiles":
      return drawTiles(floor, lightenColor(tile, 0.14));
    case "checker":
      return drawTiles(floor, mixColors(tile, featureWall, 0.6));
    case "terrazzo":
      return drawTerrazzo(floor);
  }
}
