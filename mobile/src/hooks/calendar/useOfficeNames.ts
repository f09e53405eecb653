import { getOfficeName } from "@meumocho/contracts";
import { useTranslation } from "react-i18next";

import type { NamedOffice } from "@/helpers/calendar/slotActions";

const MAX_NAME_COUNT = 3;

/** The returned function gives `“Sala 1”, “Sala 2”, “Sala 3” and 9 more`. */
export function useOfficeNames(): (offices: NamedOffice[]) => string {
  const { t } = useTranslation("calendar");
  return (offices) => {
    const names = offices
      .slice(0, MAX_NAME_COUNT)
      .map((office) => `“${getOfficeName(office)}”`)
      .join(", ");
    const omittedCount = offices.length - MAX_NAME_COUNT;
    return omittedCount > 0 ? t("range.moreOffices", { names, omittedCount }) : names;
  };
}
