import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { OFFICE_CARD_SKELETON, OfficeListCard } from "@/components/search/OfficeListCard";
import { EmptyState, PagedList, Screen, StackHeader } from "@/components/ui";
import { openOffice } from "@/helpers/office/navigation";
import { useFavourites } from "@/hooks/favourites/useFavourites";
import { useGoBack } from "@/hooks/navigation/useGoBack";

export function FavouritesScreen(): ReactNode {
  const { t } = useTranslation("search");
  const query = useFavourites();
  const goBack = useGoBack();

  return (
    <Screen>
      <StackHeader title={t("favourites.title")} />
      <PagedList
        query={query}
        items={query.data}
        label={t("favourites.list")}
        renderItem={(office) => <OfficeListCard office={office} onOpen={openOffice} />}
        itemSkeleton={OFFICE_CARD_SKELETON}
        emptyState={
          <EmptyState
            icon="favourite"
            title={t("favourites.emptyTitle")}
            message={t("favourites.emptyMessage")}
            action={{ label: t("favourites.emptyAction"), onPress: goBack }}
          />
        }
      />
    </Screen>
  );
}
