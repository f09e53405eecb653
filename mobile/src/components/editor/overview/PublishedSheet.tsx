import type { Office } from "@meumocho/contracts";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Notice, Sheet, Text } from "@/components/ui";
import { getOfficeState, isOpenEveryPeriod } from "@/helpers/editor/officeState";

interface PublishedSheetProps {
  office: Office;
  isOpen: boolean;
  onClose(): void;
}

export function PublishedSheet({ office, isOpen, onClose }: PublishedSheetProps): ReactNode {
  const { t } = useTranslation(["editor", "common"]);

  function handleSchedulePress(): void {
    onClose();
    router.navigate(`/schedule/${office.id}`);
  }

  if (getOfficeState(office) === "no_bookable_period") {
    return (
      <Sheet title={t("published.title")} isOpen={isOpen} onClose={onClose}>
        <Notice tone="warning" icon="hide" message={t("notices.noBookablePeriod")} />
        <Button label={t("published.setSchedule")} onPress={handleSchedulePress} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t("published.title")} isOpen={isOpen} onClose={onClose}>
      <Notice tone="success" message={t("published.message")} />
      {isOpenEveryPeriod(office) ? (
        <>
          <Text>{t("published.alwaysOpen")}</Text>
          <View className="gap-2">
            <Button label={t("published.setSchedule")} onPress={handleSchedulePress} />
            <Button label={t("common:actions.notNow")} variant="ghost" onPress={onClose} />
          </View>
        </>
      ) : (
        <>
          <Text>{t("published.hasSchedule")}</Text>
          <Button label={t("common:actions.done")} onPress={onClose} />
        </>
      )}
    </Sheet>
  );
}
