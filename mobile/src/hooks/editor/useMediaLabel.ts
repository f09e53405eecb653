import type { Media } from "@meumocho/contracts";
import { useTranslation } from "react-i18next";

import { findCover } from "@/helpers/office/cover";

/** `Photo 1 of 5 · Cover` or `Video 4 of 5`. */
export function useMediaLabel(media: Media[], item: Media): string {
  const { t } = useTranslation("editor");
  const label = t(`media.position.${item.kind}`, {
    number: media.indexOf(item) + 1,
    total: media.length,
  });
  return item === findCover(media) ? `${label} · ${t("media.cover")}` : label;
}
