import { toSearchText, type OwnOffice } from "@meumocho/contracts";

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

/** The offices whose title, neighbourhood or city contain every word of `text`. */
export function filterOffices(offices: OwnOffice[], text: string): OwnOffice[] {
  const words = toSearchText(text).split(" ");
  return offices.filter(({ title, neighbourhood, city }) => {
    const officeText = toSearchText([title, neighbourhood, city].join(" "));
    return words.every((word) => officeText.includes(word));
  });
}
