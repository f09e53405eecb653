import { MAX_MEDIA_PER_OFFICE, MIN_PHOTOS_TO_PUBLISH, type Office } from "@meumocho/contracts";
import { openSettings } from "expo-linking";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Notice, QuickAction, Text } from "@/components/ui";
import { countPhotos } from "@/helpers/editor/media";
import { useIsOnline } from "@/hooks/api/useIsOnline";
import { useAddMedia } from "@/hooks/editor/useAddMedia";

const SOURCES = [
  { source: "library", icon: "photoLibrary" },
  { source: "photo", icon: "camera" },
  { source: "video", icon: "video" },
] as const;

/** The buttons that add media, and the reasons why the last selection was not added. */
export function MediaSources({ office }: { office: Office }): ReactNode {
  const { t } = useTranslation(["editor", "common"]);
  const isOnline = useIsOnline();
  const { addMedia, itemCount, isPicking, rejections, isPermissionDenied, hasPickerFailed } =
    useAddMedia(office);
  const isFull = itemCount >= MAX_MEDIA_PER_OFFICE;
  const missingPhotoCount = Math.max(0, MIN_PHOTOS_TO_PUBLISH - countPhotos(office.media));

  return (
    <View className="gap-3">
      {isFull ? (
        <Notice tone="neutral" message={t("media.full")} />
      ) : (
        <Card className="flex-row px-2">
          {SOURCES.map(({ source, icon }) => (
            <QuickAction
              key={source}
              icon={icon}
              label={t(`media.sources.${source}`)}
              isDisabled={isPicking || !isOnline}
              onPress={() => addMedia(source)}
            />
          ))}
        </Card>
      )}
      {isPermissionDenied && (
        <Notice
          tone="warning"
          message={t("media.permissionDenied")}
          action={{ label: t("common:actions.openSettings"), onPress: openSettings }}
        />
      )}
      {hasPickerFailed && <Notice tone="danger" message={t("media.pickerFailed")} />}
      {rejections.map(([reason, count]) => (
        <Notice key={reason} tone="danger" message={t(`media.rejections.${reason}`, { count })} />
      ))}
      <View className="flex-row justify-between gap-3 pt-1">
        <Text variant="label" className="shrink font-medium">
          {isPicking
            ? t("media.preparing")
            : t("media.missingPhotos", { count: missingPhotoCount })}
        </Text>
        <Text variant="label" color="muted">
          {t("media.itemCount", { itemCount, limit: MAX_MEDIA_PER_OFFICE })}
        </Text>
      </View>
    </View>
  );
}
