import { type ReactNode, useId } from "react";

const TILE_SIZE = 600;
const STREET_XS = [38, 84, 122, 214, 262, 300, 352, 396, 488, 530, 574];
const STREET_YS = [30, 96, 150, 276, 334, 400, 452, 566];
const STREETS_PATH = [
  ...STREET_XS.map((x) => `M${x} 0V${TILE_SIZE}`),
  ...STREET_YS.map((y) => `M0 ${y}H${TILE_SIZE}`),
].join("");
const AVENUES_PATH = "M168 0V600M442 0V600M0 212H600M0 510C150 510 200 470 300 490S480 510 600 510";

const PALETTES = {
  light: {
    land: "#eceae4",
    street: "#ffffff",
    avenue: "#fbe3a1",
    park: "#c5e5c0",
    lake: "#a9d5ee",
  },
  dark: { land: "#1c2532", street: "#303c4d", avenue: "#55607a", park: "#1d3d34", lake: "#14304a" },
};

interface StreetPatternProps {
  isDark: boolean;
  offset: { x: number; y: number };
}

/** A tiled pattern of fictional streets, translated by `offset`. */
export function StreetPattern({ isDark, offset }: StreetPatternProps): ReactNode {
  const patternId = useId();
  const palette = PALETTES[isDark ? "dark" : "light"];
  return (
    <svg aria-hidden width="100%" height="100%">
      <pattern
        id={patternId}
        width={TILE_SIZE}
        height={TILE_SIZE}
        patternUnits="userSpaceOnUse"
        patternTransform={`translate(${offset.x} ${offset.y}) rotate(-24) scale(0.8)`}
      >
        <rect width={TILE_SIZE} height={TILE_SIZE} fill={palette.land} />
        <path d={STREETS_PATH} stroke={palette.street} strokeWidth={5} />
        <path d="M168 212L442 30M0 400L168 276" stroke={palette.street} strokeWidth={8} />
        <rect x={218} y={280} width={174} height={116} rx={8} fill={palette.park} />
        <rect x={42} y={34} width={76} height={58} rx={6} fill={palette.park} />
        <rect x={492} y={404} width={34} height={44} rx={6} fill={palette.park} />
        <path d="M256 336q12-34 50-22t50 18-24 34-46-4-30-26" fill={palette.lake} />
        <path d={AVENUES_PATH} fill="none" stroke={palette.avenue} strokeWidth={11} />
      </pattern>
      <rect width="100%" height="100%" fill={palette.land} />
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </svg>
  );
}
