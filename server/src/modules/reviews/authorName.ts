import { toSearchText } from "@meumocho/contracts";

// Both patterns match the search text of one word.
const TITLE =
  /^(dra?|doutora?|profa?|professora?|sra?|srta|cd|cirurgiao?( dentista)?|dentista|esp|msc)$/;
const GENERATIONAL_SUFFIX =
  /^(filh[oa]|junior|jr|net+[oa]|bisnet[oa]|sobrinh[oa]|segundo|terceiro|ii|iii)$/;

const BRACKETED_NOTE = /\(.*?\)|\[.*?\]/g;
// As in `Ana Prado - Ortodontia`, `Ana Prado, PhD` and `Ana Prado CRO-SP 12345`.
const TRAILING_NOTE = /([,|/•]| [-–—]| cro(?!\p{L})).*/iu;
const NAME_WORD = /\p{L}[\p{L}\p{M}'’-]*/gu;

/** The words of `fullName`, without notes and leading titles. */
function listNameWords(fullName: string): string[] {
  const name = fullName
    .replace(/[ªº]/g, "")
    .replace(BRACKETED_NOTE, " ")
    .replace(TRAILING_NOTE, "");
  const words = name.match(NAME_WORD) ?? [];
  const firstNameIndex = words.findIndex((word) => !TITLE.test(toSearchText(word)));
  return words.slice(Math.max(firstNameIndex, 0));
}

/** "Dra. Ana Paula Souza" is "Ana S.". Null for a deleted author, and for a name with no letter. */
export function formatAuthorName(author: {
  fullName: string;
  deletedAt: Date | null;
}): string | null {
  if (author.deletedAt !== null) return null;

  const [firstName = null, ...otherNames] = listNameWords(author.fullName);
  const surname = otherNames.findLast((word) => !GENERATIONAL_SUFFIX.test(toSearchText(word)));
  // Destructuring a string takes its first code point.
  const [initial] = surname ?? otherNames[0] ?? "";
  return initial ? `${firstName} ${initial.toUpperCase()}.` : firstName;
}
