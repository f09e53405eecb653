import { createCounter, createWallCabinets, drawShelves } from "../parts/cabinets";
import { drawClock } from "../parts/decor";
import {
  drawAutoclave,
  drawPedalBin,
  drawPouchRail,
  drawPouchSealer,
  drawSharpsContainer,
  drawTowelDispenser,
  drawUltrasonicCleaner,
} from "../parts/sterilisers";
import { drawInstrumentTray, drawSink } from "../parts/supplies";
import { drawWindowWithBlind } from "../parts/windows";
import { type Layout, placeOnBackWall, placeOnLeftWall, placeOnSurface } from "./layout";

// Items follow the processing order: washing, ultrasonic cleaning, sealing, autoclave.
const drawFullBench = createCounter(6, [
  placeOnSurface(drawSink, -1.05, 0),
  placeOnSurface(drawUltrasonicCleaner, -0.48, 0),
  placeOnSurface(drawPouchSealer, 0.05, 0.03),
  placeOnSurface(drawAutoclave, 0.75, 0),
  placeOnSurface(drawSharpsContainer, 1.32, 0),
]);

const drawWashingBench = createCounter(3, [
  placeOnSurface(drawSink, -0.15, 0),
  placeOnSurface(drawUltrasonicCleaner, 0.5, 0),
]);

const drawPackingBench = createCounter(5, [
  placeOnSurface(drawSharpsContainer, -0.9, -0.1),
  placeOnSurface(drawPouchSealer, -0.42, 0.03),
  placeOnSurface(drawAutoclave, 0.36, 0),
  placeOnSurface(drawInstrumentTray, 0.98, 0.08),
]);

const STRAIGHT_BENCH: Layout = {
  camera: { target: [0, 1.18, 0.4], azimuth: -14, distance: 3.6, height: 1.65, scale: 320 },
  fixtures: [
    placeOnBackWall(drawPouchRail, -0.2, 1.64),
    placeOnBackWall(drawTowelDispenser, -1.4, 1.35),
  ],
  cabinets: [placeOnBackWall(createWallCabinets(6), 0), placeOnBackWall(drawFullBench, 0)],
  furniture: [placeOnSurface(drawPedalBin, 1.72, 0.5)],
};

const CORNER_BENCH: Layout = {
  camera: { target: [-1.25, 1.22, 0.7], azimuth: 36, distance: 3.5, height: 1.68, scale: 340 },
  fixtures: [
    placeOnLeftWall(drawWindowWithBlind, 1.4, 0.12),
    placeOnBackWall(drawPouchRail, -1.65, 1.62),
  ],
  cabinets: [
    placeOnBackWall(createWallCabinets(5), -1.03),
    placeOnBackWall(drawPackingBench, -1.03),
  ],
  furniture: [placeOnLeftWall(drawWashingBench, 1.35), placeOnSurface(drawPedalBin, -2, 2.3, 70)],
};

const OPEN_SHELVES: Layout = {
  camera: { target: [0.1, 1.25, 0.4], azimuth: 20, distance: 3.3, height: 1.7, scale: 335 },
  fixtures: [
    placeOnBackWall(drawPouchRail, 0.75, 1.9),
    placeOnBackWall(drawClock, 0.75, 2.22),
    placeOnBackWall(drawTowelDispenser, -1.55, 1.4),
    placeOnBackWall(drawShelves, -0.5, 1.6),
  ],
  cabinets: [placeOnBackWall(drawFullBench, 0)],
  furniture: [placeOnSurface(drawPedalBin, -1.78, 0.6)],
};

export const STERILISATION_LAYOUTS = [STRAIGHT_BENCH, CORNER_BENCH, OPEN_SHELVES];
