import type { NewOffice, Office, OfficeChanges } from "@meumocho/contracts";
import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { queryKeys } from "@/api/queryKeys";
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
    // A refusal can mean that the cached office is outdated, and a timeout that the write was made.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: queryKeys.offices.all }),
  });
}

type DraftFields = Pick<NewOffice, "title" | "description" | "complement">;

interface DraftRequest {
  body: DraftFields;
  headers: { "idempotency-key": string };
}

/** All attempts share one key, so a retry after a lost response creates no second draft. */
function useDraftMutation(
  createDraft: (request: DraftRequest) => Promise<Office>,
): OfficeMutation<DraftFields> {
  const api = useApi();
  const [idempotencyKey] = useState(randomUUID);
  return useOfficeMutation(async (body) => {
    const draft = await createDraft({ body, headers: { "idempotency-key": idempotencyKey } });
    // `draft` has the first attempt's values, which the owner may have edited since.
    const fields = Object.keys(body) as (keyof DraftFields)[];
    if (fields.every((field) => draft[field] === body[field])) return draft;
    return api.updateOffice({ params: { id: draft.id }, body });
  });
}

export function useCreateOffice(): OfficeMutation<DraftFields> {
  return useDraftMutation(useApi().createOffice);
}

export function useDuplicateOffice(officeId: string): OfficeMutation<DraftFields> {
  const api = useApi();
  return useDraftMutation((request) =>
    api.duplicateOffice({ ...request, params: { id: officeId } }),
  );
}

export function useUpdateOffice(officeId: string): OfficeMutation<OfficeChanges> {
  const api = useApi();
  return useOfficeMutation((body) => api.updateOffice({ params: { id: officeId }, body }));
}

export function useDeleteDraft(officeId: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.deleteOffice({ params: { id: officeId } }),
    onSuccess() {
      cancelOfficeUploads(officeId);
      deleteUnsavedEdits(officeId);
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: queryKeys.offices.all }),
  });
}
