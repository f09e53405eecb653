/** Null for an office without reviews. */
export function getAverageRating(office: {
  ratingSum: number;
  ratingCount: number;
}): number | null {
  return office.ratingCount === 0 ? null : office.ratingSum / office.ratingCount;
}
