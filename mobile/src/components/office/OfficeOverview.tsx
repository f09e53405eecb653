import type { Office } from "@meumocho/contracts";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Notice, Text, Touchable } from "@/components/ui";
import { useSearchFiltersStore } from "@/stores/searchStore";

import { EquipmentList } from "./EquipmentList";
import { OfficeHeading } from "./OfficeHeading";
import { OfficeSection } from "./OfficeSection";

/** A longer description starts collapsed. On a phone it exceeds `COLLAPSED_LINE_COUNT` lines. */
const MAX_EXPANDED_LENGTH = 400;
const COLLAPSED_LINE_COUNT = 6;

interface OfficeOverviewProps {
  office: Office;
  isPreview: boolean;
}

/** The title block, the description and the equipment. */
export function OfficeOverview({ office, isPreview }: OfficeOverviewProps): ReactNode {
  const { t } = useTranslation("office");
  const searchedEquipment = useSearchFiltersStore((filters) => filters.equipment);

  return (
    <>
      <View className="gap-1.5 px-4 pb-6 pt-4">
        {isPreview && (
          <Notice
            icon="show"
            title={t("preview.title")}
            message={t("preview.message")}
            className="mb-2"
          />
        )}
        <OfficeHeading office={office} />
        {office.hasMoved && (
          <Notice tone="warning" message={t("location.moved")} className="mt-2" />
        )}
      </View>
      {office.description !== null && <Description text={office.description} />}
      {office.equipment.length > 0 && (
        <OfficeSection title={t("equipment")}>
          <EquipmentList
            equipment={office.equipment}
            searchedEquipment={isPreview ? [] : searchedEquipment}
          />
        </OfficeSection>
      )}
    </>
  );
}

function Description({ text }: { text: string }): ReactNode {
  const { t } = useTranslation("office");
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && text.length > MAX_EXPANDED_LENGTH;

  return (
    <OfficeSection title={t("about.title")}>
      <Text numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>{text}</Text>
      {isCollapsed && (
        <Touchable onPress={() => setIsExpanded(true)} className="-my-3 justify-center self-start">
          <Text color="brand-text" className="font-semibold">
            {t("about.readMore")}
          </Text>
        </Touchable>
      )}
    </OfficeSection>
  );
}
