import { parseCommandLine } from "@meumocho/server/cli/operator/parseCommandLine";
import { runCommand } from "@meumocho/server/cli/operator/runCommand";

import type { DevServer } from "./types";

/** Runs an operator command in this process, by the movable clock. Returns what it prints. */
export async function runOperatorCommand(
  { dependencies }: Pick<DevServer, "dependencies">,
  ...commandLine: string[]
): Promise<string> {
  const invocation = parseCommandLine(commandLine, {});
  await invocation.command.readProvider?.(dependencies, invocation.values);
  return runCommand(dependencies, invocation);
}
