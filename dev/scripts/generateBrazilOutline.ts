// Regenerates server/data/brazil-outline.geojson. server/data/README.md describes it.
import { writeFileSync } from "node:fs";
import { createRequire } from "node:module";

import { buffer } from "@turf/buffer";
import { feature } from "topojson-client";

const BRAZIL_ISO_NUMERIC_CODE = "076";

/** Covers the coastal islands and headlands that the 1:10 million source omits. */
const MARGIN_KILOMETERS = 25;

const atlas = createRequire(import.meta.url)("world-atlas/countries-10m.json");
const brazil = atlas.objects.countries.geometries.find(
  (country: { id: string }) => country.id === BRAZIL_ISO_NUMERIC_CODE,
);
const outline = buffer(feature(atlas, brazil), MARGIN_KILOMETERS, { steps: 2 });

writeFileSync(
  "server/data/brazil-outline.geojson",
  JSON.stringify(outline, (_key, value) =>
    typeof value === "number" ? Number(value.toFixed(2)) : value,
  ),
);
