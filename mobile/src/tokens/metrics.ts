export const TYPE_SCALE = {
  caption: { fontSize: 12, lineHeight: 16 },
  label: { fontSize: 14, lineHeight: 20 },
  body: { fontSize: 16, lineHeight: 24 },
  heading: { fontSize: 18, lineHeight: 24 },
  title: { fontSize: 24, lineHeight: 32 },
  display: { fontSize: 28, lineHeight: 36 },
};

export const RADII = { none: 0, control: 4, card: 8, sheet: 16, full: 9999 };

/** Tailwind's `3`, `4` and `6`, for third-party components that take no class name. */
export const SPACING = { item: 12, page: 16, section: 24 };
