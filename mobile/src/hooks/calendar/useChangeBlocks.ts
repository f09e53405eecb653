import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";

import { CALENDAR_MUTATION_SCOPE, refetchCalendars, storeChangedDays } from "@/api/calendarCache";
import {
  listOccupiedSlots,
  type BlockChange,
  type NamedOffice,
  type OccupiedSlot,
} from "@/helpers/calendar/slotActions";
import { playSuccessHaptic } from "@/helpers/ui/haptics";
import { useApi } from "@/providers/ApiContext";

export interface OfficeBlockResult {
  office: NamedOffice;
  occupiedSlots: OccupiedSlot[];
}

export interface BlockRequest extends BlockChange {
  /** The results of the leading `offices` that an earlier attempt changed, which a retry skips. */
  results?: OfficeBlockResult[];
}

/** The first failure of a request. Passing `request` to `mutate` resumes at the failed office. */
export class BlockRequestError extends Error {
  readonly request: Required<BlockRequest>;

  constructor(request: Required<BlockRequest>, cause: unknown) {
    super(`Changed ${request.results.length} of ${request.offices.length} offices`, { cause });
    this.request = request;
  }
}

export type BlockMutation = UseMutationResult<OfficeBlockResult[], BlockRequestError, BlockRequest>;

export function useChangeBlocks(): BlockMutation {
  const api = useApi();
  const queryClient = useQueryClient();

  async function changeOfficeBlocks(
    office: NamedOffice,
    { action, range, periods }: BlockChange,
  ): Promise<OfficeBlockResult> {
    const isBlocked = action === "block";
    const { days } = await api.changeBlocks({
      params: { id: office.id },
      body: { ...range, periods: [...periods], isBlocked },
    });
    storeChangedDays(queryClient, office.id, days);
    return { office, occupiedSlots: isBlocked ? listOccupiedSlots(days, periods) : [] };
  }

  async function changeBlocks(request: BlockRequest): Promise<OfficeBlockResult[]> {
    const results = [...(request.results ?? [])];
    try {
      for (const office of request.offices.slice(results.length)) {
        results.push(await changeOfficeBlocks(office, request));
      }
      return results;
    } catch (error) {
      throw new BlockRequestError({ ...request, results }, error);
    }
  }

  return useMutation({
    scope: CALENDAR_MUTATION_SCOPE,
    mutationFn: changeBlocks,
    onSuccess: () => playSuccessHaptic(),
    onError: () => refetchCalendars(queryClient),
  });
}
