import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { isRetryable } from "@/api/ApiError";
import { Button, Icon, Text, Touchable } from "@/components/ui";
import { useErrorDescription } from "@/hooks/editor/useErrorDescription";
import { useStartUpload } from "@/hooks/editor/useMediaMutations";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";
import { useServices } from "@/providers/ServicesContext";
import { cancelUpload, useUploadAttempt, type Upload } from "@/stores/uploadsStore";

import { MediaThumbnail } from "./MediaThumbnail";

export function UploadTile({ upload }: { upload: Upload }): ReactNode {
  const { t } = useTranslation("editor");
  const attempt = useUploadAttempt(upload.id);

  return (
    <View className="gap-1.5">
      <View className="opacity-50">
        <MediaThumbnail imageUrl={upload.file.kind === "photo" ? upload.file.uri : null} />
      </View>
      {attempt?.status === "active" ? (
        <UploadProgress fraction={attempt.fraction} />
      ) : (
        <UploadFailure upload={upload} error={attempt?.error} />
      )}
      <Touchable
        aria-label={t("media.cancelUpload")}
        onPress={() => cancelUpload(upload.id)}
        className="absolute right-0 top-0 items-center justify-center"
      >
        <View className="size-7 items-center justify-center rounded-full bg-scrim">
          <Icon name="close" size={16} color="on-fill" />
        </View>
      </Touchable>
    </View>
  );
}

function UploadProgress({ fraction }: { fraction: number | null }): ReactNode {
  const { t } = useTranslation("editor");
  const percent = Math.round((fraction ?? 0) * 100);
  const label = fraction === null ? t("media.queued") : t("media.progress", { percent });
  return (
    <View accessible role="progressbar" aria-label={label} className="gap-1">
      <View className="h-1 overflow-hidden rounded-full bg-divider">
        <View className="h-1 bg-brand" style={{ width: `${percent}%` }} />
      </View>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </View>
  );
}

function UploadFailure({ upload, error }: { upload: Upload; error: unknown }): ReactNode {
  const { t } = useTranslation(["editor", "common"]);
  const describeError = useErrorDescription();
  const startUpload = useStartUpload(upload.officeId);
  const hasFile = useServices().hasCachedFile(upload.file.uri);
  const canRetry = hasFile && isRetryable(error);
  const failureMessage = canRetry ? t("media.uploadFailed") : describeError(error);
  const message = hasFile ? failureMessage : t("media.fileMissing");
  useAnnouncement(message);

  return (
    <>
      <Text role="alert" variant="caption" color="danger-text" className="font-medium">
        {message}
      </Text>
      {canRetry && (
        <Button
          label={t("common:actions.retry")}
          variant="tinted"
          size="compact"
          requiresNetwork
          onPress={() => startUpload(upload)}
          className="px-1"
        />
      )}
    </>
  );
}
