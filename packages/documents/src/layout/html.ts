import escapeHtml from 'escape-html';

/** Markup that we wrote. Anything else that goes into a template is text, and is escaped. */
export class Html {
  constructor(readonly markup: string) {}
}

export type Content = Html | string | number | false | null | undefined | readonly Content[];

function markupOf(content: Content): string {
  if (content instanceof Html) return content.markup;
  if (Array.isArray(content)) return content.map(markupOf).join('');
  return content === false || content === null || content === undefined
    ? ''
    : escapeHtml(String(content).normalize('NFC'));
}

export function html(strings: TemplateStringsArray, ...values: Content[]): Html {
  return new Html(strings.reduce((markup, string, index) => markup + markupOf(values[index - 1]) + string));
}

/** Typed text with its line breaks. */
export function multiline(text: string): Html {
  return new Html(markupOf(text).replace(/\r?\n/g, '<br>'));
}

/** Typed text in which a blank line starts a paragraph. */
export function paragraphs(text: string): Html[] {
  return text.split(/\n\s*\n/).map((paragraph) => html`<p>${multiline(paragraph)}</p>`);
}

export function htmlDocument({
  title,
  css,
  head,
  body,
}: {
  title: string;
  css?: string;
  head?: Content;
  body: Content;
}): string {
  return html`<!doctype html><html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1"><title>${title}</title>${css && html`<style>${new Html(css)}</style>`}${head}</head><body>${body}</body></html>`
    .markup;
}
