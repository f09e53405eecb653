import type { OfficeCard } from "@meumocho/contracts";

/** An office whose rating drops between two page requests is on both pages. */
export function removeDuplicateOffices(offices: OfficeCard[]): OfficeCard[] {
  return [...new Map(offices.map((office) => [office.id, office])).values()];
}
