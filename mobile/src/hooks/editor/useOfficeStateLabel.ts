import { useTranslation } from "react-i18next";

import type { OfficeState } from "@/helpers/editor/officeState";

export function useOfficeStateLabel(): (state: OfficeState) => string {
  const { t } = useTranslation(["editor", "common"]);
  return (state) => {
    if (state === "payout_unverified" || state === "no_bookable_period") return t("states.hidden");
    return state === "suspended" ? t("states.suspended") : t(`common:officeStatuses.${state}`);
  };
}
