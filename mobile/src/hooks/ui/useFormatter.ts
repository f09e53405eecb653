import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { createFormatter, type Formatter } from "@/i18n/formatter";
import { useLanguage } from "@/providers/useLanguage";

export function useFormatter(): Formatter {
  const { t } = useTranslation();
  const language = useLanguage();
  return useMemo(() => createFormatter(language, t), [language, t]);
}
