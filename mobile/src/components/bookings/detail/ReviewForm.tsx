import { MAX_REVIEW_LENGTH, type Booking } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, FormTextField, SubmitButton, Text, UnsavedChangesGuard } from "@/components/ui";
import { useReviewForm } from "@/hooks/bookings/useReviewForm";
import { useFormatter } from "@/hooks/ui/useFormatter";

import { StarPicker } from "./StarPicker";

interface ReviewFormProps {
  booking: Booking;
  deadlineAt: string;
}

export function ReviewForm({ booking, deadlineAt }: ReviewFormProps): ReactNode {
  const { t } = useTranslation("bookings");
  const { formatInstant } = useFormatter();
  const form = useReviewForm(booking);
  const { field, fieldState } = useController({ control: form.control, name: "stars" });

  return (
    <Card className="gap-3">
      <View className="gap-1">
        <Text role="heading" variant="heading">
          {t("review.prompt")}
        </Text>
        <Text variant="label" color="muted">
          {t("review.window", { deadline: formatInstant(deadlineAt) })}
        </Text>
      </View>
      <StarPicker
        value={field.value}
        error={fieldState.invalid ? t("review.starsRequired") : undefined}
        onChange={field.onChange}
      />
      <FormTextField
        control={form.control}
        name="text"
        label={t("review.text")}
        placeholder={t("review.placeholder")}
        characterLimit={MAX_REVIEW_LENGTH}
        multiline
      />
      <SubmitButton label={t("review.submit")} form={form} />
      <UnsavedChangesGuard isEnabled={form.hasUnsavedChanges} />
    </Card>
  );
}
