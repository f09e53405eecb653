import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { CitySuggestions } from "@/components/search/CitySuggestions";
import type { AddressForm } from "@/hooks/editor/useAddressForm";

import { TypeAheadField } from "./TypeAheadField";

export function CityField({ form }: { form: AddressForm }): ReactNode {
  const { t } = useTranslation("editor");
  const { field, fieldState } = useController({ control: form.control, name: "city" });

  return (
    <TypeAheadField
      label={t("address.city")}
      queryLabel={t("address.cityQuery")}
      value={field.value}
      error={fieldState.error?.message}
      renderSuggestions={(text, closeSheet) => (
        <CitySuggestions
          text={text}
          uf={form.values.uf}
          onClearUf={() => form.selectUf(null)}
          onSelect={(city) => {
            form.selectCity(city);
            closeSheet();
          }}
        />
      )}
    />
  );
}
