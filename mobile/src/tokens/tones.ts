import type { ColorName } from "./colors";

export type Tone = "neutral" | "brand" | "success" | "warning" | "danger";

// Tailwind generates only the classes that it finds written in full.
export const TONES = {
  neutral: { textColor: "muted", tintClassName: "bg-neutral-tint", baseClassName: "bg-outline" },
  brand: { textColor: "brand-text", tintClassName: "bg-brand-tint", baseClassName: "bg-brand" },
  success: {
    textColor: "success-text",
    tintClassName: "bg-success-tint",
    baseClassName: "bg-success",
  },
  warning: {
    textColor: "warning-text",
    tintClassName: "bg-warning-tint",
    baseClassName: "bg-warning",
  },
  danger: { textColor: "danger-text", tintClassName: "bg-danger-tint", baseClassName: "bg-danger" },
} as const satisfies Record<
  Tone,
  { textColor: ColorName; tintClassName: string; baseClassName: string }
>;
