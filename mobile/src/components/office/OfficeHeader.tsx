import type { Office } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ModerationMenu } from "@/components/moderation/ModerationMenu";
import { IconButton, Text } from "@/components/ui";
import { mergeClassNames } from "@/helpers/ui/mergeClassNames";
import { useGoBack } from "@/hooks/navigation/useGoBack";

import { ButtonDisc } from "./ButtonDisc";
import { FavouriteButton } from "./FavouriteButton";
import { ShareOfficeButton } from "./ShareOfficeButton";

export const OFFICE_HEADER_HEIGHT = 56;

interface OfficeHeaderProps {
  office: Pick<Office, "id" | "title" | "isFavourite">;
  isPreview: boolean;
  isBookable: boolean;
  /** False while its buttons float over the gallery. */
  isOpaque: boolean;
}

export function OfficeHeader({
  office,
  isPreview,
  isBookable,
  isOpaque,
}: OfficeHeaderProps): ReactNode {
  const { t } = useTranslation(["office", "common"]);
  const goBack = useGoBack();

  return (
    <View
      style={{ height: OFFICE_HEADER_HEIGHT }}
      className={mergeClassNames(
        "absolute inset-x-0 top-0 z-10 flex-row items-center px-2",
        isOpaque && "border-b border-divider bg-card",
      )}
    >
      <ButtonDisc>
        <IconButton icon="back" label={t("common:actions.back")} onPress={goBack} />
      </ButtonDisc>
      <View className="flex-1 px-1">
        {isOpaque && (
          <Text numberOfLines={1} maxFontSizeMultiplier={1.4} className="font-semibold">
            {office.title}
          </Text>
        )}
      </View>
      {isBookable && <ShareOfficeButton office={office} />}
      {!isPreview && (
        <>
          <FavouriteButton office={office} />
          <ButtonDisc>
            <ModerationMenu
              content={{ kind: "office", id: office.id }}
              label={t("options")}
              onBlocked={goBack}
            />
          </ButtonDisc>
        </>
      )}
    </View>
  );
}
