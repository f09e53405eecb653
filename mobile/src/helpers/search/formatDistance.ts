import type { Formatter } from "@/i18n/formatter";

/** Distances are to an approximate point, on a grid of about this size. */
const PRECISION_METERS = 500;

/** `< 500 m`, `1.2 km` or `84 km`. */
export function formatDistance(
  distanceMeters: number,
  { formatDecimal }: Pick<Formatter, "formatDecimal">,
): string {
  if (distanceMeters < PRECISION_METERS) return `< ${PRECISION_METERS} m`;
  const kilometers = Math.round(distanceMeters / 100) / 10;
  return `${formatDecimal(kilometers, kilometers < 10 ? 1 : 0)} km`;
}
