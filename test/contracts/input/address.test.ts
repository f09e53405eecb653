import { formatCep, parseCep, parseUf } from "@meumocho/contracts";
import { describe, expect, it } from "vitest";

describe("CEP", () => {
  it.each([
    "01310-100",
    "01.310-100",
    "01310100",
    "01310 – 100",
    "CEP: 01310-100",
    "C.E.P. 01310-100",
  ])("reads %j as 01310100", (text) => {
    expect(parseCep(text)).toEqual({ success: true, value: "01310100" });
  });

  it.each(["1310100", "01310", "01310-1000", "O1310-100"])("refuses %j", (text) => {
    expect(parseCep(text)).toEqual({ success: false, code: "cep_invalid" });
  });

  it("formats 01310100 as 01310-100", () => {
    expect(formatCep("01310100")).toBe("01310-100");
  });
});

describe("UF", () => {
  it.each([
    ["sp", "SP"],
    ["S.P.", "SP"],
    ["SAO PAULO", "SP"],
    ["SP - São Paulo", "SP"],
    ["São Paulo (SP)", "SP"],
    ["Estado do Pará", "PA"],
    ["Mato Grosso do Sul", "MS"],
  ])("reads %j as %s", (text, expected) => {
    expect(parseUf(text)).toEqual({ success: true, value: expected });
  });

  it.each(["XX", "Rio Grande", "RJ - São Paulo"])("refuses %j", (text) => {
    expect(parseUf(text)).toEqual({ success: false, code: "uf_invalid" });
  });
});
