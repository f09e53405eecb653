import { formatCep, type Booking, type Office } from "@meumocho/contracts";

export type Address = NonNullable<Booking["address"]>;
export type Locality = Pick<Office, "neighbourhood" | "city" | "uf">;

/** A draft office can lack any part. */
function joinParts(parts: (string | null | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

/** `São Paulo - SP` */
export function formatCity(city: string | null, uf: string | null): string {
  return joinParts([city, uf], " - ");
}

/** `Bela Vista, São Paulo - SP`, then `, 01310-200` if `cep` is given. */
export function formatLocality({ neighbourhood, city, uf }: Locality, cep?: string | null): string {
  return joinParts([neighbourhood, formatCity(city, uf), cep && formatCep(cep)], ", ");
}

/** `Avenida Paulista, 1578, Sala 42` */
export function formatStreetLine({
  street,
  number,
  complement,
}: Pick<Office, "street" | "number" | "complement">): string {
  return joinParts([street, number, complement], ", ");
}

export function formatFullAddress(address: Address, locality: Locality): string {
  return `${formatStreetLine(address)} - ${formatLocality(locality, address.cep)}`;
}
