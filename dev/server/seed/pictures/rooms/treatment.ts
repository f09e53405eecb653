import { createCounter, createWallCabinets, drawShelves, drawTrolley } from "../parts/cabinets";
import { drawPrints, drawToothSign } from "../parts/decor";
import { drawDentalChair, drawStool } from "../parts/dentalChair";
import { drawArmchair, drawRug } from "../parts/furniture";
import { drawMicroscope, drawRadiographMonitor, drawXrayArm } from "../parts/imaging";
import { drawBroadleafPlant, drawPalm } from "../parts/plants";
import { drawPedalBin } from "../parts/sterilisers";
import { drawGloveBoxes, drawJars, drawSink } from "../parts/supplies";
import { drawArchedWindows, drawPanoramicWindow, drawWindowWithBlind } from "../parts/windows";
import {
  type Layout,
  placeOnBackWall,
  placeOnLeftWall,
  placeOnRightWall,
  placeOnSurface,
} from "./layout";

const drawShortCounter = createCounter(3, [
  placeOnSurface(drawSink, 0.35, 0),
  placeOnSurface(drawJars, -0.42, -0.08),
]);

const drawLongCounter = createCounter(5, [
  placeOnSurface(drawSink, -0.65, 0),
  placeOnSurface(drawJars, 0.2, -0.1),
  placeOnSurface(drawGloveBoxes, 0.9, -0.05),
]);

const WINDOW_AND_COUNTER: Layout = {
  camera: { target: [-0.3, 1, 1.7], azimuth: 16, distance: 4.4, height: 1.55, scale: 285 },
  fixtures: [placeOnBackWall(drawWindowWithBlind, 0.45), placeOnLeftWall(drawPrints, 1.3, 1.7)],
  cabinets: [
    placeOnBackWall(drawShortCounter, -1.52),
    placeOnBackWall(createWallCabinets(3), -1.52),
  ],
  furniture: [
    placeOnSurface(drawDentalChair, -0.35, 1.8, -18),
    placeOnSurface(drawStool, -1.4, 2.15, 60),
    placeOnSurface(drawBroadleafPlant, 1.5, 0.9),
  ],
};

const MICROSCOPE_CORNER: Layout = {
  camera: { target: [-0.6, 1, 1.95], azimuth: 32, distance: 4.4, height: 1.62, scale: 280 },
  fixtures: [
    placeOnLeftWall(drawWindowWithBlind, 1.6),
    placeOnBackWall(drawRadiographMonitor, 0.1, 1.75),
  ],
  cabinets: [placeOnBackWall(drawLongCounter, -0.1), placeOnBackWall(drawShelves, -1.2, 1.6)],
  furniture: [
    placeOnSurface(drawDentalChair, -0.5, 1.85, 4),
    placeOnSurface(drawMicroscope, -1.93, 2.8, 40),
    placeOnSurface(drawStool, -1.3, 2.6, 100),
  ],
};

const ARCHED_WINDOWS: Layout = {
  camera: { target: [0, 1.02, 1.7], azimuth: 0, distance: 4, height: 1.5, scale: 280 },
  fixtures: [placeOnBackWall(drawArchedWindows, -0.85), placeOnLeftWall(drawPrints, 1, 1.75)],
  cabinets: [placeOnBackWall(drawShortCounter, 1.52), placeOnBackWall(drawShelves, 1.55, 1.6)],
  furniture: [
    placeOnSurface(drawDentalChair, -0.2, 1.7, -42),
    placeOnSurface(drawStool, 1.5, 1.9, -40),
    placeOnSurface(drawPalm, -1.65, 1.1),
  ],
};

const PANORAMA: Layout = {
  camera: { target: [0.2, 1, 1.75], azimuth: -14, distance: 4.4, height: 1.4, scale: 285 },
  fixtures: [
    placeOnBackWall(drawPanoramicWindow, -0.1),
    placeOnRightWall(drawRadiographMonitor, 0.9, 1.7),
  ],
  cabinets: [placeOnRightWall(drawLongCounter, 1.3)],
  furniture: [
    placeOnSurface(drawDentalChair, 0.1, 1.75, -40),
    placeOnSurface(drawStool, -0.9, 1.75, 30),
    placeOnSurface(drawTrolley, -1.45, 0.7, 10),
  ],
};

const CABINET_WALL: Layout = {
  camera: { target: [0.55, 0.98, 1.85], azimuth: -33, distance: 4.3, height: 1.7, scale: 275 },
  fixtures: [placeOnRightWall(drawPanoramicWindow, 2.2)],
  cabinets: [placeOnBackWall(drawLongCounter, 0.3), placeOnBackWall(createWallCabinets(5), 0.3)],
  furniture: [
    placeOnSurface(drawDentalChair, 0.55, 1.75, -78),
    placeOnSurface(drawStool, -0.45, 1.5, 10),
    placeOnSurface(drawPedalBin, 1.85, 0.3),
  ],
};

const XRAY_WALL: Layout = {
  camera: { target: [0, 1, 1.55], azimuth: 20, distance: 4.2, height: 1.85, scale: 275 },
  fixtures: [
    placeOnLeftWall(drawArchedWindows, 1.3),
    placeOnBackWall(drawRadiographMonitor, 1, 1.8),
    placeOnBackWall(drawXrayArm, -2.05, 1.45),
  ],
  cabinets: [],
  furniture: [
    placeOnSurface(drawDentalChair, 0, 1.45, -32),
    placeOnSurface(drawStool, -1, 1.85, 70),
    placeOnSurface(drawTrolley, 1.55, 0.75, -8),
    placeOnSurface(drawBroadleafPlant, -1.9, 1.5),
  ],
};

const CLOSE_UP: Layout = {
  camera: { target: [0.15, 1.2, 1.4], azimuth: -6, distance: 3.4, height: 1.4, scale: 375 },
  fixtures: [placeOnBackWall(drawWindowWithBlind, 1.25), placeOnBackWall(drawPrints, -1, 1.85)],
  cabinets: [],
  furniture: [
    placeOnSurface(drawDentalChair, 0.1, 1.5, -30),
    placeOnSurface(drawTrolley, -1.15, 0.5, 8),
    placeOnSurface(drawStool, -0.85, 1.7, 40),
  ],
};

const CONSULTATION_CORNER: Layout = {
  camera: { target: [0, 1.04, 1.5], azimuth: -7, distance: 5, height: 1.5, scale: 260 },
  fixtures: [
    placeOnBackWall(drawWindowWithBlind, 1.2),
    placeOnBackWall(drawToothSign, -1.15, 1.85),
    placeOnSurface(drawRug, -1.2, 1.3),
  ],
  cabinets: [],
  furniture: [
    placeOnSurface(drawDentalChair, 0.55, 1.55, -46),
    placeOnSurface(drawStool, -0.55, 1.7, 25),
    placeOnSurface(drawArmchair, -1.5, 1.15, 30),
    placeOnSurface(drawPalm, -1.95, 0.35),
  ],
};

export const TREATMENT_LAYOUTS = [
  WINDOW_AND_COUNTER,
  MICROSCOPE_CORNER,
  ARCHED_WINDOWS,
  PANORAMA,
  CABINET_WALL,
  XRAY_WALL,
  CLOSE_UP,
  CONSULTATION_CORNER,
];
