import type { Office } from "@meumocho/contracts";

/** `Bela Vista, São Paulo - SP`. A draft can lack any part. */
export function formatLocality({ neighbourhood, city, uf }: Office): string {
  return [neighbourhood, [city, uf].filter(Boolean).join(" - ")].filter(Boolean).join(", ");
}
