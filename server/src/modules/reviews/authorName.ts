const TITLE_PATTERN = /^((dr|prof)\.?[aª]?\.?\s+|(dr|prof)[aª]?\.)+/i;

/** "Dra. Ana Paula Souza" is "Ana S.". A deleted author has no name. */
export function formatAuthorName(author: {
  fullName: string;
  deletedAt: Date | null;
}): string | null {
  if (author.deletedAt !== null) return null;

  const [firstName = "", ...otherNames] = author.fullName.replace(TITLE_PATTERN, "").split(" ");
  // Destructuring a string takes its first code point.
  const [lastInitial] = otherNames.at(-1) ?? "";
  return lastInitial ? `${firstName} ${lastInitial.toUpperCase()}.` : firstName;
}
