import { cva, type VariantProps } from "class-variance-authority";
import { use, type ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { mergeClassNames } from "@/helpers/ui/mergeClassNames";

import { MaxFontScaleContext } from "./CompactTextScope";

const getTextClasses = cva("", {
  variants: {
    variant: {
      caption: "text-caption",
      label: "text-label",
      body: "text-body",
      heading: "text-heading font-semibold",
      title: "text-title font-semibold",
      display: "text-display font-bold",
    },
    color: {
      foreground: "text-foreground",
      muted: "text-muted",
      "on-fill": "text-on-fill",
      "brand-text": "text-brand-text",
      "success-text": "text-success-text",
      "warning-text": "text-warning-text",
      "danger-text": "text-danger-text",
    },
  },
  defaultVariants: { variant: "body", color: "foreground" },
});

type TextProps = NativeTextProps & VariantProps<typeof getTextClasses>;

export function Text({ variant, color, className, ...props }: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={use(MaxFontScaleContext)}
      className={mergeClassNames(getTextClasses({ variant, color }), className)}
      {...props}
    />
  );
}
