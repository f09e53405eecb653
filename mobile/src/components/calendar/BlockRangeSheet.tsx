import { MAX_DATES_PER_REQUEST, type OwnOffice } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, DetailSection, ErrorNotice, Notice, Sheet, Text } from "@/components/ui";
import type { BlockChange, SkippedSlot } from "@/helpers/calendar/blockPlan";
import { useBlockRangeForm } from "@/hooks/calendar/useBlockRangeForm";
import type { BlockMutation } from "@/hooks/calendar/useChangeBlocks";
import type { CalendarPosition } from "@/hooks/calendar/useOfficeCalendar";
import { useRangeDescription } from "@/hooks/calendar/useRangeDescription";
import { useFormatter } from "@/hooks/ui/useFormatter";

import { BlockRangeFields } from "./BlockRangeFields";
import { SlotRow } from "./SlotRow";

interface BlockRangeSheetProps {
  officeId: string;
  offices: OwnOffice[];
  position: CalendarPosition;
  blockMutation: BlockMutation;
  isOpen: boolean;
  onApplied(change: BlockChange): void;
  onClose(): void;
}

/** Closes after a change, unless it has held or booked slots to list. */
export function BlockRangeSheet({
  officeId,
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
  const form = useBlockRangeForm(officeId, offices);
  const { change, issue } = form;
  const sheetProps = { title: t("range.title"), isFullHeight: true, isOpen, onClose };

  function handleSuccess(skippedSlots: SkippedSlot[], appliedChange: BlockChange): void {
    onApplied(appliedChange);
    if (skippedSlots.length === 0) onClose();
  }

  if (blockMutation.isSuccess && blockMutation.data.length > 0) {
    const skippedSlots = blockMutation.data;
    return (
      <Sheet {...sheetProps} footer={<Button label={t("common:actions.done")} onPress={onClose} />}>
        <Notice
          tone="warning"
          title={t(`range.result.${blockMutation.variables.action}`)}
          message={t("range.skipped", { count: skippedSlots.length })}
        />
        <DetailSection>
          {skippedSlots.map((slot, index) => (
            <SlotRow key={index} slot={slot} detail={formatDate(slot.date)} onNavigate={onClose} />
          ))}
        </DetailSection>
      </Sheet>
    );
  }

  const footer = (
    <>
      <ErrorNotice error={blockMutation.error} />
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
        onPress={() => change && blockMutation.mutate(change, { onSuccess: handleSuccess })}
      />
    </>
  );
  return (
    <Sheet {...sheetProps} footer={footer}>
      <BlockRangeFields form={form} officeCount={offices.length} position={position} />
    </Sheet>
  );
}
