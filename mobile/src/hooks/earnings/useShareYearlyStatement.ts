import { endpoints, type Role } from "@meumocho/contracts";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useFileTransfer } from "@/providers/ApiContext";

const STATEMENTS = {
  dentist: { endpoint: endpoints.getExpenseStatement, filePrefix: "meu-mocho-livro-caixa" },
  advertiser: { endpoint: endpoints.getEarningsStatement, filePrefix: "meu-mocho" },
};

export function useShareYearlyStatement(role: Role): UseMutationResult<void, Error, number> {
  const fileTransfer = useFileTransfer();
  const { endpoint, filePrefix } = STATEMENTS[role];
  return useMutation({
    mutationFn: (year) =>
      fileTransfer.shareFile(endpoint, { query: { year }, fileName: `${filePrefix}-${year}.csv` }),
  });
}
