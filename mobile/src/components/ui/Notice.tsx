import type { ReactNode } from "react";
import { View } from "react-native";

import type { IconName } from "@/constants/icons";
import { mergeClassNames } from "@/helpers/ui/mergeClassNames";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";
import { TONES, type Tone } from "@/tokens/tones";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: "info",
  brand: "info",
  success: "success",
  warning: "warning",
  danger: "error",
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): unknown };
  className?: string;
}

export function Notice({
  message,
  title,
  tone = "brand",
  icon,
  action,
  className,
}: NoticeProps): ReactNode {
  const { tintClassName, textColor } = TONES[tone];
  useAnnouncement(tone === "danger" ? message : undefined);

  return (
    <View
      className={mergeClassNames("flex-row gap-2.5 rounded-card p-3", tintClassName, className)}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} color={textColor} />
      <View className="flex-1 gap-0.5">
        {title !== undefined && (
          <Text variant="label" className="font-semibold">
            {title}
          </Text>
        )}
        <Text role={tone === "danger" ? "alert" : undefined} variant="label">
          {message}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} className="-mb-3 -mt-1.5 self-start py-3">
            <Text variant="label" color={textColor} className="font-semibold underline">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}
