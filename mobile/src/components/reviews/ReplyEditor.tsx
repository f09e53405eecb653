import { MAX_REVIEW_LENGTH, type OfficeReview } from "@meumocho/contracts";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, FormTextField, Notice, Sheet, SubmitButton } from "@/components/ui";
import { useReplyForm } from "@/hooks/reviews/useReplyForm";
import { showSnackbar } from "@/stores/snackbarStore";

interface ReplyEditorProps {
  review: OfficeReview;
  authorName: string;
}

/** The form is outside the sheet, so closing the sheet keeps the typed text. */
export function ReplyEditor({ review, authorName }: ReplyEditorProps): ReactNode {
  const { t } = useTranslation(["reviews", "errors"]);
  const [isOpen, setIsOpen] = useState(false);
  const form = useReplyForm(review, () => {
    setIsOpen(false);
    showSnackbar(t("reply.published"));
  });
  const mode = review.reply ? "edit" : "create";
  const title = t(`reply.title.${mode}`, { name: authorName });

  if (review.isOwnReplyHidden) {
    return <Notice tone="neutral" icon="hide" message={t("errors:request.reply_hidden")} />;
  }
  return (
    <>
      <Button
        label={t(`reply.action.${mode}`)}
        accessibilityLabel={title}
        variant="tinted"
        size="compact"
        requiresNetwork
        onPress={() => setIsOpen(true)}
        className="self-start"
      />
      <Sheet
        title={title}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        footer={<SubmitButton label={t("reply.submit")} form={form} />}
      >
        <FormTextField
          control={form.control}
          name="text"
          label={t("reply.label")}
          hint={t("reply.hint")}
          characterLimit={MAX_REVIEW_LENGTH}
          multiline
        />
      </Sheet>
    </>
  );
}
