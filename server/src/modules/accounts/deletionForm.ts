import { emailCodeField, emailField, validateInput } from "@meumocho/contracts";
import { z } from "zod";

import type { Dependencies } from "../../dependencies";
import { createValidationError, ProblemError } from "../../http/problem";
import { issueAnonymousCode } from "../emailCodes/issueCode";
import { deleteAccountWithCode } from "./deleteAccount";
import type { DeletionForm } from "./deletionPage";

export const EMPTY_DELETION_FORM = { email: "", code: "" };

const typedValuesSchema = z
  .object({ email: z.string(), code: z.string().default("") })
  .catch(EMPTY_DELETION_FORM);
const emailStepSchema = z.object({ email: emailField });
const codeStepSchema = emailStepSchema.extend({ code: emailCodeField });

/** Returns a refusal as the form's `problem`, so that the page can show it beside the typed values. */
async function submitStep<Values>(
  schema: z.ZodType<Values>,
  body: unknown,
  action: (values: Values) => Promise<void>,
): Promise<DeletionForm> {
  const form = typedValuesSchema.parse(body);
  const result = validateInput(schema, form);
  if (!result.success) return { ...form, problem: createValidationError(result.errors).problem };
  try {
    await action(result.value);
    return form;
  } catch (error) {
    if (error instanceof ProblemError) return { ...form, problem: error.problem };
    throw error;
  }
}

export function submitEmailStep(dependencies: Dependencies, body: unknown): Promise<DeletionForm> {
  return submitStep(emailStepSchema, body, ({ email }) =>
    issueAnonymousCode(dependencies, "account_deletion", email),
  );
}

export function submitCodeStep(dependencies: Dependencies, body: unknown): Promise<DeletionForm> {
  return submitStep(codeStepSchema, body, ({ email, code }) =>
    deleteAccountWithCode(dependencies, email, code),
  );
}
