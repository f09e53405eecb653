import type { SeriesRenewal } from "@meumocho/contracts";
import { useMutation } from "@tanstack/react-query";
import { useNavigation } from "expo-router";

import { openCheckout } from "@/helpers/checkout/navigation";
import { useApi } from "@/providers/ApiContext";
import { setCheckoutRequest } from "@/stores/checkoutStore";

interface Renewal {
  /** Reads the slots that continue the series, then opens Checkout with them. */
  startRenewal(): void;
  isLoading: boolean;
  /** The next date of the series is after the booking window. */
  isTooEarly: boolean;
  error: Error | null;
}

export function useSeriesRenewal(seriesId: string): Renewal {
  const api = useApi();
  const navigation = useNavigation();
  const { mutate, isPending, data, error } = useMutation({
    mutationFn: () => api.getSeriesRenewal({ params: { id: seriesId } }),
  });

  function handleSuccess({ officeId, slots, quote }: SeriesRenewal): void {
    // On a slow network, the dentist may have opened another screen meanwhile.
    if (quote === null || !navigation.isFocused()) return;
    setCheckoutRequest({ officeId, slots, isSeries: true }, { isRenewal: true, quote });
    openCheckout();
  }

  return {
    startRenewal: () => mutate(undefined, { onSuccess: handleSuccess }),
    isLoading: isPending,
    isTooEarly: data?.quote === null,
    error,
  };
}
