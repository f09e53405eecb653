import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  QueryState,
  Screen,
  ScrollArea,
  SegmentedControl,
  StackHeader,
  Text,
} from "@/components/ui";
import { useLegalTexts } from "@/hooks/legal/useLegalTexts";
import { useFormatter } from "@/hooks/ui/useFormatter";

const DOCUMENT_NAMES = ["terms", "privacyNotice"] as const;

interface LegalScreenProps {
  initialDocument: (typeof DOCUMENT_NAMES)[number];
}

export function LegalScreen({ initialDocument }: LegalScreenProps): ReactNode {
  const { t } = useTranslation("account");
  const { formatDate } = useFormatter();
  const query = useLegalTexts();
  const [documentName, setDocumentName] = useState(initialDocument);

  return (
    <Screen>
      <StackHeader title={t("legal.title")} />
      <SegmentedControl
        options={DOCUMENT_NAMES.map((value) => ({ value, label: t(`legal.tabs.${value}`) }))}
        value={documentName}
        onChange={setDocumentName}
        className="mx-4 mb-2"
      />
      <QueryState query={query}>
        {(texts) => (
          // The key resets the scroll position.
          <ScrollArea key={documentName}>
            <View className="gap-1">
              <Text role="heading" variant="title">
                {texts[documentName].title}
              </Text>
              <Text variant="label" color="muted">
                {t("legal.version", { date: formatDate(texts.version, "year") })}
              </Text>
            </View>
            {texts[documentName].sections.map(({ heading, paragraphs }) => (
              <View key={heading} className="gap-2">
                <Text role="heading" variant="heading">
                  {heading}
                </Text>
                {paragraphs.map((paragraph) => (
                  <Text key={paragraph} selectable>
                    {paragraph}
                  </Text>
                ))}
              </View>
            ))}
          </ScrollArea>
        )}
      </QueryState>
    </Screen>
  );
}
