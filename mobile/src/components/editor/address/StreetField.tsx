import { normalizeLine, parseCep } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ActionRow, SettingsGroup, Text } from "@/components/ui";
import type { AddressForm } from "@/hooks/editor/useAddressForm";
import { canSearchAddresses } from "@/hooks/editor/useAddressSuggestions";

import { AddressSuggestions } from "./AddressSuggestions";
import { TypeAheadField } from "./TypeAheadField";

/** The typed text is always one of the choices, because the street table is incomplete. */
export function StreetField({ form }: { form: AddressForm }): ReactNode {
  const { t } = useTranslation("editor");
  const { field, fieldState } = useController({ control: form.control, name: "street" });
  const { city, uf } = form.values;

  function renderSuggestions(typedText: string, closeSheet: () => void): ReactNode {
    const search = { text: normalizeLine(typedText), city, uf };
    const isCep = parseCep(search.text).success;
    return (
      <>
        {city === null && !isCep && <Text color="muted">{t("address.cityNeeded")}</Text>}
        {canSearchAddresses(search) && (
          <AddressSuggestions
            search={search}
            onSelect={(suggestion) => {
              form.selectSuggestion(suggestion);
              closeSheet();
            }}
          />
        )}
        {search.text !== "" && !isCep && (
          <SettingsGroup>
            <ActionRow
              icon="edit"
              label={t("address.useTypedStreet", { street: search.text })}
              description={t("address.useTypedStreetHint")}
              onPress={() => {
                form.selectTypedStreet(search.text);
                closeSheet();
              }}
            />
          </SettingsGroup>
        )}
      </>
    );
  }

  return (
    <TypeAheadField
      label={t("address.street")}
      queryLabel={t("address.streetQuery")}
      placeholder={t("address.streetPlaceholder")}
      value={field.value}
      error={fieldState.error?.message}
      renderSuggestions={renderSuggestions}
    />
  );
}
