import type { ParseResult } from "./fieldErrors";
import { normalizeLine, toSearchText } from "./text";
import { parseUf, type Uf } from "./uf";

export interface Cro {
  cro: string;
  croUf: Uf;
}

// Besides the number and the UF, a registration may carry "CRO", "CD" (cirurgião-dentista) and "nº".
const LABELS = /^(cro|cd|n|o|no|num|numero|inscricao)$/;
const THOUSANDS_SEPARATOR = /(^|\D)(\d{1,3})[., ](?=\d{3}(?!\d))/;

/** Reads a dentist's registration. The UF comes from `text`, from `selectedUf` or from both. */
export function parseCro(text: string, selectedUf?: Uf | null): ParseResult<Cro> {
  const searchText = toSearchText(normalizeLine(text).replace(THOUSANDS_SEPARATOR, "$1$2"))
    .replace(/\bc r o\b/, "cro")
    // No state's name contains either label, so they can be split off a run such as "crospcd".
    .replace(/cro|cd/g, " $& ");
  const numbers = searchText.match(/\d+/g) ?? [];
  const cro = numbers[0]?.replace(/^0+/, "") ?? "";
  if (numbers.length !== 1 || !/^\d{1,7}$/.test(cro)) {
    return { success: false, code: "cro_invalid" };
  }

  const ufText = (searchText.match(/[a-z]+/g) ?? []).filter((word) => !LABELS.test(word)).join(" ");
  if (ufText === "") {
    return selectedUf
      ? { success: true, value: { cro, croUf: selectedUf } }
      : { success: false, code: "cro_uf_required" };
  }
  const typedUf = parseUf(ufText);
  if (!typedUf.success) return { success: false, code: "cro_invalid" };
  if (selectedUf && selectedUf !== typedUf.value) {
    return { success: false, code: "cro_uf_mismatch" };
  }
  return { success: true, value: { cro, croUf: typedUf.value } };
}

export function formatCro({ cro, croUf }: Cro): string {
  return `CRO-${croUf} ${cro}`;
}
