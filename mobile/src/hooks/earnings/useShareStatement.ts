import { endpoints } from "@meumocho/contracts";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useFileTransfer } from "@/providers/ApiContext";

export interface StatementFilter {
  month: string;
  officeId: string | undefined;
}

export function useShareStatement(): UseMutationResult<void, Error, StatementFilter> {
  const fileTransfer = useFileTransfer();
  return useMutation({
    mutationFn: (filter) =>
      fileTransfer.shareFile(endpoints.getEarningsStatement, {
        query: { ...filter },
        fileName: `meu-mocho-${filter.month}.csv`,
      }),
  });
}
