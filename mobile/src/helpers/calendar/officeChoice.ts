import { toSearchText, type OwnOffice } from "@meumocho/contracts";

/** The office with `officeId` if it still exists. Otherwise a published one comes first. */
export function chooseOffice(
  offices: OwnOffice[],
  officeId: string | undefined,
): OwnOffice | undefined {
  return (
    offices.find((office) => office.id === officeId) ??
    offices.find((office) => office.status === "published") ??
    offices[0]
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
