import { MAX_REVIEW_LENGTH, type Booking } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Button,
  Card,
  ErrorNotice,
  FormTextField,
  Text,
  UnsavedChangesGuard,
} from "@/components/ui";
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
  const { control, submit, isSubmitting, submitError, hasUnsavedChanges } = useReviewForm(booking);
  const { field, fieldState } = useController({ control, name: "stars" });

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
        control={control}
        name="text"
        label={t("review.text")}
        placeholder={t("review.placeholder")}
        characterLimit={MAX_REVIEW_LENGTH}
        multiline
      />
      <ErrorNotice error={submitError} onRetry={submit} />
      <Button
        label={t("review.submit")}
        isLoading={isSubmitting}
        requiresNetwork
        onPress={submit}
      />
      <UnsavedChangesGuard isEnabled={hasUnsavedChanges} />
    </Card>
  );
}
