/** A tap within this time and distance, in points, of the previous one completes a double tap. */
export const DOUBLE_TAP_TIMEOUT_MS = 500;
export const DOUBLE_TAP_RADIUS = 24;
