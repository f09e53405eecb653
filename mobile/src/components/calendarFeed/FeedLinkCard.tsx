import { setStringAsync } from "expo-clipboard";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, Card, Text } from "@/components/ui";
import { useFormatter } from "@/hooks/ui/useFormatter";
import { showSnackbar } from "@/stores/snackbarStore";

interface FeedLinkCardProps {
  /** Null for a link that was created earlier. */
  url: string | null;
  createdAt: string;
}

export function FeedLinkCard({ url, createdAt }: FeedLinkCardProps): ReactNode {
  const { t } = useTranslation("calendarFeed");
  const { formatInstant } = useFormatter();

  async function copyLink(text: string): Promise<void> {
    await setStringAsync(text);
    showSnackbar(t("copied"));
  }

  return (
    <Card railTone="success" className="gap-3">
      <Text className="font-semibold">{t("active", { time: formatInstant(createdAt) })}</Text>
      <Text variant="label" color="muted">
        {t(url === null ? "notStored" : "instructions")}
      </Text>
      {url !== null && (
        <>
          <Text selectable variant="label" className="rounded-control bg-neutral-tint p-3">
            {url}
          </Text>
          <Button icon="copy" label={t("copy")} onPress={() => copyLink(url)} />
        </>
      )}
    </Card>
  );
}
