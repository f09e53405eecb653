import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, IconCircle, StatusBadge, Text } from "@/components/ui";
import type { IconName } from "@/constants/icons";
import type { PayoutSetupStatus } from "@/hooks/payout/usePayoutAccount";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";
import type { Tone } from "@/tokens/tones";

const STATUS_APPEARANCES: Record<PayoutSetupStatus, { icon: IconName; tone: Tone }> = {
  not_started: { icon: "bank", tone: "brand" },
  pending: { icon: "hourglass", tone: "warning" },
  verified: { icon: "success", tone: "success" },
  restricted: { icon: "warning", tone: "danger" },
};

interface PayoutStatusCardProps {
  status: PayoutSetupStatus;
  children: ReactNode;
}

export function PayoutStatusCard({ status, children }: PayoutStatusCardProps): ReactNode {
  const { t } = useTranslation("payout");
  // The default is for a status that a newer server has added.
  const { icon, tone } = STATUS_APPEARANCES[status] ?? STATUS_APPEARANCES.not_started;
  const title = t(`statuses.${status}.title`);
  useAnnouncement(title);

  return (
    <Card className="items-center gap-3 py-6">
      <IconCircle icon={icon} tone={tone} size="large" />
      <StatusBadge label={t(`statuses.${status}.label`)} tone={tone} className="self-center" />
      <View className="gap-1">
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        <Text color="muted" className="text-center">
          {t(`statuses.${status}.nextStep`)}
        </Text>
      </View>
      {children}
    </Card>
  );
}
