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
  ])("shortens %s to %s", (fullName, expected) => {
    expect(formatAuthorName({ fullName, deletedAt: null })).toBe(expected);
  });
});
