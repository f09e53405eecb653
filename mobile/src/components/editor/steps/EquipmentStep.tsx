import { EQUIPMENT_BY_GROUP, EQUIPMENT_GROUPS } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip, Text } from "@/components/ui";
import { equipmentFormSchema, toEquipmentValues } from "@/helpers/editor/equipmentForm";
import { useStepForm, type StepProps } from "@/hooks/editor/useStepForm";

import { StepForm } from "./StepForm";

export function EquipmentStep(props: StepProps): ReactNode {
  const { t } = useTranslation();
  const form = useStepForm(
    props,
    equipmentFormSchema,
    toEquipmentValues(props.office.equipment),
    (equipmentChanges) => ({ equipmentChanges }),
  );
  const values = useWatch({ control: form.control });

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
                isSelected={values[item] === true}
                icon="add"
                onPress={() => form.setValue(item, !values[item], { shouldDirty: true })}
              />
            ))}
          </View>
        </View>
      ))}
    </StepForm>
  );
}
