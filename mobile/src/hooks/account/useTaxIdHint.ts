import { useTranslation } from "react-i18next";

import { useCurrentUser } from "./useCurrentUser";

/** For an owner, appends to `hint` that dentists see the tax id. Both roles share one. */
export function useTaxIdHint(hint: string): string {
  const { t } = useTranslation("account");
  const isOwner = useCurrentUser().roles.includes("advertiser");
  return isOwner ? `${hint} ${t("personalData.ownerTaxIdNote")}` : hint;
}
