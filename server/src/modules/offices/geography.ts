import { readFileSync } from "node:fs";

import type { GeoPoint } from "@meumocho/contracts";
import { iso1A2Code } from "@rapideditor/country-coder";
import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";

const OUTLINE_URL = new URL("../../../data/brazil-outline.geojson", import.meta.url);
const BRAZIL_OUTLINE = JSON.parse(readFileSync(OUTLINE_URL, "utf8"));

/** In Brazil, a cell is 555 m high and 460 to 555 m wide. */
const GRID_CELLS_PER_DEGREE = 200;

/** The border data is simplified and some streets run along the border, so about 500 m is tolerated. */
const BORDER_OFFSETS_DEGREES = [0, -0.005, 0.005];

/** Maps a latitude or longitude to the centre of its grid cell. */
export function snapToPrivacyGrid(degrees: number): number {
  return (Math.floor(degrees * GRID_CELLS_PER_DEGREE) + 0.5) / GRID_CELLS_PER_DEGREE;
}

/** country-coder separates border towns but has no coastline, so the outline rules out the sea. */
export function isInBrazil({ lat, lng }: GeoPoint): boolean {
  const isWithinBorders = BORDER_OFFSETS_DEGREES.some((latOffset) =>
    BORDER_OFFSETS_DEGREES.some(
      (lngOffset) => iso1A2Code([lng + lngOffset, lat + latOffset]) === "BR",
    ),
  );
  return isWithinBorders && booleanPointInPolygon([lng, lat], BRAZIL_OUTLINE);
}
