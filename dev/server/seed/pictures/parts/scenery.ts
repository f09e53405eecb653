import { LAMPLIGHT, mixColors, SHADOW, WHITE } from "../drawing/colors";
import type { Context } from "../drawing/context";
import {
  createCircle,
  createRange,
  createRectangle,
  getNoise,
  type Point,
} from "../drawing/geometry";
import { drawDecal, drawDisc, fillOutlines, fillRectangle } from "../drawing/shapes";

// Scenery is drawn flat in the window's plane, wider than any window, and clipped to the glass.
const SCENERY_WIDTH = 4;

function drawSky(context: Context, zenithColor: string, horizonColor: string): void {
  fillRectangle(context, [0, 0, SCENERY_WIDTH, 1.1], horizonColor);
  for (const band of createRange(20)) {
    fillRectangle(
      context,
      [0, 1 + band * 0.08, SCENERY_WIDTH, 0.1],
      mixColors(horizonColor, zenithColor, band / 19),
    );
  }
  for (const index of createRange(4)) {
    drawDecal(
      context,
      [index * 0.85 - 1.4, 1.95 + getNoise(index + 4) * 0.28, 0],
      `<path d="M-.2 0A.055 .055 0 0 0 -.13 .07A.09 .09 0 0 0 .04 .09A.06 .06 0 0 0 .14 .05A.05 .05 0 0 0 .2 0Z" fill="${WHITE}" fill-opacity=".75"/>`,
    );
  }
}

function drawRidge(context: Context, height: number, amplitude: number, color: string): void {
  const crest = createRange(81).map((step): Point => {
    const x = (step / 80 - 0.5) * SCENERY_WIDTH;
    return [x, height + amplitude * (Math.sin(x * 2.6 + height * 19) + 0.4 * Math.sin(x * 6.1))];
  });
  fillOutlines(context, [[[-SCENERY_WIDTH / 2, 0], ...crest, [SCENERY_WIDTH / 2, 0]]], color);
}

function drawSkyline(context: Context, layerColors: string[], windowColor: string): void {
  layerColors.forEach((color, layerIndex) => {
    const towers = createRange(13).map((index) => ({
      x: index * 0.31 - 1.9 + getNoise(index + layerIndex * 50) * 0.16,
      height: 1.45 - layerIndex * 0.28 + getNoise(index * 3 + layerIndex) * 0.48,
    }));
    const windows = towers.flatMap(({ x, height }) =>
      createRange(27).map((index) =>
        createRectangle(
          x - 0.065 + (index % 3) * 0.045,
          height - 0.07 * (Math.floor(index / 3) + 1),
          0.026,
          0.03,
        ),
      ),
    );
    fillRectangle(context, [0, 0, SCENERY_WIDTH, 1.25 - layerIndex * 0.28], color);
    fillOutlines(
      context,
      towers.map(({ x, height }) => createRectangle(x, 0, 0.21, height)),
      color,
    );
    if (layerIndex === 0) return;
    fillOutlines(
      context,
      towers.map(({ x, height }) => createRectangle(x + 0.083, 0, 0.044, height)),
      SHADOW,
      0.12,
    );
    fillOutlines(
      context,
      windows.filter((_, index) => getNoise(index) < 0.7),
      windowColor,
      0.7,
    );
  });
}

function drawSea(context: Context): void {
  drawDecal(
    context,
    [0, 1.45, 0],
    `<path d="M-1.5 0Q-1.1 .4 -.8 .16Q-.6 .26 -.3 0Z" fill="#9cc7cb"/>
    <path d="M-.3 0C-.15 .25 0 .24 .12 .1C.25 .62 .5 .6 .64 0Z" fill="#67a59d"/>`,
  );
  fillRectangle(context, [0, 0, SCENERY_WIDTH, 1.48], "#3aa5cc");
  drawRidge(context, 1.28, 0.015, "#5cc6d6");
  drawRidge(context, 1.08, 0.03, "#97e0dc");
  drawRidge(context, 0.94, 0.04, WHITE);
  drawRidge(context, 0.91, 0.04, "#f5e2b8");
  const ripples = createRange(30).map((index) =>
    createRectangle(index * 0.13 - 2, 1.12 + getNoise(index) * 0.32, 0.12, 0.007),
  );
  fillOutlines(context, ripples, WHITE, 0.6);
}

function drawTrees(context: Context, height: number): void {
  ["#a8d3ab", "#7aba88", "#519d6d"].forEach((color, layerIndex) => {
    const canopyHeight = height - layerIndex * 0.27;
    const crowns = createRange(30).map((index) => {
      const radius = 0.08 + getNoise(index + layerIndex * 40) * 0.09;
      const centreY = canopyHeight + Math.abs(Math.sin(index * 0.6 + layerIndex * 2)) * 0.13 - 0.03;
      return createCircle([index * 0.135 - 2, centreY], radius, 20);
    });
    fillOutlines(
      context,
      [createRectangle(0, 0, SCENERY_WIDTH, canopyHeight + 0.03), ...crowns],
      color,
    );
  });
}

export function drawScenery(context: Context): void {
  const { scenery } = context.style;
  if (scenery === "sunset") {
    drawSky(context, "#c99fd0", "#ffd998");
    drawDisc(context, [-0.55, 1.9, 0], 0.13, LAMPLIGHT);
    return drawSkyline(context, ["#dba6ad", "#a481a8", "#6a5f92"], "#ffe2a0");
  }
  drawSky(context, "#86c8f0", "#f0f9f8");
  switch (scenery) {
    case "skyline":
      return drawSkyline(context, ["#b9d8ea", "#9fc3dc", "#86accb"], WHITE);
    case "sea":
      return drawSea(context);
    case "trees":
      return drawTrees(context, 1.6);
    case "hills":
      drawRidge(context, 1.7, 0.12, "#a9cbd8");
      drawRidge(context, 1.48, 0.1, "#84b5b0");
      return drawTrees(context, 1.15);
  }
}
