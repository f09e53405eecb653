import type { Language } from "@meumocho/contracts";
import type { Request } from "express";

/** The language that the Accept-Language header prefers, or else Portuguese. */
export function negotiateLanguage(request: Request): Language {
  // The bare "pt" also matches pt-PT, which "pt-BR" would not.
  return request.acceptsLanguages("pt", "en") === "en" ? "en" : "pt-BR";
}
