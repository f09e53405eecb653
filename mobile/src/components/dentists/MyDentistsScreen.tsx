import type { TrustedDentist } from "@meumocho/contracts";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BlockedUserList } from "@/components/moderation/BlockedUserList";
import { ListedUserCard } from "@/components/moderation/ListedUserCard";
import {
  EmptyState,
  PagedList,
  Screen,
  SegmentedControl,
  StackHeader,
  Text,
} from "@/components/ui";
import { useSetTrust, useTrustedDentists } from "@/hooks/dentists/useMyDentists";

const SEGMENTS = ["trusted", "blocked"] as const;

type Segment = (typeof SEGMENTS)[number];

export function MyDentistsScreen(): ReactNode {
  const { t } = useTranslation("dentists");
  const [segment, setSegment] = useState<Segment>("trusted");

  return (
    <Screen>
      <StackHeader title={t("title")} />
      <SegmentedControl
        options={SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }))}
        value={segment}
        onChange={setSegment}
        className="mx-4"
      />
      {segment === "trusted" ? (
        <TrustedDentistList />
      ) : (
        <BlockedUserList emptyMessage={t("block.emptyMessage")} />
      )}
    </Screen>
  );
}

function TrustedDentistList(): ReactNode {
  const { t } = useTranslation("dentists");
  const query = useTrustedDentists();

  return (
    <PagedList
      label={t("segments.trusted")}
      query={query}
      items={query.data}
      header={
        <Text variant="label" color="muted">
          {t("trust.rules")}
        </Text>
      }
      renderItem={(dentist) => <TrustedDentistCard dentist={dentist} />}
      emptyState={
        <EmptyState
          icon="dentist"
          title={t("trust.emptyTitle")}
          message={t("trust.emptyMessage")}
        />
      }
    />
  );
}

function TrustedDentistCard({ dentist }: { dentist: TrustedDentist }): ReactNode {
  const { t } = useTranslation("dentists");
  const setTrust = useSetTrust(dentist.id);

  return (
    <ListedUserCard
      name={dentist.fullName}
      createdAt={dentist.createdAt}
      removeLabel={t("trust.remove")}
      removeAccessibilityLabel={t("trust.removeName", { name: dentist.fullName })}
      removal={setTrust}
      onRemove={() => setTrust.mutate(false)}
    />
  );
}
