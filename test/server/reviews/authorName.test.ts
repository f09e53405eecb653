import { formatAuthorName } from "@meumocho/server/modules/reviews/authorName";
import { describe, expect, it } from "vitest";

describe("formatAuthorName", () => {
  it.each([
    ["Ana Souza", "Ana S."],
    ["Ana Paula de Souza", "Ana S."],
    ["Maria D'Ávila-Conceição", "Maria D."],
    ["João ávila", "João Á."],
    ["Dra. Ana Souza", "Ana S."],
    ["Dr Carlos Lima", "Carlos L."],
    ["Dr.Carlos Lima", "Carlos L."],
    ["Dr.Antônio Lima", "Antônio L."],
    ["Prof.ª Drª Ana Souza", "Ana S."],
    ["Drauzio Varella", "Drauzio V."],
    ["Ana", "Ana"],
    ["Doutora Ana Prado", "Ana P."],
    ["Professor Doutor Carlos Lima", "Carlos L."],
    ["Dr(a). Ana Prado", "Ana P."],
    ["Cirurgiã-Dentista Ana Prado", "Ana P."],
    ["Carlos Almeida Filho", "Carlos A."],
    ["Carlos Almeida Jr.", "Carlos A."],
    ["CARLOS ALMEIDA JÚNIOR", "CARLOS A."],
    ["Carlos Neto", "Carlos N."],
    ["Ana Prado (ortodontista)", "Ana P."],
    ["Ana Prado - Endodontia", "Ana P."],
    ["Ana Prado, MSc", "Ana P."],
    ["Ana Prado CRO-SP 12345", "Ana P."],
    ["Ana Prado 🦷", "Ana P."],
    ["Ana Crozara", "Ana C."],
    ["Doutora", "Doutora"],
    ["1", null],
  ])("shortens %s to %s", (fullName, expected) => {
    expect(formatAuthorName({ fullName, deletedAt: null })).toBe(expected);
  });
});
