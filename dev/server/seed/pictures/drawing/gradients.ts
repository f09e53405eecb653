import { LAMPLIGHT, SHADOW, WHITE } from "./colors";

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

function formatStop(offset: number, color: string, opacity: number): string {
  return `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`;
}

export const GRADIENT_DEFINITIONS = `
  <linearGradient id="curvature">
    ${formatStop(0, SHADOW, 0.1)}${formatStop(0.28, SHADOW, 0.02)}
    ${formatStop(0.7, SHADOW, 0.13)}${formatStop(1, SHADOW, 0.3)}
  </linearGradient>
  <linearGradient id="sheen" x2="0.7" y2="1">
    ${formatStop(0, WHITE, 0.3)}${formatStop(1, WHITE, 0)}
  </linearGradient>
  <linearGradient id="leftShade">
    ${formatStop(0, SHADOW, 0.13)}${formatStop(0.35, SHADOW, 0.05)}${formatStop(1, SHADOW, 0)}
  </linearGradient>
  <linearGradient id="rightShade" href="#leftShade" x1="1" x2="0"/>
  <linearGradient id="dropShadow" x2="0" y2="1">
    ${formatStop(0, SHADOW, 0.2)}${formatStop(1, SHADOW, 0)}
  </linearGradient>
  <linearGradient id="downlight" x2="0" y2="1">
    ${formatStop(0, LAMPLIGHT, 0.75)}${formatStop(0.45, LAMPLIGHT, 0.24)}${formatStop(1, LAMPLIGHT, 0)}
  </linearGradient>
  <linearGradient id="beam" href="#downlight" y1="1" y2="0"/>
  <radialGradient id="contactShadow">
    ${formatStop(0, SHADOW, 0.38)}${formatStop(0.5, SHADOW, 0.18)}${formatStop(1, SHADOW, 0)}
  </radialGradient>
  <radialGradient id="glow">
    ${formatStop(0, LAMPLIGHT, 0.85)}${formatStop(0.4, LAMPLIGHT, 0.3)}${formatStop(1, LAMPLIGHT, 0)}
  </radialGradient>`;
