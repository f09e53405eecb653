import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useToday } from "@/hooks/api/useToday";
import { createFormatter, type Formatter } from "@/i18n/formatter";
import { useLanguage } from "@/providers/useLanguage";

export function useFormatter(): Formatter {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  return useMemo(() => createFormatter(language, t, today), [language, t, today]);
}
