import { clsx, type ClassValue } from "clsx";
import { extendTailwindMerge } from "tailwind-merge";

import { RADII, TYPE_SCALE } from "@/tokens/metrics";

// Without the token names, tailwind-merge would take `text-body` for a colour.
const mergeTailwindClasses = extendTailwindMerge({
  extend: {
    theme: { borderRadius: Object.keys(RADII) },
    classGroups: { "font-size": [{ text: Object.keys(TYPE_SCALE) }] },
  },
});

/** Joins class names. Of two that set the same property, the later one wins. */
export function mergeClassNames(...classNames: ClassValue[]): string {
  return mergeTailwindClasses(clsx(classNames));
}
