import { getDistanceKilometers } from "@meumocho/contracts";

import { groupBy } from "../../../groupBy";
import type { Segment } from "./staging";

/** A CEP on this share of a municipality's segments is the single CEP of a small town. */
const TOWN_WIDE_CEP_SHARE = 0.25;
/** A CEP whose streets are farther apart than this is treated as a placeholder. */
const MAX_CEP_SPREAD_KILOMETERS = 3;
/** Segments within this distance of a placeholder CEP's real street also keep the CEP. */
const ADJACENT_STREET_KILOMETERS = 0.5;
/** Farther apart than this, segments with the same name and CEP are different streets. */
const MAX_MERGE_DISTANCE_KILOMETERS = 2;

function getMedian(values: number[]): number {
  return Number(values.toSorted((left, right) => left - right)[Math.floor(values.length / 2)]);
}

/** The first five digits of a CEP name one contiguous area. */
function getCepSector({ cep }: Segment): string | undefined {
  return cep?.slice(0, 5);
}

function isScattered([largest, ...others]: [Segment, ...Segment[]]): boolean {
  return others.some(
    (other) =>
      other.street !== largest.street &&
      getDistanceKilometers(largest, other) > MAX_CEP_SPREAD_KILOMETERS,
  );
}

/** The `cepSegments` that are not on or near the street closest to their sector's centre. */
function listMisattributedSegments(cepSegments: Segment[], otherCepSegments: Segment[]): Segment[] {
  if (otherCepSegments.length === 0) return cepSegments;

  const sectorCentre = {
    lat: getMedian(otherCepSegments.map(({ lat }) => lat)),
    lng: getMedian(otherCepSegments.map(({ lng }) => lng)),
  };
  const nearest = cepSegments.reduce((best, segment) =>
    getDistanceKilometers(segment, sectorCentre) < getDistanceKilometers(best, sectorCentre)
      ? segment
      : best,
  );
  return cepSegments.filter(
    (segment) =>
      segment.street !== nearest.street &&
      getDistanceKilometers(segment, nearest) > ADJACENT_STREET_KILOMETERS,
  );
}

/** Where the CEP was unknown, the census often recorded another, such as the city's first. */
export function clearPlaceholderCeps(segments: Segment[]): Segment[] {
  const misattributedSegments = new Set<Segment>();
  for (const sectorSegments of groupBy(segments, getCepSector).values()) {
    for (const [cep, cepSegments] of groupBy(sectorSegments, (segment) => segment.cep)) {
      const isTownWide = cepSegments.length >= segments.length * TOWN_WIDE_CEP_SHARE;
      if (isTownWide || !isScattered(cepSegments)) continue;

      const otherCepSegments = sectorSegments.filter((segment) => segment.cep !== cep);
      for (const segment of listMisattributedSegments(cepSegments, otherCepSegments)) {
        misattributedSegments.add(segment);
      }
    }
  }
  return segments.map((segment) =>
    misattributedSegments.has(segment) ? { ...segment, cep: null } : segment,
  );
}

/**
 * Adjacent addresses can have different `neighbourhood` values, which splits a street into several
 * segments. Merges them into the largest. Input and output are in descending `addressCount` order.
 */
export function mergeAdjacentSegments(segments: Segment[]): Segment[] {
  const groups = groupBy(segments, ({ street, cep }) => `${street};${cep}`);
  return [...groups.values()]
    .flatMap((group) => {
      const mergedSegments: Segment[] = [];
      for (const segment of group) {
        const target = mergedSegments.find(
          (other) =>
            other.neighbourhood === segment.neighbourhood ||
            getDistanceKilometers(other, segment) <= MAX_MERGE_DISTANCE_KILOMETERS,
        );
        if (target) target.addressCount += segment.addressCount;
        else mergedSegments.push({ ...segment });
      }
      return mergedSegments;
    })
    .sort((left, right) => right.addressCount - left.addressCount);
}
