import { getDistanceKilometers, isPinFarFromCity } from "@meumocho/contracts";
import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ActionBar, Button, Notice, QueryState, Screen, Skeleton, Text } from "@/components/ui";
import { getInitialMapRegion } from "@/helpers/editor/addressForm";
import { formatCity } from "@/helpers/office/address";
import type { AddressForm } from "@/hooks/editor/useAddressForm";
import { useCitySuggestions } from "@/hooks/search/useCitySuggestions";
import { useHardwareBack } from "@/hooks/ui/useHardwareBack";
import { useTheme } from "@/hooks/ui/useTheme";
import { useServices } from "@/providers/ServicesContext";
import type { Coordinates } from "@/services/types";

import { SaveErrorNotice } from "../SaveErrorNotice";
import { StepHeader } from "../steps/StepHeader";

interface PinConfirmationProps {
  form: AddressForm;
  isWizard: boolean;
  onBack(): void;
}

/** The map fills the screen, because inside a scroll view it would compete for drags. */
export function PinConfirmation({ form, isWizard, onBack }: PinConfirmationProps): ReactNode {
  const { t } = useTranslation("editor");
  const { isDark } = useTheme();
  const { MapView } = useServices();
  const { street, number, city: cityName, uf, pin } = form.values;
  const { data, error, refetch } = useCitySuggestions(cityName ?? "", uf);
  const city = data?.items.find(({ name }) => name === cityName);
  useHardwareBack(useIsFocused(), onBack);

  function handlePinMove(coordinates: Coordinates): void {
    form.changeValues({ pin: coordinates });
  }

  return (
    <Screen>
      <StepHeader step="address" isWizard={isWizard} onBack={onBack} />
      <View className="gap-1 px-4 py-3">
        <Text role="heading" variant="heading" maxFontSizeMultiplier={1.3}>
          {t("pin.title")}
        </Text>
        <Text variant="label" color="muted" maxFontSizeMultiplier={1.3}>
          {t("pin.message")}
        </Text>
      </View>
      <View className="flex-1">
        <QueryState
          query={{ data: getInitialMapRegion(pin, city), error, refetch }}
          skeleton={<Skeleton className="flex-1" />}
        >
          {(region) => (
            <MapView
              accessibilityLabel={t("pin.map")}
              initialRegion={region}
              isDark={isDark}
              pin={pin}
              onMapPress={handlePinMove}
              onPinDragEnd={handlePinMove}
            />
          )}
        </QueryState>
      </View>
      <ActionBar>
        <Text variant="label" numberOfLines={2} className="font-medium">
          {`${street}, ${number} · ${formatCity(cityName, uf)}`}
        </Text>
        {pin && city && isPinFarFromCity(pin, city) && (
          <Notice
            tone="warning"
            message={t("pin.farFromCity", {
              city: city.name,
              distance: Math.round(getDistanceKilometers(pin, city)),
            })}
          />
        )}
        <SaveErrorNotice error={form.submitError} onRetry={form.submit} />
        <Button
          label={t("pin.confirm")}
          isDisabled={pin === null}
          isLoading={form.isSubmitting}
          requiresNetwork
          onPress={form.submit}
        />
      </ActionBar>
    </Screen>
  );
}
