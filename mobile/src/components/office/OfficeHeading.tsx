import type { Office } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Star, Text } from "@/components/ui";
import { formatLocality, type Locality } from "@/helpers/office/address";
import { useFormatter } from "@/hooks/ui/useFormatter";

interface OfficeHeadingProps {
  /** An office, or its card while the office loads. */
  office: Locality & Pick<Office, "title" | "ratingAvg" | "ratingCount"> & { hasMoved?: boolean };
}

export function OfficeHeading({ office }: OfficeHeadingProps): ReactNode {
  const { t } = useTranslation("office");
  const { formatDecimal } = useFormatter();
  const locality = formatLocality(office);

  return (
    <View className="gap-1.5">
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.5}>
        {office.title}
      </Text>
      {locality !== "" && !office.hasMoved && <Text color="muted">{locality}</Text>}
      <View accessible className="flex-row items-center gap-1.5">
        <Star fillFraction={office.ratingAvg === null ? 0 : 1} size={16} />
        {office.ratingAvg !== null && (
          <Text className="font-semibold">{formatDecimal(office.ratingAvg, 1)}</Text>
        )}
        <Text color="muted" className="shrink">
          {office.ratingAvg !== null && "· "}
          {t("reviews.count", { count: office.ratingCount })}
        </Text>
      </View>
    </View>
  );
}
