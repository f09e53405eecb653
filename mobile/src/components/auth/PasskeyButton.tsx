import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { Button, ErrorNotice } from "@/components/ui";

interface PasskeyButtonProps {
  label: string;
  variant: "solid" | "outline";
  runCeremony(): Promise<void>;
}

export function PasskeyButton({ runCeremony, ...buttonProps }: PasskeyButtonProps): ReactNode {
  const { mutate, isPending, error } = useMutation({ mutationFn: runCeremony });
  return (
    <>
      <Button
        icon="passkey"
        isLoading={isPending}
        requiresNetwork
        onPress={mutate}
        {...buttonProps}
      />
      <ErrorNotice error={error} />
    </>
  );
}
