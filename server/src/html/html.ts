import escapeHtml from 'escape-html';

/** Markup that is safe to send. Only the `html` tag creates it. */
export type Html = { readonly markup: string };

type HtmlValue = string | number | Html | Html[] | null | undefined;

function toMarkup(value: HtmlValue): string {
  if (value === null || value === undefined) return '';
  if (Array.isArray(value)) return value.map(toMarkup).join('');
  return typeof value === 'object' ? value.markup : escapeHtml(String(value));
}

/** A template tag that escapes every interpolated string, so that user text stays text. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: literals }, ...values.map(toMarkup)) };
}
