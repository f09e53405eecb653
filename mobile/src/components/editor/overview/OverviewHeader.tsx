import { getOfficeName, type Office } from "@meumocho/contracts";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Notice, RemoteImage, Text } from "@/components/ui";
import { getOfficeState } from "@/helpers/editor/officeState";
import { findCover } from "@/helpers/office/cover";
import { formatLocality } from "@/helpers/office/address";

import { HiddenOfficeNotice } from "../HiddenOfficeNotice";
import { OfficeStateBadge } from "../OfficeStateBadge";
import { UnsavedWorkNotices } from "./UnsavedWorkNotices";

export function OverviewHeader({ office }: { office: Office }): ReactNode {
  const { t } = useTranslation("editor");
  const cover = findCover(office.media);
  const state = getOfficeState(office);

  return (
    <View className="gap-3">
      {cover && (
        <RemoteImage
          url={cover.url}
          thumbhash={cover.thumbhash}
          className="aspect-[2/1] w-full rounded-card"
        />
      )}
      <View className="gap-1.5">
        <Text role="heading" variant="heading">
          {getOfficeName(office)}
        </Text>
        {office.nickname !== null && <Text color="muted">{office.title}</Text>}
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <OfficeStateBadge state={state} />
          <Text variant="label" color="muted" className="shrink">
            {office.city !== null && formatLocality(office)}
          </Text>
        </View>
      </View>
      {state === "payout_unverified" && <HiddenOfficeNotice />}
      {state === "no_bookable_period" && (
        <Notice
          tone="warning"
          icon="hide"
          message={t("notices.noBookablePeriod")}
          action={{
            label: t("notices.openSchedule"),
            onPress: () => router.navigate(`/schedule/${office.id}`),
          }}
        />
      )}
      {state === "paused" && <Notice tone="neutral" icon="pause" message={t("notices.paused")} />}
      {state === "suspended" && (
        <Notice
          tone="danger"
          message={t("notices.suspended")}
          action={{
            label: t("notices.openSupport"),
            onPress: () => router.navigate("/account/support"),
          }}
        />
      )}
      <UnsavedWorkNotices officeId={office.id} />
    </View>
  );
}
