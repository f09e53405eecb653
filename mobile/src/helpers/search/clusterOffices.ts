import type { OfficeCard } from "@meumocho/contracts";

// A marker's size, as fractions of the map's width.
const MARKER_WIDTH = 0.22;
const MARKER_HEIGHT = 0.09;

/** A cluster's marker has the coordinates of its first office. */
export type OfficeCluster = [OfficeCard, ...OfficeCard[]];

/** Groups the offices whose markers would cover each other on a map `lngDelta` degrees wide. */
export function clusterOffices(offices: OfficeCard[], lngDelta: number): OfficeCluster[] {
  const clusters: OfficeCluster[] = [];
  for (const office of offices) {
    const cluster = clusters.find(
      ([anchor]) =>
        Math.abs(anchor.lng - office.lng) <= lngDelta * MARKER_WIDTH &&
        Math.abs(anchor.lat - office.lat) <= lngDelta * MARKER_HEIGHT,
    );
    if (cluster) cluster.push(office);
    else clusters.push([office]);
  }
  return clusters;
}

/** The order of a cluster's cards, so that the first has the price on the marker. */
export function sortByPrice(cluster: OfficeCluster): OfficeCard[] {
  return [...cluster].sort((first, second) => first.lowestPriceCents - second.lowestPriceCents);
}
