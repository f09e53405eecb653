import {
  formatCep,
  type AddressSuggestion,
  type CitySuggestion,
  type Uf,
} from "@meumocho/contracts";
import { useEffect, useState } from "react";
import { useWatch } from "react-hook-form";

import {
  addressFormSchema,
  toAddressChanges,
  toAddressValues,
  type AddressValues,
  type ParsedAddress,
} from "@/helpers/editor/addressForm";

import type { PersistedForm } from "./usePersistedForm";
import { useStepForm, type StepProps } from "./useStepForm";

export interface AddressForm extends PersistedForm<AddressValues, ParsedAddress> {
  values: AddressValues;
  /** The owner has typed the CEP since a street was last selected. */
  isCepTyped: boolean;
  setIsCepTyped(isCepTyped: boolean): void;
  changeValues(changes: Partial<AddressValues>): void;
  selectUf(uf: Uf | null): void;
  selectCity(city: CitySuggestion): void;
  selectTypedStreet(street: string): void;
  selectSuggestion(suggestion: AddressSuggestion): void;
}

export function useAddressForm(props: StepProps): AddressForm {
  const savedValues = toAddressValues(props.office);
  const form = useStepForm(props, addressFormSchema, savedValues, toAddressChanges);
  const [isCepTyped, setIsCepTyped] = useState(false);
  const values = useWatch({
    control: form.control,
    compute: (currentValues: AddressValues) => ({ ...currentValues }),
  });

  // Unregistered, `pin` would be tracked as two fields, and a null would not count as an edit.
  const { register } = form;
  useEffect(() => void register("pin"), [register]);

  function changeValues(changes: Partial<AddressValues>): void {
    for (const field of Object.keys(changes) as (keyof AddressValues)[]) {
      form.setValue(field, changes[field] ?? null, { shouldDirty: true });
      form.clearErrors(field);
    }
  }

  /** Applies `changes`, and clears the pin, CEP and neighbourhood of the previous location. */
  function changeLocation(changes: Partial<AddressValues>): void {
    if (values.street && values.city) {
      changeValues({ cep: isCepTyped ? values.cep : "", neighbourhood: "" });
    }
    changeValues({ pin: null, ...changes });
  }

  return {
    ...form,
    values,
    isCepTyped,
    setIsCepTyped,
    changeValues,
    selectUf(uf) {
      if (uf !== values.uf) changeLocation({ uf, city: null });
    },
    selectCity({ name, uf }) {
      if (name !== values.city || uf !== values.uf) changeLocation({ uf, city: name });
    },
    selectTypedStreet(street) {
      if (street === values.street) return;
      changeLocation({ street });
      setIsCepTyped(false);
    },
    selectSuggestion({ lat, lng, cep, ...address }) {
      const suggestedValues = cep === null ? address : { ...address, cep: formatCep(cep) };
      const isSameStreet = (["street", "neighbourhood", "city"] as const).every(
        (field) => address[field] === values[field],
      );
      // A suggestion's point is the street's, so an existing `pin` on that street is more precise.
      if (isSameStreet) changeValues({ ...suggestedValues, pin: values.pin ?? { lat, lng } });
      else changeLocation({ ...suggestedValues, pin: { lat, lng } });
      setIsCepTyped(false);
    },
  };
}
