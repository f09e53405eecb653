import { pathToFileURL } from "node:url";

import { z } from "zod";

/** A setting that holds the path of a module, and parses to the module's default export. */
export function createAdapterModuleSetting<Adapter>(
  methodNames: (keyof Adapter)[],
): z.ZodType<Adapter, string> {
  return z.string().transform(async (modulePath, context) => {
    let adapter: Adapter;
    try {
      adapter = (await import(pathToFileURL(modulePath).href)).default;
    } catch (error) {
      context.addIssue(`cannot be loaded: ${error}`);
      return z.NEVER;
    }

    const missingNames = methodNames.filter((name) => typeof adapter?.[name] !== "function");
    if (missingNames.length > 0) {
      context.addIssue(`the default export lacks these methods: ${missingNames.join(", ")}`);
    }
    return adapter;
  });
}
