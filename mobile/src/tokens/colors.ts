// A tone has up to four roles: the base (rails, icons, charts), `-fill` under `on-fill` text,
// `-text` on the page, a card or its tint, and `-tint`, the base at 12% (18% in dark).
const LIGHT_COLORS = {
  page: "#fbfcfe",
  card: "#ffffff",
  foreground: "#18181b",
  muted: "#66666f",
  divider: "#e4e4e7",
  outline: "#91919c",
  "on-fill": "#ffffff",
  scrim: "rgba(0, 0, 0, 0.6)",
  "neutral-tint": "rgba(145, 145, 156, 0.12)",
  brand: "#0a9e91",
  "brand-fill": "#08857a",
  "brand-text": "#08786e",
  "brand-tint": "rgba(10, 158, 145, 0.12)",
  success: "#16a34a",
  "success-text": "#117b38",
  "success-tint": "rgba(22, 163, 74, 0.12)",
  warning: "#ca8a04",
  "warning-text": "#916303",
  "warning-tint": "rgba(202, 138, 4, 0.12)",
  danger: "#ef4444",
  "danger-fill": "#dc2626",
  "danger-text": "#d31212",
  "danger-tint": "rgba(239, 68, 68, 0.12)",
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Palette = Record<ColorName, string>;
export type ColorScheme = "light" | "dark";

const DARK_COLORS: Palette = {
  ...LIGHT_COLORS,
  page: "#010101",
  card: "#111827",
  foreground: "#e5e7eb",
  muted: "#9ca3af",
  divider: "#27303a",
  outline: "#506685",
  "neutral-tint": "rgba(128, 146, 173, 0.18)",
  "brand-text": "#0aa597",
  "brand-tint": "rgba(10, 158, 145, 0.18)",
  "success-text": "#17a94d",
  "success-tint": "rgba(22, 163, 74, 0.18)",
  warning: "#fbbf24",
  "warning-text": "#fbbf24",
  "warning-tint": "rgba(251, 191, 36, 0.18)",
  "danger-text": "#f15b5b",
  "danger-tint": "rgba(239, 68, 68, 0.18)",
};

export const COLORS: Record<ColorScheme, Palette> = { light: LIGHT_COLORS, dark: DARK_COLORS };
