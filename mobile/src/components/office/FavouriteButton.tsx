import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Svg, { Path } from "react-native-svg";

import { ConfirmDialog, Touchable } from "@/components/ui";
import { useIsOnline } from "@/hooks/api/useIsOnline";
import { useFavouriteToggle } from "@/hooks/favourites/useFavouriteToggle";
import { useErrorMessages } from "@/hooks/ui/useErrorMessages";
import { useTheme } from "@/hooks/ui/useTheme";

import { ButtonDisc } from "./ButtonDisc";

// Drawn here because the Material Symbols font has no filled heart.
const HEART_PATH =
  "M12 20.5C6.5 16.6 3 13.2 3 9.2A4.7 4.7 0 0 1 7.7 4.5C9.5 4.5 11 5.4 12 7c1-1.6 2.5-2.5 4.3-2.5A4.7 4.7 0 0 1 21 9.2c0 4-3.5 7.4-9 11.3Z";

interface FavouriteButtonProps {
  office: { id: string; title: string; isFavourite: boolean };
}

export function FavouriteButton({ office }: FavouriteButtonProps): ReactNode {
  const { t } = useTranslation(["search", "common"]);
  const { colors } = useTheme();
  const { getErrorMessage } = useErrorMessages();
  const isOnline = useIsOnline();
  const toggle = useFavouriteToggle(office.id);
  const isFavourite = toggle.isPending ? toggle.variables : office.isFavourite;

  return (
    <ButtonDisc>
      <Touchable
        role="checkbox"
        aria-label={t("favourites.toggle", { title: office.title })}
        aria-checked={isFavourite}
        disabled={!isOnline}
        hasHaptic
        onPress={() => toggle.mutate(!isFavourite)}
        className="items-center justify-center"
      >
        <Svg width={20} height={20} viewBox="0 0 24 24">
          <Path
            d={HEART_PATH}
            fill={isFavourite ? colors.danger : "none"}
            stroke={isFavourite ? colors.danger : colors.foreground}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
      </Touchable>
      {toggle.isError && (
        <ConfirmDialog
          isOpen
          title={t("favourites.saveFailed")}
          message={getErrorMessage(toggle.error)}
          confirmLabel={t("common:actions.retry")}
          requiresNetwork
          onConfirm={() => toggle.mutate(toggle.variables)}
          onCancel={toggle.reset}
        />
      )}
    </ButtonDisc>
  );
}
