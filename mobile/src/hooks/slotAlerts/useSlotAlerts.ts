import { compareSlots, type Slot, type SlotAlert } from "@meumocho/contracts";
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";
import { useApi } from "@/providers/ApiContext";
import { activatePush } from "@/stores/pushStore";

export function useSlotAlerts(): UseQueryResult<SlotAlert[]> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.offices.slotAlerts,
    queryFn: async ({ signal }) => (await api.listSlotAlerts({ signal })).items,
  });
}

async function updateCachedAlerts(
  queryClient: QueryClient,
  update: (alerts: SlotAlert[]) => SlotAlert[],
): Promise<void> {
  const queryKey = queryKeys.offices.slotAlerts;
  // A read that started before the mutation would overwrite its result.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<SlotAlert[]>(queryKey, (alerts) => alerts && update(alerts));
}

export function useCreateSlotAlert(officeId: string): UseMutationResult<SlotAlert, Error, Slot> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => api.createSlotAlert({ params: { id: officeId }, body }),
    async onSuccess(alert) {
      await updateCachedAlerts(queryClient, (alerts) =>
        [...alerts.filter(({ id }) => id !== alert.id), alert].sort(compareSlots),
      );
      activatePush();
    },
  });
}

export function useDeleteSlotAlert(): UseMutationResult<void, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id) => api.deleteSlotAlert({ params: { id } }),
    onSuccess: (_result, alertId) =>
      updateCachedAlerts(queryClient, (alerts) => alerts.filter(({ id }) => id !== alertId)),
  });
}
