export const EDITOR_STEPS = ["basics", "address", "equipment", "rules", "media", "prices"] as const;

export type EditorStep = (typeof EDITOR_STEPS)[number];

export function isEditorStep(text: string): text is EditorStep {
  return EDITOR_STEPS.some((step) => step === text);
}

export function getNextStep(step: EditorStep): EditorStep | undefined {
  return EDITOR_STEPS[EDITOR_STEPS.indexOf(step) + 1];
}
