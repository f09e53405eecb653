import type { ParseResult } from "./fieldErrors";
import { toSearchText } from "./text";

export const UF_NAMES = {
  AC: "Acre",
  AL: "Alagoas",
  AP: "Amapá",
  AM: "Amazonas",
  BA: "Bahia",
  CE: "Ceará",
  DF: "Distrito Federal",
  ES: "Espírito Santo",
  GO: "Goiás",
  MA: "Maranhão",
  MT: "Mato Grosso",
  MS: "Mato Grosso do Sul",
  MG: "Minas Gerais",
  PA: "Pará",
  PB: "Paraíba",
  PR: "Paraná",
  PE: "Pernambuco",
  PI: "Piauí",
  RJ: "Rio de Janeiro",
  RN: "Rio Grande do Norte",
  RS: "Rio Grande do Sul",
  RO: "Rondônia",
  RR: "Roraima",
  SC: "Santa Catarina",
  SP: "São Paulo",
  SE: "Sergipe",
  TO: "Tocantins",
} as const;

export type Uf = keyof typeof UF_NAMES;

/** In alphabetical order of name. */
export const UFS = Object.keys(UF_NAMES) as Uf[];

const UF_BY_SEARCH_TEXT = new Map(
  UFS.flatMap((uf): [string, Uf][] => [
    [toSearchText(uf), uf],
    [toSearchText(`${uf[0]}.${uf[1]}.`), uf],
    [toSearchText(UF_NAMES[uf]), uf],
    [toSearchText(`${uf} - ${UF_NAMES[uf]}`), uf],
    [toSearchText(`${UF_NAMES[uf]} (${uf})`), uf],
  ]),
);

/** Accepts the abbreviation, the name or both, in any case and with or without accents. */
export function parseUf(text: string): ParseResult<Uf> {
  const uf = UF_BY_SEARCH_TEXT.get(toSearchText(text).replace(/^(estado )?d[aeo] /, ""));
  return uf ? { success: true, value: uf } : { success: false, code: "uf_invalid" };
}
