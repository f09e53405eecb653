import { setStringAsync } from "expo-clipboard";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Text } from "@/components/ui";
import { playSuccessHaptic } from "@/helpers/ui/haptics";
import { showSnackbar } from "@/stores/snackbarStore";
import { COLORS } from "@/tokens/colors";

import { QrCode } from "./QrCode";

const QR_CODE_SIZE = 168;

export function PixPayment({ pixCode }: { pixCode: string }): ReactNode {
  const { t } = useTranslation("checkout");

  async function handleCopy(): Promise<void> {
    const isCopied = await setStringAsync(pixCode);
    if (!isCopied) return;
    playSuccessHaptic();
    showSnackbar(t("pix.copied"));
  }

  return (
    <View className="gap-3">
      <View className="rounded-control bg-neutral-tint px-3 py-2">
        <Text variant="caption" color="muted">
          {t("pix.code")}
        </Text>
        <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
          {pixCode}
        </Text>
      </View>
      <Button label={t("pix.copy")} icon="copy" onPress={handleCopy} />
      {/* Scanners need dark modules inside a light margin, so this ignores the theme. */}
      <View
        accessible
        accessibilityIgnoresInvertColors
        role="img"
        aria-label={t("pix.qrCode")}
        className="self-center rounded-card border border-divider p-4"
        style={{ backgroundColor: COLORS.light.card }}
      >
        <QrCode value={pixCode} size={QR_CODE_SIZE} />
      </View>
      <Text variant="label" color="muted" className="text-center">
        {t("pix.instructions")}
      </Text>
    </View>
  );
}
