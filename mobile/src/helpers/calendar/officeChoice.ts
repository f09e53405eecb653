import { getOfficeName, toSearchText, type OwnOffice } from "@meumocho/contracts";

export const MAX_OFFICE_COUNT_WITHOUT_SEARCH = 8;

/**
 * Returns the office with `officeId`, or else the oldest published one, or else the oldest.
 * `offices` is newest first, so adding an office does not change the result.
 */
export function chooseOffice(
  offices: OwnOffice[],
  officeId: string | undefined,
): OwnOffice | undefined {
  return (
    offices.find((office) => office.id === officeId) ??
    offices.findLast((office) => office.status === "published") ??
    offices.at(-1)
  );
}

type SearchableOffice = Partial<Pick<OwnOffice, "nickname" | "title" | "neighbourhood" | "city">>;

/** The offices whose nickname, title, neighbourhood or city contain every word of `text`. */
export function filterOffices<Office extends SearchableOffice>(
  offices: Office[],
  text: string,
): Office[] {
  const words = toSearchText(text).split(" ");
  return offices.filter(({ nickname, title, neighbourhood, city }) => {
    const officeText = toSearchText([nickname, title, neighbourhood, city].join(" "));
    return words.every((word) => officeText.includes(word));
  });
}

/** The order of the agenda: "Sala 2" comes before "Sala 10". */
export function sortByName(offices: OwnOffice[]): OwnOffice[] {
  const { compare } = new Intl.Collator("pt-BR", { numeric: true });
  return [...offices].sort((first, second) => compare(getOfficeName(first), getOfficeName(second)));
}
