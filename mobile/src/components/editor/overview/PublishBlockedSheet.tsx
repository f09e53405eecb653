import { PUBLISH_CHECKS, type FieldError, type PublishCheck } from "@meumocho/contracts";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ActionRow, Notice, SettingsGroup, Sheet } from "@/components/ui";
import type { IconName } from "@/constants/icons";
import { getPublishCheckRoute } from "@/helpers/editor/routes";

const CHECK_ICONS: Record<PublishCheck, IconName> = {
  photos_required: "photoLibrary",
  price_required: "money",
  location_required: "location",
  payout_required: "bank",
};

interface PublishBlockedSheetProps {
  officeId: string;
  /** From the `publish_blocked` problem. */
  fieldErrors: FieldError[];
  isOpen: boolean;
  onClose(): void;
}

export function PublishBlockedSheet({
  officeId,
  fieldErrors,
  isOpen,
  onClose,
}: PublishBlockedSheetProps): ReactNode {
  const { t } = useTranslation(["editor", "errors", "common"]);
  const unmetChecks = PUBLISH_CHECKS.filter((check) =>
    fieldErrors.some(({ code }) => code === check),
  );

  function handleCheckPress(check: PublishCheck): void {
    onClose();
    router.navigate(getPublishCheckRoute(officeId, check));
  }

  return (
    <Sheet title={t("publish.blockedTitle")} isOpen={isOpen} onClose={onClose}>
      {/* Only checks that a newer server has added are unmet. */}
      {unmetChecks.length === 0 && <Notice message={t("common:unknownValue")} />}
      {unmetChecks.length > 0 && (
        <SettingsGroup>
          {unmetChecks.map((check) => (
            <ActionRow
              key={check}
              icon={CHECK_ICONS[check]}
              label={t(`publish.fixes.${check}`)}
              description={t(`errors:field.${check}`)}
              onPress={() => handleCheckPress(check)}
            />
          ))}
        </SettingsGroup>
      )}
    </Sheet>
  );
}
