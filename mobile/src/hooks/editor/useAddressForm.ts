import {
  formatCep,
  type AddressSuggestion,
  type CitySuggestion,
  type Uf,
} from "@meumocho/contracts";
import { useWatch } from "react-hook-form";
import type { z } from "zod";

import {
  addressFormSchema,
  toAddressValues,
  type AddressValues,
} from "@/helpers/editor/addressForm";

import type { PersistedForm } from "./usePersistedForm";
import { useStepForm, type StepProps } from "./useStepForm";

export interface AddressForm extends PersistedForm<
  AddressValues,
  z.output<typeof addressFormSchema>
> {
  values: AddressValues;
  changeValues(changes: Partial<AddressValues>): void;
  selectUf(uf: Uf | null): void;
  selectCity(city: CitySuggestion): void;
  selectSuggestion(suggestion: AddressSuggestion): void;
}

export function useAddressForm(props: StepProps): AddressForm {
  const form = useStepForm(props, addressFormSchema, toAddressValues(props.office));
  const values = useWatch({
    control: form.control,
    compute: (currentValues: AddressValues) => ({ ...currentValues }),
  });

  function changeValues(changes: Partial<AddressValues>): void {
    for (const field of Object.keys(changes) as (keyof AddressValues)[]) {
      form.setValue(field, changes[field] ?? null);
      form.clearErrors(field);
    }
  }

  return {
    ...form,
    values,
    changeValues,
    selectUf(uf) {
      if (uf !== values.uf) changeValues({ uf, city: null, pin: null });
    },
    selectCity({ name, uf }) {
      if (name !== values.city || uf !== values.uf) changeValues({ uf, city: name, pin: null });
    },
    selectSuggestion({ lat, lng, cep, ...address }) {
      // A suggestion locates only the street, so a pin already placed on that street is better.
      const isSameStreet = address.street === values.street && address.city === values.city;
      const pin = isSameStreet && values.pin ? values.pin : { lat, lng };
      changeValues({ ...address, cep: cep === null ? values.cep : formatCep(cep), pin });
    },
  };
}
