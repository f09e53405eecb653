import { openSettings } from "expo-linking";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Chip, ConfirmDialog } from "@/components/ui";
import type { NearMe } from "@/hooks/search/useNearMe";

interface NearMeChipProps {
  nearMe: NearMe;
  isDisabled: boolean;
}

export function NearMeChip({ nearMe, isDisabled }: NearMeChipProps): ReactNode {
  const { t } = useTranslation(["search", "common"]);
  const { isAvailable, isActive, isLocating, failure, toggleNearMe, dismissFailure } = nearMe;

  function handleOpenSettings(): Promise<void> {
    dismissFailure();
    return openSettings();
  }

  return (
    <>
      {isAvailable && (
        <Chip
          icon="nearMe"
          label={t(isLocating ? "nearMe.locating" : "nearMe.label")}
          isSelected={isActive}
          isDisabled={isDisabled || isLocating}
          onPress={toggleNearMe}
        />
      )}
      <ConfirmDialog
        isOpen={failure === "denied"}
        title={t("nearMe.deniedTitle")}
        message={t("nearMe.deniedMessage")}
        confirmLabel={t("common:actions.openSettings")}
        cancelLabel={t("common:actions.notNow")}
        onConfirm={handleOpenSettings}
        onCancel={dismissFailure}
      />
      <ConfirmDialog
        isOpen={failure === "failed"}
        title={t("nearMe.failedTitle")}
        message={t("nearMe.failedMessage")}
        confirmLabel={t("common:actions.retry")}
        cancelLabel={t("common:actions.notNow")}
        onConfirm={toggleNearMe}
        onCancel={dismissFailure}
      />
    </>
  );
}
