import { PUBLISH_CHECKS, type Office } from "@meumocho/contracts";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Icon, SettingsGroup, Text, Touchable } from "@/components/ui";
import { getPublishCheckRoute } from "@/helpers/editor/routes";

/** Shown until an unpublished office meets every check. */
export function PublishChecklist({ office }: { office: Office }): ReactNode {
  const { t } = useTranslation("editor");
  const unmetChecks = office.unmetPublishChecks ?? [];
  if (office.status === "published" || unmetChecks.length === 0) return null;

  const total = PUBLISH_CHECKS.length;
  return (
    <SettingsGroup title={t("checklist.title", { metCount: total - unmetChecks.length, total })}>
      {PUBLISH_CHECKS.map((check) => {
        const isMet = !unmetChecks.includes(check);
        const label = t(`checklist.checks.${check}`);
        return (
          <Touchable
            key={check}
            aria-label={label}
            aria-valuetext={isMet ? t("checklist.met") : t("checklist.unmet")}
            onPress={() => router.navigate(getPublishCheckRoute(office.id, check))}
            className="flex-row items-center gap-3 px-4 py-3"
          >
            <Icon
              name={isMet ? "success" : "radioOff"}
              color={isMet ? "success-text" : "warning-text"}
            />
            <Text
              color={isMet ? "muted" : "foreground"}
              className={isMet ? "flex-1" : "flex-1 font-medium"}
            >
              {label}
            </Text>
            {!isMet && <Icon name="chevronRight" size={16} color="muted" />}
          </Touchable>
        );
      })}
    </SettingsGroup>
  );
}
