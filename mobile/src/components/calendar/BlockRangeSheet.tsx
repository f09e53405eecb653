import { countDaysBetween, MAX_DATES_PER_REQUEST, type OwnOffice } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Button,
  DetailSection,
  ErrorNotice,
  IconCircle,
  Notice,
  Sheet,
  Text,
} from "@/components/ui";
import type { BlockChange, SkippedSlot } from "@/helpers/calendar/blockPlan";
import { useBlockRangeForm } from "@/hooks/calendar/useBlockRangeForm";
import type { BlockMutation } from "@/hooks/calendar/useChangeBlocks";
import type { CalendarPosition } from "@/hooks/calendar/useOfficeCalendar";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";
import { useFormatter } from "@/hooks/ui/useFormatter";

import { BlockRangeFields } from "./BlockRangeFields";
import { SlotRow } from "./SlotRow";

interface BlockRangeSheetProps {
  officeId: string;
  offices: OwnOffice[];
  position: CalendarPosition;
  blockMutation: BlockMutation;
  isOpen: boolean;
  onClose(): void;
}

export function BlockRangeSheet({
  officeId,
  offices,
  position,
  blockMutation,
  isOpen,
  onClose,
}: BlockRangeSheetProps): ReactNode {
  const { t } = useTranslation("calendar");
  const form = useBlockRangeForm(officeId, offices);
  const { change, issue } = form;
  const sheetProps = { title: t("range.title"), isFullHeight: true, isOpen, onClose };

  if (blockMutation.isSuccess) {
    return (
      <Sheet {...sheetProps} footer={<Button label={t("range.done")} onPress={onClose} />}>
        <RangeResult
          change={blockMutation.variables}
          skippedSlots={blockMutation.data}
          onNavigate={onClose}
        />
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
      {change ? (
        <RangeSummary change={change} />
      ) : (
        <Text variant="label" color="muted" className="text-center">
          {t("range.pickStart")}
        </Text>
      )}
      <Button
        label={t(`range.submit.${form.action}`)}
        requiresNetwork
        isDisabled={change === null || issue !== null}
        isLoading={blockMutation.isPending}
        onPress={() => change && blockMutation.mutate(change)}
      />
    </>
  );
  return (
    <Sheet {...sheetProps} footer={footer}>
      <BlockRangeFields form={form} officeCount={offices.length} position={position} />
    </Sheet>
  );
}

function RangeSummary({ change }: { change: BlockChange }): ReactNode {
  const { t } = useTranslation("calendar");
  const { formatDate } = useFormatter();
  const { date: startDate, endDate } = change.range;
  const officeCount = change.officeIds.length;
  const style = startDate.slice(0, 4) === endDate.slice(0, 4) ? "short" : "year";
  return (
    <Text variant="label" className="text-center font-semibold">
      {t("range.summary", {
        startDate: formatDate(startDate, style),
        endDate: formatDate(endDate, style),
        count: countDaysBetween(startDate, endDate) + 1,
      })}
      {officeCount > 1 && ` · ${t("range.officeCount", { officeCount })}`}
    </Text>
  );
}

interface RangeResultProps {
  change: BlockChange;
  skippedSlots: SkippedSlot[];
  onNavigate(): void;
}

function RangeResult({ change, skippedSlots, onNavigate }: RangeResultProps): ReactNode {
  const { t } = useTranslation("calendar");
  const { formatDate } = useFormatter();
  const title = t(`range.result.${change.action}`);
  useAnnouncement(title);

  return (
    <>
      <View className="items-center gap-1 py-4">
        <IconCircle icon="check" tone="success" size="large" />
        <Text role="heading" variant="heading" className="pt-3 text-center">
          {title}
        </Text>
        <RangeSummary change={change} />
      </View>
      {skippedSlots.length > 0 && (
        <Notice tone="warning" message={t("range.skipped", { count: skippedSlots.length })} />
      )}
      <DetailSection>
        {skippedSlots.map((slot, index) => (
          <SlotRow key={index} slot={slot} detail={formatDate(slot.date)} onNavigate={onNavigate} />
        ))}
      </DetailSection>
    </>
  );
}
