import { ENAMEL, lightenColor } from "../drawing/colors";
import { type Context, createBillboardContext, ORIGIN, transformContext } from "../drawing/context";
import { createRange } from "../drawing/geometry";
import { drawContactShadow, drawDecal, drawDisc } from "../drawing/shapes";
import { drawCylinder, PROFILES } from "../drawing/solids";
import { getCyclicItem } from "../styles";

const LEAF_COLORS = ["#256b4c", "#38875a", "#57a468"];

function formatBroadLeaf(length: number, color: string): string {
  return `<path d="M0 0V${length}" stroke="${color}" stroke-width=".014"/>
    <g transform="translate(0 ${length - 0.02})">
      <path d="M0 0C-.18 .08 -.13 .36 .03 .5C.15 .32 .16 .08 0 0Z" fill="${color}"/>
      <path d="M0 0C-.18 .08 -.13 .36 .03 .5Q-.01 .25 0 0Z" fill="${lightenColor(color, 0.16)}"/>
    </g>`;
}

function formatPalmFrond(length: number, color: string): string {
  const leaflets = createRange(10).map((index) => {
    const y = length - 0.2 + index * 0.06;
    const reach = 0.17 - index * 0.013;
    return [-reach, reach]
      .map((x) => `M0 ${y}q${x * 0.8} .02 ${x} .14Q${x * 0.4} ${y + 0.06} 0 ${y + 0.02}Z`)
      .join("");
  });
  return `<path d="M0 0V${length + 0.42}" stroke="${color}" stroke-width=".01"/>
    <path d="${leaflets.join("")}" fill="${color}"/>`;
}

function drawFoliage(context: Context, formatLeaf: typeof formatBroadLeaf): void {
  const leaves = [2, -13, 15, -26, 28, -6, 9, -38, 40].map((angle, index) => {
    const leaf = formatLeaf(
      0.85 - index * 0.075,
      getCyclicItem(LEAF_COLORS, Math.floor(index / 3)),
    );
    return `<g transform="rotate(${angle}) scale(${-Math.sign(angle)} 1)">${leaf}</g>`;
  });
  drawDecal(createBillboardContext(context, [0, 0.39, 0], 0.8), ORIGIN, leaves.join(""));
}

function drawPot(context: Context, color: string): void {
  drawContactShadow(context, ORIGIN, [0.32, 0.32]);
  drawCylinder(context, ORIGIN, [0.38, 0.4], color, PROFILES.tapered);
  drawDisc(transformContext(context, [0, 0.4, 0], { pitch: -90 }), ORIGIN, 0.16, "#54402f");
}

export function drawBroadleafPlant(context: Context): void {
  drawPot(context, context.style.accent);
  drawFoliage(context, formatBroadLeaf);
}

export function drawPalm(context: Context): void {
  drawPot(context, ENAMEL);
  drawFoliage(context, formatPalmFrond);
}
