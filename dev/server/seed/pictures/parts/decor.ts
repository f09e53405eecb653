import { darkenColor, GRAPHITE, SHADOW, WHITE } from "../drawing/colors";
import { type Context, ORIGIN, transformContext } from "../drawing/context";
import { GRADIENTS } from "../drawing/gradients";
import { drawDecal, drawDisc, drawTube, fillRectangle } from "../drawing/shapes";
import { drawCylinder, PROFILES } from "../drawing/solids";
import { ROOM_HEIGHT } from "./walls";

/** A molar, about one unit wide and high, centred on the origin with its roots towards -y. */
export const TOOTH_PATH =
  "M0 .4C.2 .56 .47 .5 .45 .18C.44 0 .35 -.08 .33 -.25C.3 -.56 .16 -.56 .12 -.3C.08 -.06 -.08 -.06 -.12 -.3C-.16 -.56 -.3 -.56 -.33 -.25C-.35 -.08 -.44 0 -.45 .18C-.47 .5 -.2 .56 0 .4Z";

export function drawToothSign(context: Context): void {
  drawDisc(context, ORIGIN, 0.75, GRADIENTS.glow);
  drawDisc(context, ORIGIN, 0.37, context.style.accent);
  drawDisc(context, ORIGIN, 0.35, context.style.upholstery);
  drawDecal(context, ORIGIN, `<path d="${TOOTH_PATH}" transform="scale(.42)" fill="${WHITE}"/>`);
}

export function drawPrints(context: Context): void {
  const { accent, upholstery, featureWall, wood } = context.style;
  const motifs = [
    `<circle cx=".05" cy=".12" r=".075" fill="${accent}"/>
    <path d="M-.16 -.22V-.06Q-.07 .08 .03 -.06T.16 -.08V-.22Z" fill="${upholstery}"/>`,
    `<path d="M-.14 -.22V.06A.14 .14 0 0 0 .14 .06V-.22Z" fill="${featureWall}"/>
    <path d="M-.07 -.22V0A.07 .07 0 0 0 .07 0V-.22Z" fill="${accent}"/>`,
  ];
  motifs.forEach((motif, index) => {
    const print = transformContext(context, [index * 0.56 - 0.28, 0, 0]);
    fillRectangle(print, [0.015, -0.335, 0.47, 0.63], SHADOW, 0.14);
    fillRectangle(print, [0, -0.31, 0.46, 0.62], darkenColor(wood, 0.12));
    fillRectangle(print, [0, -0.29, 0.42, 0.58], "#fffcf5");
    drawDecal(print, ORIGIN, motif);
  });
}

export function drawClock(context: Context): void {
  drawDisc(context, [0.01, -0.02, 0], 0.22, GRADIENTS.contactShadow);
  drawDisc(context, ORIGIN, 0.16, context.style.wood);
  drawDisc(context, ORIGIN, 0.14, WHITE);
  drawTube(context, 0.012, GRAPHITE, [-0.055, 0.04, 0], ORIGIN, [0.085, 0.06, 0]);
}

/** Hangs from the ceiling above its origin. */
export function drawPendantLamp(context: Context): void {
  drawTube(context, 0.008, GRAPHITE, [0, ROOM_HEIGHT, 0], [0, 2.15, 0]);
  drawCylinder(context, [0, ROOM_HEIGHT - 0.03, 0], [0.1, 0.03], GRAPHITE);
  drawDisc(context, [0, 1.95, 0], 0.36, GRADIENTS.glow);
  drawDisc(context, [0, 2, 0], 0.05, WHITE);
  drawCylinder(context, [0, 2, 0], [0.32, 0.17], context.style.accent, PROFILES.dome);
}
