import { formatTaxId, parseTaxId } from "@meumocho/contracts";
import { describe, expect, it } from "vitest";

describe("CPF and CNPJ", () => {
  it.each([
    ["529.982.247-25", "52998224725"],
    ["529982247/25", "52998224725"],
    ["CPF/MF nº 529.982.247-25", "52998224725"],
    ["CPF/CNPJ: 11.222.333/0001-81", "11222333000181"],
    ["12.ABC.345/01DE-35", "12ABC34501DE35"],
    ["12abc34501de35", "12ABC34501DE35"],
  ])("reads %j as %s", (text, expected) => {
    expect(parseTaxId(text)).toEqual({ success: true, value: expected });
  });

  it.each([
    "529.982.247-26",
    "529.982.247",
    "111.111.111-11",
    "00.000.000/0000-00",
    "12.ABC.345/01DE-36",
  ])("refuses %j", (text) => {
    expect(parseTaxId(text)).toEqual({ success: false, code: "tax_id_invalid" });
  });

  it.each([
    ["52998224725", "529.982.247-25"],
    ["12ABC34501DE35", "12.ABC.345/01DE-35"],
  ])("formats %s as %s", (taxId, expected) => {
    expect(formatTaxId(taxId)).toBe(expected);
  });
});
