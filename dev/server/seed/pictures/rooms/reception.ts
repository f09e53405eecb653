import { drawPendantLamp, drawToothSign } from "../parts/decor";
import {
  drawArmchair,
  drawCoffeeTable,
  drawReceptionDesk,
  drawRug,
  drawSofa,
} from "../parts/furniture";
import { drawBroadleafPlant, drawPalm } from "../parts/plants";
import { drawArchedWindows, drawPanoramicWindow, drawWindowWithBlind } from "../parts/windows";
import {
  type Layout,
  placeOnBackWall,
  placeOnLeftWall,
  placeOnRightWall,
  placeOnSurface,
} from "./layout";

const SOFA_UNDER_WINDOW: Layout = {
  camera: { target: [-0.6, 1.08, 1.6], azimuth: 26, distance: 4.6, height: 1.55, scale: 262 },
  fixtures: [
    placeOnLeftWall(drawWindowWithBlind, 1.6),
    placeOnBackWall(drawToothSign, 0.1, 1.9),
    placeOnSurface(drawRug, -1.05, 2.35),
  ],
  cabinets: [],
  furniture: [
    placeOnSurface(drawReceptionDesk, 0.3, 0.95),
    placeOnSurface(drawPendantLamp, -0.35, 0.95),
    placeOnSurface(drawPendantLamp, 1, 0.95),
    placeOnSurface(drawSofa, -1.85, 1.85, 90),
    placeOnSurface(drawCoffeeTable, -0.8, 2.35),
    placeOnSurface(drawPalm, -1.6, 0.4),
  ],
};

const FRONT_DESK: Layout = {
  camera: { target: [0, 1.22, 1.3], azimuth: 0, distance: 4.2, height: 1.5, scale: 295 },
  fixtures: [
    placeOnBackWall(drawArchedWindows, 1.15),
    placeOnBackWall(drawToothSign, -0.95, 1.92),
    placeOnSurface(drawRug, 1.15, 1.6),
  ],
  cabinets: [],
  furniture: [
    placeOnSurface(drawReceptionDesk, -0.85, 1.1),
    placeOnSurface(drawPendantLamp, -1.5, 1.1),
    placeOnSurface(drawPendantLamp, -0.1, 1.1),
    placeOnSurface(drawArmchair, 1.45, 1.3, -28),
    placeOnSurface(drawCoffeeTable, 0.75, 1.95),
    placeOnSurface(drawPalm, 1.95, 0.45),
  ],
};

const LOUNGE: Layout = {
  camera: { target: [0.45, 1.12, 1.5], azimuth: -36, distance: 4.4, height: 1.6, scale: 270 },
  fixtures: [
    placeOnBackWall(drawPanoramicWindow, -0.35),
    placeOnRightWall(drawToothSign, 1.6, 1.9),
    placeOnSurface(drawRug, -0.4, 1.45),
  ],
  cabinets: [],
  furniture: [
    placeOnSurface(drawReceptionDesk, 1.45, 1.95, -90),
    placeOnSurface(drawPendantLamp, 1.45, 1.3),
    placeOnSurface(drawPendantLamp, 1.45, 2.75),
    placeOnSurface(drawSofa, -0.3, 0.6),
    placeOnSurface(drawCoffeeTable, -0.4, 1.6),
    placeOnSurface(drawBroadleafPlant, 1.15, 0.4),
  ],
};

export const RECEPTION_LAYOUTS = [SOFA_UNDER_WINDOW, FRONT_DESK, LOUNGE];
