import type { Office } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { LinkRow, SettingsGroup } from "@/components/ui";
import type { IconName } from "@/constants/icons";
import { EDITOR_STEPS, type EditorStep } from "@/helpers/editor/steps";
import { useOfficeSummaries } from "@/hooks/editor/useOfficeSummaries";

const STEP_ICONS: Record<EditorStep, IconName> = {
  basics: "edit",
  address: "location",
  equipment: "equipment",
  rules: "key",
  media: "photoLibrary",
  prices: "money",
};

export function StepList({ office }: { office: Office }): ReactNode {
  const { t } = useTranslation(["editor", "calendar"]);
  const summaries = useOfficeSummaries(office);

  return (
    <SettingsGroup title={t("overview.details")}>
      {EDITOR_STEPS.map((step) => (
        <LinkRow
          key={step}
          icon={STEP_ICONS[step]}
          label={t(`steps.${step}.name`)}
          description={summaries[step]}
          href={`/editor/${office.id}/${step}`}
        />
      ))}
      <LinkRow
        icon="calendar"
        label={t("calendar:schedule.title")}
        description={summaries.schedule}
        href={`/schedule/${office.id}`}
      />
    </SettingsGroup>
  );
}
