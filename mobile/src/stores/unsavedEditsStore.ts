import type { Office } from "@meumocho/contracts";
import type { FieldValues } from "react-hook-form";

import { toEquipmentValues } from "@/helpers/editor/equipmentForm";
import { omitSavedFields } from "@/helpers/editor/savedFields";
import { EDITOR_STEPS, type EditorStep } from "@/helpers/editor/steps";
import { createAccountStore } from "@/storage/persistedStore";

/** The fields of one editor step whose values differ from the server's. */
interface UnsavedEdit {
  /** Null for an office whose draft does not exist yet. */
  officeId: string | null;
  step: EditorStep;
  values: FieldValues;
}

interface UnsavedEditsState {
  edits: UnsavedEdit[];
}

/** Version 0 stored the equipment step as the list `equipment`, not as one field for each item. */
function migrateState(savedState: unknown): UnsavedEditsState {
  const edits = (savedState as UnsavedEditsState).edits.map((edit) =>
    edit.step === "equipment"
      ? { ...edit, values: toEquipmentValues(edit.values.equipment) }
      : edit,
  );
  return { edits };
}

const useUnsavedEditsStore = createAccountStore<UnsavedEditsState>(
  "unsavedEdits",
  { edits: [] },
  { version: 1, migrate: migrateState },
);

function findEdit(
  edits: UnsavedEdit[],
  officeId: string | null,
  step: EditorStep,
): UnsavedEdit | undefined {
  return edits.find((edit) => edit.officeId === officeId && edit.step === step);
}

export function getUnsavedValues(officeId: string | null, step: EditorStep): FieldValues {
  return findEdit(useUnsavedEditsStore.getState().edits, officeId, step)?.values ?? {};
}

/** Empty `values` mark the step as saved. */
export function setUnsavedValues(
  officeId: string | null,
  step: EditorStep,
  values: FieldValues,
): void {
  useUnsavedEditsStore.setState(({ edits }) => {
    const previousEdit = findEdit(edits, officeId, step);
    const otherEdits = edits.filter((edit) => edit !== previousEdit);
    const isEmpty = Object.keys(values).length === 0;
    return { edits: isEmpty ? otherEdits : [...otherEdits, { officeId, step, values }] };
  });
}

/** Deletes the edited fields whose values `office` has, such as after a lost response. */
export function pruneUnsavedEdits(office: Office): void {
  for (const { officeId, step, values } of useUnsavedEditsStore.getState().edits) {
    if (officeId === office.id) setUnsavedValues(officeId, step, omitSavedFields(values, office));
  }
}

export function deleteUnsavedEdits(officeId: string): void {
  useUnsavedEditsStore.setState(({ edits }) => ({
    edits: edits.filter((edit) => edit.officeId !== officeId),
  }));
}

export function useUnsavedSteps(officeId: string | null): EditorStep[] {
  const edits = useUnsavedEditsStore((state) => state.edits);
  return EDITOR_STEPS.filter((step) => findEdit(edits, officeId, step));
}

export function useIsStepUnsaved(officeId: string | null, step: EditorStep): boolean {
  return useUnsavedEditsStore(({ edits }) => findEdit(edits, officeId, step) !== undefined);
}
