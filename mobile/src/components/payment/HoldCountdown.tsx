import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Notice, Text } from "@/components/ui";
import { useServerTime } from "@/hooks/api/useServerTime";
import { useFormatter } from "@/hooks/ui/useFormatter";

interface HoldCountdownProps {
  expiresAt: string;
  /** Removed when the hold ends, because a later payment would only be refunded. */
  children: ReactNode;
}

export function HoldCountdown({ expiresAt, children }: HoldCountdownProps): ReactNode {
  const { t } = useTranslation("checkout");
  const { formatCountdown } = useFormatter();
  const remainingMs = Date.parse(expiresAt) - useServerTime(1000);

  if (remainingMs <= 0) {
    return <Notice tone="warning" icon="hourglass" message={t("pending.holdEnded")} />;
  }
  return (
    <>
      <View className="-mt-2 flex-row items-center gap-1.5 self-center rounded-full bg-warning-tint px-3 py-1.5">
        <Icon name="clock" size={16} color="warning-text" />
        <Text
          role="timer"
          variant="label"
          color="warning-text"
          className="shrink font-semibold"
          style={{ fontVariant: ["tabular-nums"] }}
        >
          {t("pending.countdown", { time: formatCountdown(remainingMs) })}
        </Text>
      </View>
      {children}
    </>
  );
}
