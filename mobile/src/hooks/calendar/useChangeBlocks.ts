import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";

import { hasErrorCode } from "@/api/ApiError";
import { queryKeys } from "@/api/queryKeys";
import {
  listMonths,
  planBlocks,
  type BlockChange,
  type SkippedSlot,
} from "@/helpers/calendar/blockPlan";
import { playSuccessHaptic } from "@/helpers/ui/haptics";
import { useApi } from "@/providers/ApiContext";

const MAX_CONFLICT_RETRY_COUNT = 2;

/** The result is the slots that the change left as they were. */
export type BlockMutation = UseMutationResult<SkippedSlot[], Error, BlockChange>;

export function useChangeBlocks(): BlockMutation {
  const api = useApi();
  const queryClient = useQueryClient();

  async function changeOfficeBlocks(officeId: string, change: BlockChange): Promise<SkippedSlot[]> {
    const params = { id: officeId };
    // A plan made from the cached calendar would erase the blocks that another phone has added.
    const calendars = await Promise.all(
      listMonths(change.range).map((month) => api.getOfficeCalendar({ params, query: { month } })),
    );
    const { days, skippedSlots } = planBlocks(calendars, change);
    await api.replaceBlocks({ params, body: { days } });
    return skippedSlots;
  }

  return useMutation({
    // Changes run in series, because each one reads the blocks that it then replaces.
    scope: { id: "blocks" },
    async mutationFn(change) {
      const skippedSlots: SkippedSlot[] = [];
      for (const officeId of change.officeIds) {
        skippedSlots.push(...(await changeOfficeBlocks(officeId, change)));
      }
      return skippedSlots;
    },
    // A booking can arrive between the read and the write. The next plan skips it.
    retry: (retryCount, error) =>
      hasErrorCode(error, "slot_unavailable") && retryCount < MAX_CONFLICT_RETRY_COUNT,
    retryDelay: 0,
    onSuccess: () => playSuccessHaptic(),
    // Also after an error, because the write may have succeeded and its response been lost.
    async onSettled() {
      await queryClient.invalidateQueries({ queryKey: queryKeys.offices.all, refetchType: "none" });
      await queryClient.invalidateQueries({ queryKey: queryKeys.offices.calendars });
    },
  });
}
