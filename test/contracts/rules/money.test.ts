import { formatCompactMoney, formatMoney } from "@meumocho/contracts";
import { describe, expect, it } from "vitest";

describe("money", () => {
  it.each([
    [0, "pt-BR", "R$\u00a00,00"],
    [5, "pt-BR", "R$\u00a00,05"],
    [22_000, "pt-BR", "R$\u00a0220,00"],
    [123_456_789, "pt-BR", "R$\u00a01.234.567,89"],
    [-120_050, "pt-BR", "-R$\u00a01.200,50"],
    [120_000, "en", "R$1,200.00"],
    [-5, "en", "-R$0.05"],
  ])("formats %i cents in %s as %s", (cents, language, expected) => {
    expect(formatMoney(cents, language)).toBe(expected);
  });

  it.each([
    [20_000, "en", "R$200"],
    [120_000, "pt-BR", "R$\u00a01.200"],
    [19_990, "pt-BR", "R$\u00a0199,90"],
  ])("formats %i cents compactly in %s as %s", (cents, language, expected) => {
    expect(formatCompactMoney(cents, language)).toBe(expected);
  });
});
