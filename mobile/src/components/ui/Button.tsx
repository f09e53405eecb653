import { cva } from "class-variance-authority";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import type { IconName } from "@/constants/icons";
import { mergeClassNames } from "@/helpers/ui/mergeClassNames";
import { useIsOnline } from "@/hooks/api/useIsOnline";
import { useTheme } from "@/hooks/ui/useTheme";
import { TONES } from "@/tokens/tones";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const getButtonClasses = cva("flex-row items-center justify-center gap-2 rounded-control py-2", {
  variants: {
    variant: { solid: "", tinted: "", outline: "border border-outline", ghost: "" },
    tone: { brand: "", danger: "" },
    size: { regular: "min-h-12 px-4", compact: "px-3" },
  },
  compoundVariants: [
    { variant: "solid", tone: "brand", className: "bg-brand-fill" },
    { variant: "solid", tone: "danger", className: "bg-danger-fill" },
    { variant: "tinted", tone: "brand", className: "bg-brand-tint" },
    { variant: "tinted", tone: "danger", className: "bg-danger-tint" },
  ],
});

interface ButtonProps {
  label: string;
  onPress(): unknown;
  variant?: "solid" | "tinted" | "outline" | "ghost";
  tone?: "brand" | "danger";
  size?: "regular" | "compact";
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button while the phone is offline. */
  requiresNetwork?: boolean;
  /** For a `label` that is ambiguous without the content around it. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = "solid",
  tone = "brand",
  size = "regular",
  icon,
  isLoading = false,
  isDisabled = false,
  requiresNetwork = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const color = variant === "solid" ? "on-fill" : TONES[tone].textColor;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading || (requiresNetwork && !isOnline)}
      onPress={onPress}
      className={mergeClassNames(
        getButtonClasses({ variant, tone, size }),
        isLoading && "opacity-80",
        className,
      )}
    >
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {!isLoading && icon && <Icon name={icon} color={color} />}
      <Text
        variant={size === "compact" ? "label" : "body"}
        color={color}
        className="shrink text-center font-semibold"
      >
        {label}
      </Text>
    </Touchable>
  );
}
