import { endpoints } from "@meumocho/contracts";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useFileTransfer } from "@/providers/ApiContext";

export function useExportAccount(): UseMutationResult<void, Error, void> {
  const { shareFile } = useFileTransfer();
  return useMutation({
    mutationFn: () => shareFile(endpoints.exportAccount, { fileName: "meu-mocho.json" }),
  });
}
