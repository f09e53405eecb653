import type { NewOffice, Office, OfficeChanges } from "@meumocho/contracts";
import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";

import { ignoreNotFound } from "@/api/ApiError";
import { queryKeys } from "@/api/queryKeys";
import { useIdempotencyKeys } from "@/hooks/api/useIdempotencyKeys";
import { useApi } from "@/providers/ApiContext";
import { deleteUnsavedEdits } from "@/stores/unsavedEditsStore";
import { cancelOfficeUploads } from "@/stores/uploadsStore";

type OfficeMutation<Variables> = UseMutationResult<Office, Error, Variables>;

function useOfficeMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<Office>,
): OfficeMutation<Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (office) => queryClient.setQueryData(queryKeys.offices.detail(office.id), office),
    // Also after an error: a 409 means a stale cache, and a timed-out write may have committed.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: queryKeys.offices.all }),
  });
}

type DraftFields = Pick<NewOffice, "title" | "nickname" | "description" | "complement">;

export function useCreateOffice(): OfficeMutation<DraftFields> {
  const api = useApi();
  const { getHeaders } = useIdempotencyKeys();
  return useOfficeMutation((body) => api.createOffice({ body, headers: getHeaders(body) }));
}

export function useDuplicateOffice(officeId: string): OfficeMutation<DraftFields> {
  const api = useApi();
  const { getHeaders } = useIdempotencyKeys();
  return useOfficeMutation((body) =>
    api.duplicateOffice({ params: { id: officeId }, body, headers: getHeaders(body) }),
  );
}

export function useUpdateOffice(officeId: string): OfficeMutation<OfficeChanges> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useOfficeMutation(async (body) => {
    const office = await api.updateOffice({ params: { id: officeId }, body });
    // Booking and earnings responses include the nickname.
    if ("nickname" in body) {
      void queryClient.invalidateQueries({ queryKey: queryKeys.bookings.all });
    }
    return office;
  });
}

export function useDeleteDraft(officeId: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.deleteOffice({ params: { id: officeId } }).catch(ignoreNotFound),
    onSuccess() {
      cancelOfficeUploads(officeId);
      deleteUnsavedEdits(officeId);
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: queryKeys.offices.all }),
  });
}
