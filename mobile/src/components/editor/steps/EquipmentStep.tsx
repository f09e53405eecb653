import {
  EQUIPMENT,
  EQUIPMENT_BY_GROUP,
  EQUIPMENT_GROUPS,
  officeFields,
  type Equipment,
} from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";

import { Chip, Text } from "@/components/ui";
import { useStepForm, type StepProps } from "@/hooks/editor/useStepForm";

import { StepForm } from "./StepForm";

const equipmentFormSchema = z.object({ equipment: officeFields.equipment });

/** The result is in catalogue order, as the server's list is. */
function toggleEquipment(selection: Equipment[], toggledItem: Equipment): Equipment[] {
  return EQUIPMENT.filter((item) =>
    item === toggledItem ? !selection.includes(item) : selection.includes(item),
  );
}

export function EquipmentStep(props: StepProps): ReactNode {
  const { t } = useTranslation();
  const form = useStepForm(props, equipmentFormSchema, { equipment: props.office.equipment });
  const { field } = useController({ control: form.control, name: "equipment" });

  return (
    <StepForm {...props} form={form}>
      {EQUIPMENT_GROUPS.map((group) => (
        <View key={group} className="gap-1">
          <Text role="heading" className="font-semibold">
            {t(`equipmentGroups.${group}`)}
          </Text>
          <View className="flex-row flex-wrap gap-x-2">
            {EQUIPMENT_BY_GROUP[group].map((item) => (
              <Chip
                key={item}
                label={t(`equipment.${item}`)}
                isSelected={field.value.includes(item)}
                icon="add"
                onPress={() => field.onChange(toggleEquipment(field.value, item))}
              />
            ))}
          </View>
        </View>
      ))}
    </StepForm>
  );
}
