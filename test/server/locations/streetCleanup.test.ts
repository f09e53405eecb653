import { toProperCase } from "@meumocho/server/modules/locations/import/properCase";
import {
  clearPlaceholderCeps,
  mergeAdjacentSegments,
} from "@meumocho/server/modules/locations/import/segmentCleanup";
import { describe, expect, it } from "vitest";

function buildSegment(street, cep, kilometersNorth, overrides = {}) {
  const lat = -23.55 + kilometersNorth / 111;
  return { street, neighbourhood: "CENTRO", cep, lat, lng: -46.63, addressCount: 1, ...overrides };
}

/** The CEPs that `segments` keep in a city whose sector 01001 lies at kilometre 0. */
function listCleanedCeps(segments) {
  const otherSegments = Array.from({ length: 20 }, (_, index) =>
    buildSegment(`RUA ${index}`, `01001${100 + index}`, 0),
  );
  return clearPlaceholderCeps([...segments, ...otherSegments])
    .slice(0, segments.length)
    .map(({ cep }) => cep);
}

describe("clearPlaceholderCeps", () => {
  it("keeps a scattered CEP only on the street inside its sector", () => {
    const segments = [
      buildSegment("RUA DISTANTE", "01001000", 13),
      buildSegment("RUA VIZINHA", "01001000", 2),
      buildSegment("PRACA DA SE", "01001000", 0),
    ];

    expect(listCleanedCeps(segments)).toEqual([null, null, "01001000"]);
  });

  it("clears a scattered CEP whose sector has no other CEP", () => {
    const segments = [buildSegment("RUA A", "09000000", 0), buildSegment("RUA B", "09000000", 13)];

    expect(listCleanedCeps(segments)).toEqual([null, null]);
  });

  it("keeps a CEP that streets 1 km apart share", () => {
    const segments = [
      buildSegment("VIELA A", "05160030", 12),
      buildSegment("VIELA B", "05160030", 13),
    ];

    expect(listCleanedCeps(segments)).toEqual(["05160030", "05160030"]);
  });

  it("keeps the CEP of one road along 13 km", () => {
    const segments = [
      buildSegment("RODOVIA A", "05110000", 0),
      buildSegment("RODOVIA A", "05110000", 13),
    ];

    expect(listCleanedCeps(segments)).toEqual(["05110000", "05110000"]);
  });

  it("keeps the single CEP of a small town on streets 13 km apart", () => {
    const segments = [buildSegment("RUA A", "37922000", 0), buildSegment("RUA B", "37922000", 13)];

    expect(clearPlaceholderCeps(segments).map(({ cep }) => cep)).toEqual(["37922000", "37922000"]);
  });
});

describe("mergeAdjacentSegments", () => {
  it("gives a stretch of street the neighbourhood of most of its addresses", () => {
    const segments = [
      buildSegment("AVENIDA PAULISTA", "01310100", 0, {
        neighbourhood: "BELA VISTA",
        addressCount: 43,
      }),
      buildSegment("AVENIDA PAULISTA", "01310100", 0.3, {
        neighbourhood: "PARAISO",
        addressCount: 10,
      }),
    ];

    expect(mergeAdjacentSegments(segments)).toMatchObject([
      { neighbourhood: "BELA VISTA", addressCount: 53 },
    ]);
  });

  it.each([
    ["another CEP", buildSegment("RUA 3", "37922001", 0)],
    [
      "another district 8 km away",
      buildSegment("RUA 3", "37922000", 8, { neighbourhood: "SERRA" }),
    ],
  ])("keeps a street of the same name with %s apart", (_, segment) => {
    expect(mergeAdjacentSegments([buildSegment("RUA 3", "37922000", 0), segment])).toHaveLength(2);
  });
});

describe("toProperCase", () => {
  it.each([
    ["RUA VINTE E CINCO DE MARCO", "Rua Vinte e Cinco de Março"],
    ["RUA MARCO AURELIO", "Rua Marco Aurélio"],
    ["PRACA DA SE", "Praça da Sé"],
    ["SE", "Sé"],
    ["BUTANTA", "Butantã"],
    ["RUA DA NAVEGACAO", "Rua da Navegação"],
    ["RUA FALCAO", "Rua Falcão"],
    ["PRACA SAO JOAO XXIII", "Praça São João XXIII"],
    ["RUA MENDONCA GONCALVES", "Rua Mendonça Gonçalves"],
    ["RUA E", "Rua E"],
    ["QUADRA A 2", "Quadra A 2"],
    ["AVENIDA PAULO VI", "Avenida Paulo VI"],
    ["RUA 12A", "Rua 12A"],
    ["RODOVIA BA 099", "Rodovia BA 099"],
    ["PRACA JK", "Praça JK"],
    ["RUA DR ALVES JR", "Rua Dr Alves Jr"],
    ["SHIS QI 5 CONJUNTO 2", "SHIS QI 5 Conjunto 2"],
  ])("writes %s as %s", (name, expected) => {
    expect(toProperCase(name)).toBe(expected);
  });
});
