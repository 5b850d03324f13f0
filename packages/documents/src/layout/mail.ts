import { type Html, html, htmlDocument, multiline } from './html';

export interface MailContent {
  subject: string;
  text: string;
  html: string;
}

/** A mail is written once as parts, and comes out as both text and HTML. A string is a paragraph. */
export type MailPart =
  | string
  | { figure: string; label?: string }
  | { facts: readonly (readonly [label: string, value: string | undefined])[] }
  | { button: string; url: string }
  | { link: string; url: string }
  | { alert: string }
  | { small: string };

function asText(part: MailPart): string {
  if (typeof part === 'string') return part;
  if ('figure' in part) return part.label ? `${part.label}: ${part.figure}` : part.figure;
  if ('facts' in part) return part.facts.flatMap(([label, value]) => (value ? [`${label}: ${value}`] : [])).join('\n');
  if ('url' in part) return `${'button' in part ? part.button : part.link}:\n${part.url}`;
  return 'alert' in part ? part.alert : part.small;
}

// Mail programs drop style sheets, so every style is inline.
function asHtml(part: MailPart): Html {
  if (typeof part === 'string') return html`<p style="margin:0 0 16px">${multiline(part)}</p>`;
  if ('figure' in part) {
    return html`<p style="margin:0;color:#555b66">${part.label}</p><p style="margin:0 0 16px;font-size:40px;font-weight:700;line-height:1.15">${part.figure}</p>`;
  }
  if ('facts' in part) {
    const cell = 'padding:8px 0 4px;border-top:1px solid #dcdfe4;vertical-align:top';
    const rows = part.facts.map(
      ([label, value]) =>
        value &&
        html`<tr><td style="${cell};padding-right:12px;color:#555b66;width:32%;word-break:normal">${label}</td><td style="${cell}">${value.split('\n').map((text) => html`<p dir="auto" style="margin:0 0 4px">${text}</p>`)}</td></tr>`,
    );
    return html`<table role="presentation" style="width:100%;border-collapse:collapse;margin:0 0 16px">${rows}</table>`;
  }
  if ('button' in part) {
    return html`<p style="margin:0 0 16px"><a href="${part.url}" style="display:inline-block;padding:14px 24px;border-radius:8px;background:#1a47c9;color:#fff;font-weight:600;text-decoration:none">${part.button}</a></p>`;
  }
  if ('alert' in part)
    return html`<p dir="auto" style="margin:0 0 16px;padding:12px 16px;border-radius:8px;background:#fff1d6;color:#5c3800;font-weight:600">${multiline(part.alert)}</p>`;
  if ('link' in part)
    return html`<p style="margin:0 0 16px"><a href="${part.url}" style="color:#1a47c9">${part.link}</a></p>`;
  return html`<p style="margin:0 0 16px;font-size:14px;color:#555b66">${part.small}</p>`;
}

export function mail(
  subject: string,
  heading: string,
  allParts: readonly (MailPart | false | undefined)[],
): MailContent {
  const parts = allParts.filter((part): part is MailPart => Boolean(part));
  const body = html`<div style="max-width:560px;margin:0 auto;padding:24px 16px;font:16px/1.45 system-ui,-apple-system,'Segoe UI',sans-serif;color:#0b0d10;background:#fff;word-break:break-word"><h1 style="margin:0 0 16px;padding-bottom:12px;border-bottom:2px solid #0b0d10;font-size:20px">${heading}</h1>${parts.map(asHtml)}</div>`;
  return {
    subject: subject.replace(/\s+/g, ' '),
    text: [heading, ...parts.map(asText)].join('\n\n'),
    html: htmlDocument({ title: subject, body }),
  };
}
