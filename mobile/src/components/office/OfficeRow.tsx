import type { ReactNode } from "react";
import { View } from "react-native";

import { RemoteImage, Text } from "@/components/ui";

interface OfficeRowProps {
  title: string;
  locality: string | null;
  coverUrl: string | null;
  coverThumbhash: string | null;
  /** Shown at the right. */
  children?: ReactNode;
}

/** The header block of Checkout, a booking or a series. */
export function OfficeRow({
  title,
  locality,
  coverUrl,
  coverThumbhash,
  children,
}: OfficeRowProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <RemoteImage
        url={coverUrl}
        thumbhash={coverThumbhash}
        className="size-16 self-start rounded-card"
      />
      <View className="flex-1 gap-0.5">
        <Text numberOfLines={3} className="font-semibold">
          {title}
        </Text>
        {locality !== null && (
          <Text variant="label" color="muted">
            {locality}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
