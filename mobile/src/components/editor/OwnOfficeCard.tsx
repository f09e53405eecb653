import { getOfficeName, type OfficeOccupancy, type OwnOffice } from "@meumocho/contracts";
import { router } from "expo-router";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ShareOfficeButton } from "@/components/office/ShareOfficeButton";
import { OfficeFigures } from "@/components/statistics/OfficeFigures";
import { Card, Icon, RemoteImage, Skeleton, Text } from "@/components/ui";
import { getOfficeState } from "@/helpers/editor/officeState";
import { formatLocality } from "@/helpers/office/address";
import { useFormatter } from "@/hooks/ui/useFormatter";

import { OfficeStateBadge } from "./OfficeStateBadge";

export const OWN_OFFICE_SKELETON = (
  <Card className="flex-row gap-3 p-3">
    <Skeleton className="size-20" />
    <View className="flex-1 gap-3">
      <Skeleton className="h-5 w-3/4" />
      <Skeleton className="h-4 w-1/2" />
      <Skeleton className="h-6 w-1/3" />
    </View>
  </Card>
);

/** Why dentists cannot book `office`. Null if they can, or if the list's notice says why. */
function describeUnavailability(office: OwnOffice, t: TFunction<"editor">): string | null {
  const state = getOfficeState(office);
  if (state === "published" || state === "payout_unverified") return null;
  if (state === "suspended" || office.unmetPublishChecks.length === 0) {
    return t(`list.hints.${state}`);
  }
  const items = office.unmetPublishChecks.map((check) => t(`list.missingItems.${check}`));
  return t("list.missing", { items: items.join(", ") });
}

interface OwnOfficeCardProps {
  office: OwnOffice;
  occupancy: OfficeOccupancy | undefined;
}

export function OwnOfficeCard({ office, occupancy }: OwnOfficeCardProps): ReactNode {
  const { t } = useTranslation(["editor", "common"]);
  const { formatCompactMoney } = useFormatter();
  const hint = describeUnavailability(office, t);

  return (
    <View>
      <Card onPress={() => router.navigate(`/editor/${office.id}`)} className="p-0">
        <View className="flex-row gap-3 p-3">
          <RemoteImage
            url={office.coverUrl}
            thumbhash={office.coverThumbhash}
            className="size-20 rounded-control"
          />
          <View className="flex-1 justify-between gap-2">
            <View className={office.isBookable ? "pr-7" : undefined}>
              <Text numberOfLines={3} className="font-semibold">
                {getOfficeName(office)}
              </Text>
              <Text variant="label" color="muted" numberOfLines={1}>
                {office.city === null ? t("summaries.noAddress") : formatLocality(office)}
              </Text>
            </View>
            <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
              <OfficeStateBadge state={getOfficeState(office)} />
              {office.lowestPriceCents !== null && (
                <Text variant="label" className="font-medium">
                  {t("common:lowestPrice", { price: formatCompactMoney(office.lowestPriceCents) })}
                </Text>
              )}
            </View>
          </View>
        </View>
        {office.status !== "draft" && (
          <View className="border-t border-divider">
            <OfficeFigures office={office} occupancy={occupancy} />
          </View>
        )}
        {hint !== null && (
          <View className="flex-row items-center gap-2 border-t border-divider px-3 py-2.5">
            <Text variant="label" color="muted" className="flex-1">
              {hint}
            </Text>
            <Icon name="chevronRight" size={16} color="muted" />
          </View>
        )}
      </Card>
      {/* Outside the card, in which screen readers would not reach it. */}
      {office.isBookable && (
        <View className="absolute right-0.5 top-0.5">
          <ShareOfficeButton office={office} />
        </View>
      )}
    </View>
  );
}
