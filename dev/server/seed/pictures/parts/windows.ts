import { projectPolygon } from "../drawing/camera";
import { ENAMEL, GRAPHITE, lightenColor, SHADOW, WHITE } from "../drawing/colors";
import { type Context, ORIGIN, transformContext } from "../drawing/context";
import { createRange, createRectangle, type Point, rotatePoint } from "../drawing/geometry";
import { fillOutlines, fillRectangle, formatPolygon, projectOutline } from "../drawing/shapes";
import { drawBox } from "../drawing/solids";
import { drawScenery } from "./scenery";

const WINDOW_TOP = 2.4;

interface WindowOptions {
  width: number;
  sillHeight: number;
  paneCount: number;
  frameColor: string;
}

function castSunlight(context: Context, pane: Point[]): void {
  const positions = pane.map(([x, y]) => context.toWorld([x + y * 0.25, 0, y * 1.25]));
  context.canvas.sunlightPaths.push(formatPolygon(projectPolygon(context.camera, positions)));
}

function drawPanes(context: Context, panes: Point[][]): void {
  const { elements } = context.canvas;
  const clipId = `panes${elements.length}`;
  const pathData = panes.map((pane) => projectOutline(context, pane)).join("");
  elements.push(
    `<clipPath id="${clipId}"><path d="${pathData}"/></clipPath><g clip-path="url(#${clipId})">`,
  );
  drawScenery(context);
  const reflections = [createRectangle(-0.9, 0, 0.3, 4), createRectangle(-0.62, 0, 0.08, 4)];
  fillOutlines(transformContext(context, ORIGIN, { roll: -28 }), reflections, WHITE, 0.14);
  elements.push("</g>");
  for (const pane of panes) castSunlight(context, pane);
}

function drawWindow(
  context: Context,
  { width, sillHeight, paneCount, frameColor }: WindowOptions,
): void {
  const height = WINDOW_TOP - sillHeight;
  const paneWidth = width / paneCount;
  fillRectangle(context, [0.015, sillHeight - 0.11, width + 0.11, height + 0.15], SHADOW, 0.12);
  fillRectangle(context, [0, sillHeight - 0.04, width + 0.06, height + 0.09], frameColor);
  drawPanes(
    context,
    createRange(paneCount).map((index) =>
      createRectangle((index + 0.5) * paneWidth - width / 2, sillHeight, paneWidth - 0.04, height),
    ),
  );
  drawBox(context, [0, sillHeight - 0.07, 0.05], [width + 0.16, 0.035, 0.1], ENAMEL);
}

export function drawPanoramicWindow(context: Context): void {
  drawWindow(context, { width: 3.3, sillHeight: 0.6, paneCount: 4, frameColor: GRAPHITE });
}

export function drawWindowWithBlind(context: Context): void {
  drawWindow(context, { width: 1.8, sillHeight: 0.95, paneCount: 3, frameColor: WHITE });
  const slats = createRange(5).map((index) =>
    createRectangle(0, WINDOW_TOP - 0.05 * (index + 1), 1.86, 0.038),
  );
  fillOutlines(
    transformContext(context, [0, 0, 0.03]),
    slats,
    lightenColor(context.style.wood, 0.3),
  );
  drawBox(context, [0, WINDOW_TOP, 0.04], [1.92, 0.07, 0.08], context.style.wood);
}

export function drawArchedWindows(context: Context): void {
  const createArches = (width: number, bottom: number): Point[][] =>
    [-0.52, 0.52].map((centreX) => {
      const arc = createRange(19).map((step): Point => {
        const [x, y] = rotatePoint([width / 2, 0], step * 10);
        return [centreX + x, 2.02 + y];
      });
      return [[centreX + width / 2, bottom], ...arc, [centreX - width / 2, bottom]];
    });
  fillOutlines(context, createArches(0.94, 0.7), SHADOW, 0.1);
  fillOutlines(context, createArches(0.9, 0.76), WHITE);
  drawPanes(context, createArches(0.78, 0.82));
  for (const x of [-0.52, 0.52]) {
    fillRectangle(context, [x, 0.8, 0.025, 1.62], WHITE);
    fillRectangle(context, [x, 1.98, 0.8, 0.025], WHITE);
    drawBox(context, [x, 0.74, 0.05], [0.96, 0.035, 0.1], ENAMEL);
  }
}
