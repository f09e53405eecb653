import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from "@tanstack/react-query";

import type { Api } from "@/api/apiFunctions";
import { queryKeys } from "@/api/queryKeys";
import {
  listMonths,
  planBlocks,
  type BlockChange,
  type NamedOffice,
  type OccupiedSlot,
} from "@/helpers/calendar/blockPlan";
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

async function changeOfficeBlocks(
  api: Api,
  office: NamedOffice,
  change: BlockChange,
): Promise<OfficeBlockResult> {
  const params = { id: office.id };
  // A plan made from the cached calendar would erase the blocks that another phone has added.
  const calendars = await Promise.all(
    listMonths(change.range).map((month) => api.getOfficeCalendar({ params, query: { month } })),
  );
  const { days, occupiedSlots } = planBlocks(calendars, change);
  await api.replaceBlocks({ params, body: { days, keepBookings: true } });
  return { office, occupiedSlots };
}

async function changeBlocks(api: Api, request: BlockRequest): Promise<OfficeBlockResult[]> {
  const results = [...(request.results ?? [])];
  try {
    for (const office of request.offices.slice(results.length)) {
      results.push(await changeOfficeBlocks(api, office, request));
    }
    return results;
  } catch (error) {
    throw new BlockRequestError({ ...request, results }, error);
  }
}

/** Needed after an error too, because the write may have succeeded and its response been lost. */
export async function refetchCalendars(queryClient: QueryClient): Promise<void> {
  await queryClient.invalidateQueries({ queryKey: queryKeys.offices.all, refetchType: "none" });
  await queryClient.invalidateQueries({ queryKey: queryKeys.offices.calendars });
}

export function useChangeBlocks(): BlockMutation {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    // Changes run in series, because each one reads the blocks that it then replaces.
    scope: { id: "blocks" },
    mutationFn: (request) => changeBlocks(api, request),
    onSuccess: () => playSuccessHaptic(),
    onSettled: () => refetchCalendars(queryClient),
  });
}
