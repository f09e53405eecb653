import { formatCro, parseCro, UF_NAMES, UFS } from "@meumocho/contracts";
import { describe, expect, it } from "vitest";

describe("CRO", () => {
  it.each([
    "CRO-SP 123.456",
    "CROSP123456",
    "123456/SP",
    "SP-CD-123456",
    "cro sp 123 456",
    "CRO/SP nº 123.456",
    "CRO-SP n.º 123456",
    "C.R.O. S.P. 123456",
    "CROSPCD123456",
    "123456CROSP",
    "CRO de São Paulo 123456",
    "Inscrição: 123456 - SP",
  ])("reads %j as 123456 in SP", (text) => {
    expect(parseCro(text).value).toEqual({ cro: "123456", croUf: "SP" });
  });

  it("reads 012345 with MG selected as 12345 in MG", () => {
    expect(parseCro("012345", "MG").value).toEqual({ cro: "12345", croUf: "MG" });
  });

  it("accepts a typed UF that equals the selected one", () => {
    expect(parseCro("123456/SP", "SP").value).toEqual({ cro: "123456", croUf: "SP" });
  });

  it("reads every UF when it is joined to the labels", () => {
    expect(UFS.map((uf) => parseCro(`CRO${uf}CD1234`).value?.croUf)).toEqual(UFS);
  });

  it("reads every UF by its name", () => {
    expect(UFS.map((uf) => parseCro(`CRO ${UF_NAMES[uf]} 1234`).value?.croUf)).toEqual(UFS);
  });

  it.each([
    ["CRM-SP 123456", null, "cro_invalid"],
    ["SP-TPD-1234", null, "cro_invalid"],
    ["CRO-XX 1234", null, "cro_invalid"],
    ["CRO-SP", null, "cro_invalid"],
    ["CRO-SP 0", null, "cro_invalid"],
    ["CRO-SP 12345678", null, "cro_invalid"],
    ["CRO-SP 1234 / 567", null, "cro_invalid"],
    ["123456/SP", "RJ", "cro_uf_mismatch"],
    ["123456", null, "cro_uf_required"],
  ])("refuses %j with %s selected as %s", (text, selectedUf, code) => {
    expect(parseCro(text, selectedUf)).toEqual({ success: false, code });
  });

  it("formats 123456 in SP as CRO-SP 123456", () => {
    expect(formatCro({ cro: "123456", croUf: "SP" })).toBe("CRO-SP 123456");
  });
});
