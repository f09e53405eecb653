import type { GeoPoint } from "@meumocho/contracts";
import { iso1A2Code } from "@rapideditor/country-coder";

/** In Brazil, a cell is 555 m high and 460 to 555 m wide. */
const GRID_CELLS_PER_DEGREE = 200;

/** Maps a latitude or longitude to the centre of its grid cell. */
export function snapToPrivacyGrid(degrees: number): number {
  return (Math.floor(degrees * GRID_CELLS_PER_DEGREE) + 0.5) / GRID_CELLS_PER_DEGREE;
}

export function isInBrazil({ lat, lng }: GeoPoint): boolean {
  return iso1A2Code([lng, lat]) === "BR";
}
