import {
  EQUIPMENT_BY_GROUP,
  EQUIPMENT_GROUPS,
  type Equipment,
  type EquipmentGroup,
} from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Text } from "@/components/ui";
import type { IconName } from "@/constants/icons";
import { mergeClassNames } from "@/helpers/ui/mergeClassNames";
import { TONES, type Tone } from "@/tokens/tones";

const EQUIPMENT_GROUP_ICONS: Record<EquipmentGroup, IconName> = {
  clinical: "dentist",
  imaging: "camera",
  specialty: "equipment",
  sterilisation: "sterilisation",
  services: "person",
  amenities: "office",
};

interface EquipmentListProps {
  equipment: Equipment[];
  /** Listed before the groups, as present or missing. */
  searchedEquipment?: Equipment[];
}

export function EquipmentList({
  equipment,
  searchedEquipment = [],
}: EquipmentListProps): ReactNode {
  const { t } = useTranslation(["common", "office"]);
  const otherEquipment = equipment.filter((code) => !searchedEquipment.includes(code));

  return (
    <View className="gap-4 pt-1">
      <EquipmentTags
        icon="success"
        tone="brand"
        title={t("office:searchedEquipment.present")}
        codes={searchedEquipment.filter((code) => equipment.includes(code))}
      />
      <EquipmentTags
        icon="block"
        tone="warning"
        title={t("office:searchedEquipment.missing")}
        codes={searchedEquipment.filter((code) => !equipment.includes(code))}
      />
      {EQUIPMENT_GROUPS.map((group) => (
        <EquipmentTags
          key={group}
          icon={EQUIPMENT_GROUP_ICONS[group]}
          tone="neutral"
          title={t(`equipmentGroups.${group}`)}
          codes={EQUIPMENT_BY_GROUP[group].filter((code) => otherEquipment.includes(code))}
        />
      ))}
    </View>
  );
}

interface EquipmentTagsProps {
  icon: IconName;
  tone: Tone;
  title: string;
  codes: Equipment[];
}

function EquipmentTags({ icon, tone, title, codes }: EquipmentTagsProps): ReactNode {
  const { t } = useTranslation();
  if (codes.length === 0) return null;

  const { textColor, tintClassName } = TONES[tone];
  const names = codes.map((code) => t(`equipment.${code}`));
  return (
    <View accessible aria-label={`${title}: ${names.join(", ")}`} className="gap-1.5">
      <View className="flex-row items-center gap-1.5">
        <Icon name={icon} size={16} color={textColor} />
        <Text variant="label" color={textColor} className="shrink font-semibold">
          {title}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {names.map((name) => (
          <View
            key={name}
            className={mergeClassNames("max-w-full rounded-control px-2 py-1", tintClassName)}
          >
            <Text variant="label" className="font-medium">
              {name}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
