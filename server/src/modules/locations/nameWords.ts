import { toSearchText } from "@meumocho/contracts";

/** Titles that occur in the names of cities and streets, by their usual abbreviation. */
const TITLES = new Map(
  Object.entries({
    alm: "almirante",
    brig: "brigadeiro",
    cap: "capitao",
    cel: "coronel",
    comend: "comendador",
    cons: "conselheiro",
    dep: "deputado",
    des: "desembargador",
    dr: "doutor",
    dra: "doutora",
    eng: "engenheiro",
    gal: "general",
    gen: "general",
    gov: "governador",
    maj: "major",
    mal: "marechal",
    min: "ministro",
    mons: "monsenhor",
    pe: "padre",
    pref: "prefeito",
    pres: "presidente",
    prof: "professor",
    profa: "professora",
    s: "sao",
    sen: "senador",
    sgt: "sargento",
    sra: "senhora",
    sta: "santa",
    sto: "santo",
    ten: "tenente",
    ver: "vereador",
    visc: "visconde",
  }),
);

const CONNECTIVES = new Set(["d", "da", "das", "de", "do", "dos", "e"]);

export function isConnective(word: string): boolean {
  return CONNECTIVES.has(word);
}

/** Splits a name into search words: `N. Sra. do Ó` is `nossa`, `senhora`, `do`, `o`. */
export function splitNameWords(name: string): string[] {
  return toSearchText(name)
    .replace(/\bn(?:sa)? ?(?:s|sra|senhora)\b/g, "nossa senhora")
    .split(" ")
    .filter((word) => word !== "");
}

export function expandTitle(word: string): string {
  return TITLES.get(word) ?? word;
}
