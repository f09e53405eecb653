import { LAMPLIGHT, SHADOW, WHITE } from "./colors";
import type { Point } from "./geometry";

/** Translucent overlays that soften light and shadow; SVG blur filters render far more slowly. */
export const GRADIENTS = {
  curvature: "url(#curvature)",
  sheen: "url(#sheen)",
  leftShade: "url(#leftShade)",
  rightShade: "url(#rightShade)",
  dropShadow: "url(#dropShadow)",
  downlight: "url(#downlight)",
  beam: "url(#beam)",
  contactShadow: "url(#contactShadow)",
  glow: "url(#glow)",
};

/** Each stop is [offset, opacity]. */
function formatStops(color: string, ...stops: Point[]): string {
  return stops
    .map(
      ([offset, opacity]) =>
        `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`,
    )
    .join("");
}

// Vertical gradients end before offset 1, because perspective slants the edge of the filled area.
export const GRADIENT_DEFINITIONS = `
  <linearGradient id="curvature">
    ${formatStops(SHADOW, [0, 0.1], [0.28, 0.02], [0.7, 0.13], [1, 0.3])}
  </linearGradient>
  <linearGradient id="sheen" x2="0.7" y2="1">${formatStops(WHITE, [0, 0.3], [1, 0])}</linearGradient>
  <linearGradient id="leftShade">
    ${formatStops(SHADOW, [0, 0.13], [0.35, 0.05], [1, 0])}
  </linearGradient>
  <linearGradient id="rightShade" href="#leftShade" x1="1" x2="0"/>
  <linearGradient id="dropShadow" x2="0" y2="1">
    ${formatStops(SHADOW, [0, 0.2], [0.8, 0])}
  </linearGradient>
  <linearGradient id="downlight" x2="0" y2="1">
    ${formatStops(LAMPLIGHT, [0, 0.75], [0.35, 0.22], [0.75, 0])}
  </linearGradient>
  <linearGradient id="beam" href="#downlight" y1="1" y2="-0.3"/>
  <radialGradient id="contactShadow">
    ${formatStops(SHADOW, [0, 0.26], [0.5, 0.16], [1, 0])}
  </radialGradient>
  <radialGradient id="glow">${formatStops(LAMPLIGHT, [0, 0.85], [0.4, 0.3], [1, 0])}</radialGradient>`;
