import { formatCep, type Booking } from "@meumocho/contracts";

export type Address = NonNullable<Booking["address"]>;
export type Locality = Pick<Booking["office"], "neighbourhood" | "city" | "uf">;

/** `Avenida Paulista, 1578, Sala 42` */
export function formatStreetLine({ street, number, complement }: Address): string {
  return [street, number, complement].filter(Boolean).join(", ");
}

/** `Bela Vista, São Paulo - SP, 01310-200` */
export function formatLocalityLine(
  { neighbourhood, city, uf }: Locality,
  cep?: string | null,
): string {
  return [neighbourhood, `${city} - ${uf}`, cep && formatCep(cep)].filter(Boolean).join(", ");
}

export function formatFullAddress(address: Address, locality: Locality): string {
  return `${formatStreetLine(address)} - ${formatLocalityLine(locality, address.cep)}`;
}
