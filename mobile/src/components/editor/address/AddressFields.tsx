import { parseCep, type Uf } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FormTextField, SelectField, TextField } from "@/components/ui";
import { UF_OPTIONS } from "@/constants/ufOptions";
import type { AddressForm } from "@/hooks/editor/useAddressForm";

import { AddressSuggestions } from "./AddressSuggestions";
import { CityField } from "./CityField";
import { StreetField } from "./StreetField";

export function AddressFields({ form }: { form: AddressForm }): ReactNode {
  const { t } = useTranslation("editor");
  const { control, values, isCepTyped, setIsCepTyped } = form;
  const cep = parseCep(values.cep ?? "");

  return (
    <>
      <Controller
        control={control}
        name="cep"
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <TextField
            ref={ref}
            label={t("address.cep")}
            value={value ?? ""}
            error={fieldState.error?.message}
            placeholder="00000-000"
            keyboardType="number-pad"
            autoComplete="postal-code"
            onChangeText={(text) => {
              onChange(text);
              setIsCepTyped(true);
            }}
          />
        )}
      />
      {/* A saved or suggested CEP already has its street, so only a typed one is looked up. */}
      {isCepTyped && cep.success && (
        <AddressSuggestions
          search={{ text: cep.value, city: null, uf: null }}
          onSelect={(suggestion) => {
            form.selectSuggestion(suggestion);
            form.setFocus("number");
          }}
        />
      )}
      <SelectField<Uf>
        label={t("address.uf")}
        options={UF_OPTIONS}
        value={values.uf}
        onChange={form.selectUf}
      />
      <CityField form={form} />
      <StreetField form={form} />
      <View className="flex-row gap-3">
        <FormTextField
          control={control}
          name="number"
          label={t("address.number")}
          placeholder={t("address.numberPlaceholder")}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          onNext={() => form.setFocus("complement")}
          className="flex-1"
        />
        <FormTextField
          control={control}
          name="complement"
          label={t("address.complement")}
          placeholder={t("address.complementPlaceholder")}
          onNext={() => form.setFocus("neighbourhood")}
          className="w-[55%]"
        />
      </View>
      <FormTextField
        control={control}
        name="neighbourhood"
        label={t("address.neighbourhood")}
        autoCapitalize="words"
      />
    </>
  );
}
