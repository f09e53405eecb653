import { SHARED_OFFICE_PATH_PREFIX, type Office } from "@meumocho/contracts";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Share } from "react-native";

import { ConfirmDialog, IconButton } from "@/components/ui";
import { useServices } from "@/providers/ServicesContext";

import { ButtonDisc } from "./ButtonDisc";

/** For a bookable office only: the link of any other answers 404. */
export function ShareOfficeButton({ office }: { office: Pick<Office, "id" | "title"> }): ReactNode {
  const { t } = useTranslation(["office", "common"]);
  const { apiUrl } = useServices();
  const { title } = office;
  const url = apiUrl + SHARED_OFFICE_PATH_PREFIX + office.id;
  const {
    mutate: shareLink,
    isError,
    reset,
  } = useMutation({
    // Android ignores the `url` option, so the link is part of `message`.
    mutationFn: () => Share.share({ message: t("share.message", { title, url }) }),
  });

  return (
    <ButtonDisc>
      <IconButton icon="share" label={t("share.label")} onPress={shareLink} />
      <ConfirmDialog
        isOpen={isError}
        title={t("share.label")}
        message={t("share.failure")}
        confirmLabel={t("common:actions.retry")}
        onConfirm={shareLink}
        onCancel={reset}
      />
    </ButtonDisc>
  );
}
