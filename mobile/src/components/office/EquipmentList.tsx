import {
  EQUIPMENT_BY_GROUP,
  EQUIPMENT_GROUPS,
  type Equipment,
  type EquipmentGroup,
} from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { IconName } from "@/constants/icons";

import { IconRow } from "./IconRow";

const EQUIPMENT_GROUP_ICONS: Record<EquipmentGroup, IconName> = {
  clinical: "dentist",
  imaging: "camera",
  specialty: "equipment",
  sterilisation: "sterilisation",
  services: "person",
  amenities: "office",
};

/** One row for each group that has an item of `equipment`. */
export function EquipmentList({ equipment }: { equipment: Equipment[] }): ReactNode {
  const { t } = useTranslation();

  function renderGroup(group: EquipmentGroup): ReactNode {
    const codes = EQUIPMENT_BY_GROUP[group].filter((code) => equipment.includes(code));
    if (codes.length === 0) return null;

    return (
      <IconRow
        key={group}
        icon={EQUIPMENT_GROUP_ICONS[group]}
        title={t(`equipmentGroups.${group}`)}
        message={codes.map((code) => t(`equipment.${code}`)).join(", ")}
      />
    );
  }

  return <View className="gap-3 pt-1">{EQUIPMENT_GROUPS.map(renderGroup)}</View>;
}
