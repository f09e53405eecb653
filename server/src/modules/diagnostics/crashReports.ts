import type { CrashReport } from "@meumocho/contracts";

import type { Dependencies } from "../../dependencies";
import { ProblemError } from "../../http/problem";
import { authenticateRequest } from "../auth/authentication";

// An error message can quote a request, and the log must hold no e-mail, token or coordinate.
// A stack frame such as `render@main.jsbundle:1:2` is not an e-mail.
const EMAIL_PATTERN = /(?<![\w.+'-])[\w.+'-]+@[\w-]+\.[\w.-]+(?![\w.-]|:\d)/g;
const TOKEN_PATTERN = /(?<![\w-])[\w-]{20,}(\.[\w-]{40,})+/g;
const COORDINATE_PATTERN = /-?\b\d{1,3}\.\d{3,}/g;

function redactText(text: string): string {
  return text
    .replace(EMAIL_PATTERN, "[redacted]")
    .replace(TOKEN_PATTERN, "[redacted]")
    .replace(COORDINATE_PATTERN, "[redacted]");
}

async function findUserId(
  dependencies: Dependencies,
  authorizationHeader: string | undefined,
): Promise<string | null> {
  try {
    const user = await authenticateRequest(dependencies, authorizationHeader);
    return user.id;
  } catch (error) {
    if (error instanceof ProblemError) return null;
    throw error;
  }
}

export async function logCrashReport(
  dependencies: Dependencies,
  authorizationHeader: string | undefined,
  { message, stack = "", appVersion, platform }: CrashReport,
): Promise<void> {
  const userId = await findUserId(dependencies, authorizationHeader);
  const crash = { message: redactText(message), stack: redactText(stack), appVersion, platform };
  dependencies.logger.warn({ crash, userId }, "app crashed");
}
