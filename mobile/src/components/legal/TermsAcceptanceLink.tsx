import { router } from "expo-router";
import type { ReactNode } from "react";
import { Trans, useTranslation } from "react-i18next";

import { Text, Touchable } from "@/components/ui";

/** The whole sentence is one touch target, and opens both documents. */
export function TermsAcceptanceLink(): ReactNode {
  const { t } = useTranslation("auth");
  const documentName = (
    <Text variant="caption" color="brand-text" className="font-semibold underline" />
  );

  return (
    <Touchable
      role="link"
      onPress={() => router.navigate("/legal")}
      className="-my-1.5 justify-center"
    >
      <Text variant="caption" color="muted" className="text-center">
        <Trans t={t} i18nKey="signUp.acceptance" components={{ document: documentName }} />
      </Text>
    </Touchable>
  );
}
