import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  ActionBar,
  Button,
  EmptyState,
  ErrorNotice,
  Notice,
  QueryState,
  Screen,
  ScrollArea,
  SettingsGroup,
  StackHeader,
  Text,
} from "@/components/ui";
import { useAddPasskey, usePasskeys } from "@/hooks/account/usePasskeys";
import { usePasskeyCeremonies } from "@/hooks/auth/usePasskeyCeremonies";

import { PasskeyRow } from "./PasskeyRow";

export function PasskeysScreen(): ReactNode {
  const { t } = useTranslation("account");
  const { isPasskeySupported } = usePasskeyCeremonies();
  const query = usePasskeys();
  const { mutate: addPasskey, isPending, error } = useAddPasskey();
  const [countBeforeAdding, setCountBeforeAdding] = useState(0);

  function handleAdd(passkeyCount: number): void {
    setCountBeforeAdding(passkeyCount);
    addPasskey();
  }

  return (
    <Screen>
      <StackHeader title={t("passkeys.title")} />
      <QueryState query={query}>
        {(passkeys) => (
          <>
            <ScrollArea onRefresh={query.refetch}>
              {passkeys.length === 0 ? (
                <EmptyState
                  icon="passkey"
                  title={t("passkeys.emptyTitle")}
                  message={t("passkeys.message")}
                />
              ) : (
                <>
                  <Text color="muted">{t("passkeys.message")}</Text>
                  <SettingsGroup>
                    {passkeys.map((passkey) => (
                      <PasskeyRow key={passkey.id} passkey={passkey} />
                    ))}
                  </SettingsGroup>
                </>
              )}
            </ScrollArea>
            <ActionBar>
              {!isPasskeySupported && <Notice tone="neutral" message={t("passkeys.unsupported")} />}
              {/* If `passkeys` has grown, the request succeeded and only its response was lost. */}
              {passkeys.length <= countBeforeAdding && <ErrorNotice error={error} />}
              <Button
                label={t("passkeys.add")}
                isLoading={isPending}
                isDisabled={!isPasskeySupported}
                requiresNetwork
                onPress={() => handleAdd(passkeys.length)}
              />
            </ActionBar>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
