import escapeHtml from "escape-html";

export interface SafeHtml {
  markup: string;
}

type HtmlValue = string | number | SafeHtml | SafeHtml[];

function toMarkup(value: HtmlValue): string {
  if (Array.isArray(value)) return value.map(toMarkup).join("");
  return typeof value === "object" ? value.markup : escapeHtml(String(value));
}

/** A template tag that escapes every value, except the results of other `html` templates. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): SafeHtml {
  return { markup: String.raw({ raw: strings }, ...values.map(toMarkup)) };
}
