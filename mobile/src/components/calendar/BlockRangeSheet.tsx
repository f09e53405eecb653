import { getOfficeName, MAX_DATES_PER_REQUEST, type OwnOffice } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, DetailSection, Notice, Sheet, Text } from "@/components/ui";
import type { BlockChange } from "@/helpers/calendar/slotActions";
import { useBlockRangeForm } from "@/hooks/calendar/useBlockRangeForm";
import type {
  BlockMutation,
  BlockRequest,
  OfficeBlockResult,
} from "@/hooks/calendar/useChangeBlocks";
import type { CalendarPosition } from "@/hooks/calendar/useOfficeCalendar";
import { useOfficeNames } from "@/hooks/calendar/useOfficeNames";
import { useRangeDescription } from "@/hooks/calendar/useRangeDescription";
import { useFormatter } from "@/hooks/ui/useFormatter";
import { showSnackbar } from "@/stores/snackbarStore";

import { BlockErrorNotice } from "./BlockErrorNotice";
import { BlockRangeFields } from "./BlockRangeFields";
import { SlotRow } from "./SlotRow";

interface BlockRangeSheetProps {
  office: OwnOffice;
  offices: OwnOffice[];
  position: CalendarPosition;
  blockMutation: BlockMutation;
  isOpen: boolean;
  onApplied(change: BlockChange): void;
  onClose(): void;
}

function countOccupiedSlots(results: OfficeBlockResult[]): number {
  return results.flatMap((result) => result.occupiedSlots).length;
}

/** Closes after a change, unless it has held or booked slots to list. */
export function BlockRangeSheet({
  office,
  offices,
  position,
  blockMutation,
  isOpen,
  onApplied,
  onClose,
}: BlockRangeSheetProps): ReactNode {
  const { t } = useTranslation(["calendar", "common"]);
  const { formatDate } = useFormatter();
  const describeRange = useRangeDescription();
  const formatOfficeNames = useOfficeNames();
  const form = useBlockRangeForm(office, offices);
  const { change, issue } = form;
  const sheetProps = { title: t("range.title"), isFullHeight: true, isOpen, onClose };

  function describeResult(request: BlockChange): string {
    const description = `${describeRange(request)} · ${formatOfficeNames(request.offices)}`;
    return t(`range.result.${request.action}`, { description });
  }

  function submitRequest(request: BlockRequest): void {
    blockMutation.mutate(request, {
      onSuccess(results) {
        onApplied(request);
        if (countOccupiedSlots(results) > 0) return;
        onClose();
        showSnackbar(describeResult(request));
      },
    });
  }

  const errorNotice = <BlockErrorNotice error={blockMutation.error} onRetry={submitRequest} />;
  // The office names of a partial failure can be taller than the footer, so they scroll.
  if (blockMutation.error?.request.results.length) {
    return <Sheet {...sheetProps}>{errorNotice}</Sheet>;
  }

  if (blockMutation.isSuccess && countOccupiedSlots(blockMutation.data) > 0) {
    const results = blockMutation.data.filter((result) => result.occupiedSlots.length > 0);
    return (
      <Sheet {...sheetProps} footer={<Button label={t("common:actions.done")} onPress={onClose} />}>
        <Notice tone="success" message={describeResult(blockMutation.variables)} />
        <Notice
          tone="warning"
          message={t("range.occupied", { count: countOccupiedSlots(results) })}
        />
        {results.map((result) => (
          <DetailSection key={result.office.id} title={getOfficeName(result.office)}>
            {result.occupiedSlots.map((slot, index) => (
              <SlotRow
                key={index}
                slot={slot}
                detail={formatDate(slot.date)}
                onNavigate={onClose}
              />
            ))}
          </DetailSection>
        ))}
      </Sheet>
    );
  }

  const footer = (
    <>
      {errorNotice}
      {issue && (
        <Notice
          tone="danger"
          message={t(`range.issues.${issue}`, { limit: MAX_DATES_PER_REQUEST })}
        />
      )}
      <Text
        variant="label"
        color={change ? "foreground" : "muted"}
        className="text-center font-medium"
      >
        {change ? describeRange(change) : t("range.pickStart")}
      </Text>
      <Button
        label={t(`range.submit.${form.action}`)}
        requiresNetwork
        isDisabled={change === null || issue !== null}
        isLoading={blockMutation.isPending}
        onPress={() => change && submitRequest(change)}
      />
    </>
  );
  return (
    <Sheet {...sheetProps} footer={footer}>
      <BlockRangeFields form={form} officeCount={offices.length} position={position} />
    </Sheet>
  );
}
