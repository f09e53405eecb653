import type { Dependencies, TransactionDependencies } from "../../dependencies";
import type { Invocation } from "./parseCommandLine";

/** Commits the command's changes and its audit row together. Returns the text to print. */
export function runCommand(
  dependencies: TransactionDependencies & Pick<Dependencies, "db">,
  { name, command, values }: Invocation,
): Promise<string> {
  return dependencies.db.transaction().execute(async (transaction) => {
    const output = await command.run(dependencies, transaction, values);
    if (command.isReadOnly) return output;

    const { reason, ...commandArguments } = values;
    await transaction
      .insertInto("auditLog")
      .values({
        command: name,
        arguments: commandArguments,
        reason,
        createdAt: dependencies.clock.now(),
      })
      .execute();
    return output;
  });
}
