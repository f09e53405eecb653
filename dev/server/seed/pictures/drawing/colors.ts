export const WHITE = "#ffffff";
export const ENAMEL = "#f8f9fa";
export const STEEL = "#b4c0c9";
export const GRAPHITE = "#333d49";
export const SHADOW = "#232c47";
export const LAMPLIGHT = "#fff4d2";
export const DISPLAY = "#7fe0e6";
export const SURGICAL_BLUE = "#7dbbe3";

/** Interpolates two `#rrggbb` colours: `ratio` 0 gives `first` and 1 gives `second`. */
export function mixColors(first: string, second: string, ratio: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const start = parseInt(first.slice(offset, offset + 2), 16);
    const end = parseInt(second.slice(offset, offset + 2), 16);
    return Math.round(start + (end - start) * ratio);
  });
  return `#${Buffer.from(channels).toString("hex")}`;
}

export function lightenColor(color: string, ratio: number): string {
  return mixColors(color, WHITE, ratio);
}

export function darkenColor(color: string, ratio: number): string {
  return mixColors(color, SHADOW, ratio);
}
