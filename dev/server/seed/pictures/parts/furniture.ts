import { darkenColor, ENAMEL, GRAPHITE, lightenColor, mixColors, STEEL } from "../drawing/colors";
import {
  type Context,
  drawPlacements,
  ORIGIN,
  type Placement,
  transformContext,
} from "../drawing/context";
import { createCircle, createRange, createRectangle, rotatePoint } from "../drawing/geometry";
import { GRADIENTS } from "../drawing/gradients";
import {
  drawContactShadow,
  drawDisc,
  drawTube,
  fillOutlines,
  fillRectangle,
} from "../drawing/shapes";
import { drawBox, drawCylinder, drawRoundedBox, PROFILES } from "../drawing/solids";
import { drawBroadleafPlant, drawPalm } from "./plants";
import { drawGrooves } from "./walls";

export function drawReceptionDesk(context: Context): void {
  const { wood, upholstery } = context.style;
  drawContactShadow(context, ORIGIN, [1.4, 0.7]);
  drawBox(context, [-0.35, 1, -0.2], [0.07, 0.2, 0.03], STEEL);
  drawBox(context, [-0.35, 1.13, -0.18], [0.52, 0.31, 0.025], lightenColor(STEEL, 0.5));
  drawDisc(context, [-0.35, 1.29, -0.16], 0.025, STEEL);
  drawBox(context, ORIGIN, [1.8, 0.08, 0.5], darkenColor(wood, 0.55));
  drawBox(context, [0, 0.08, 0], [1.9, 0.92, 0.6], wood);
  const front = transformContext(context, [0, 0.08, 0.3]);
  drawGrooves(front, [1.9, 0.92], 0.055);
  fillRectangle(front, [0.6, 0, 0.7, 0.92], upholstery);
  fillRectangle(front, [0, 0.55, 1.9, 0.37], GRADIENTS.downlight, 0.6);
  drawBox(context, [0, 1, 0.04], [2, 0.055, 0.64], ENAMEL);
  drawPlacements(transformContext(context, [0, 1.055, 0.12]), [
    { draw: drawBroadleafPlant, position: [0.75, 0, 0], scale: 0.28 },
    { draw: drawDeskBell, position: [0.2, 0, 0.1] },
  ]);
}

function drawDeskBell(context: Context): void {
  drawCylinder(context, ORIGIN, [0.11, 0.012], GRAPHITE);
  drawCylinder(context, [0, 0.012, 0], [0.1, 0.055], context.style.accent, PROFILES.dome);
}

function drawSeating(
  context: Context,
  seatCount: number,
  color: string,
  pillowColor: string,
): void {
  const width = seatCount * 0.58;
  const drawArm = (arm: Context): void =>
    drawRoundedBox(arm, [0, 0.17, 0], [0.16, 0.44, 0.74], color, PROFILES.cushion);
  const drawSeat = (seat: Context): void => {
    const backrest = transformContext(seat, [0, 0.6, -0.38], { pitch: 80 });
    drawRoundedBox(backrest, ORIGIN, [0.62, 0.18, 0.56], color, PROFILES.cushion);
    drawRoundedBox(seat, [0, 0.18, 0], [0.66, 0.13, 0.68], darkenColor(color, 0.15));
    drawRoundedBox(seat, [0, 0.3, 0.06], [0.61, 0.15, 0.62], color, PROFILES.cushion);
  };
  const drawSeatWithPillow = (seat: Context): void => {
    drawSeat(seat);
    const pillow = transformContext(seat, [0, 0.59, -0.17], { pitch: 68, roll: 8 });
    drawRoundedBox(pillow, ORIGIN, [0.36, 0.1, 0.32], pillowColor, PROFILES.cushion);
  };

  drawContactShadow(context, ORIGIN, [width / 2 + 0.4, 0.6]);
  for (const [x, z] of createRectangle(0, -0.26, width + 0.08, 0.52)) {
    drawTube(
      context,
      0.035,
      darkenColor(context.style.wood, 0.25),
      [x, 0.2, z],
      [x * 1.04, 0.01, z * 1.1],
    );
  }
  drawPlacements(context, [
    { draw: drawArm, position: [-width / 2 - 0.06, 0, 0] },
    { draw: drawArm, position: [width / 2 + 0.06, 0, 0] },
    ...createRange(seatCount).map((index): Placement => ({
      draw: index % 2 === 0 ? drawSeatWithPillow : drawSeat,
      position: [(index + 0.5) * 0.58 - width / 2, 0, 0],
    })),
  ]);
}

export function drawSofa(context: Context): void {
  drawSeating(context, 3, context.style.upholstery, context.style.accent);
}

export function drawArmchair(context: Context): void {
  drawSeating(context, 1, context.style.accent, context.style.wall);
}

export function drawCoffeeTable(context: Context): void {
  const { wood, upholstery } = context.style;
  drawContactShadow(context, ORIGIN, [0.42, 0.42]);
  for (const angle of [270, 30, 150]) {
    const [x, z] = rotatePoint([0.26, 0], angle);
    drawTube(context, 0.028, darkenColor(wood, 0.25), [x * 0.7, 0.38, z * 0.7], [x, 0.01, z]);
  }
  drawCylinder(context, [0, 0.38, 0], [0.68, 0.035], ENAMEL);
  drawPalm(transformContext(context, [0.14, 0.415, -0.08], { scale: 0.2 }));
  drawBox(
    transformContext(context, [-0.1, 0.415, 0.06], { yaw: 20 }),
    ORIGIN,
    [0.26, 0.025, 0.19],
    upholstery,
  );
}

export function drawRug(context: Context): void {
  const { wall, featureWall } = context.style;
  const outline = createCircle([0, 0], 0.9, 72);
  [mixColors(wall, featureWall, 0.55), wall, mixColors(wall, featureWall, 0.3)].forEach(
    (color, ringIndex) => {
      fillOutlines(
        transformContext(context, ORIGIN, { pitch: 90, scale: 1 - ringIndex * 0.07 }),
        [outline],
        color,
      );
    },
  );
}
