import { type Content, html, htmlDocument } from './html';

const GUEST_CSS = `
:root { color-scheme: light dark; --ground: #fff; --panel: #f2f3f5; --ink: #0b0d10; --soft: #4b515c; --rule: #d5d8de; --accent: #1a47c9; --on-accent: #fff; --red: #a81414; --green: #0b5d2e; }
@media (prefers-color-scheme: dark) { :root { --ground: #000; --panel: #16181c; --ink: #f3f4f6; --soft: #a9afba; --rule: #33373f; --accent: #8fb0ff; --on-accent: #000; --red: #ff8078; --green: #5fd68b; } }
* { box-sizing: border-box; }
[hidden] { display: none !important; }
body { margin: 0; background: var(--ground); color: var(--ink); font: 17px/1.45 system-ui, -apple-system, 'Segoe UI', sans-serif; font-variant-numeric: tabular-nums; overflow-wrap: anywhere; }
/* A message that arrives at the top must not be scrolled past by a reload. */
html, body { overflow-anchor: none; }
main { max-width: 560px; margin: 0 auto; padding: 20px 16px 48px; }
h1 { margin: 0 0 8px; font-size: 24px; line-height: 1.2; }
h2 { margin: 28px 0 8px; font-size: 13px; letter-spacing: 0.8px; text-transform: uppercase; color: var(--soft); }
p { margin: 0 0 12px; }
a { color: var(--accent); }
label { display: block; margin: 16px 0 4px; font-weight: 600; }
input:not([type=checkbox], [type=radio]), select, textarea { width: 100%; min-height: 48px; padding: 10px 12px; border: 1px solid var(--soft); border-radius: 8px; background: var(--ground); color: inherit; font: inherit; }
button, .button { display: block; width: 100%; min-height: 52px; margin: 12px 0 0; padding: 13px 16px; border: 0; border-radius: 8px; background: var(--accent); color: var(--on-accent); font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer; }
::file-selector-button { margin-right: 12px; padding: 4px 12px; border: 0; border-radius: 6px; background: var(--panel); color: var(--ink); font: inherit; font-weight: 600; }
button:active, .button:active { opacity: 0.7; }
.quiet { background: var(--panel); color: var(--ink); }
.soft { color: var(--soft); }
.figure { margin: 0; font-size: 48px; font-weight: 700; line-height: 1.1; }
.panel { margin: 12px 0; padding: 12px 16px; border-radius: 8px; background: var(--panel); }
dl { margin: 12px 0; } dd { margin: 0; font-weight: 600; text-align: right; }
dl > div { display: flex; justify-content: space-between; gap: 16px; padding: 10px 0; border-top: 1px solid var(--rule); }
dd { flex: none; max-width: 60%; }
.error { color: var(--red); font-weight: 600; }
.good { color: var(--green); font-weight: 600; }
`;

export interface GuestPage {
  title: string;
  body: Content;
  css?: string;
  /** The name of a script that the server serves under /pages. */
  script?: string;
}

/** A page for someone without an account: one job, readable at once on a poor connection. */
export function guestPage({ title, body, css = '', script }: GuestPage): string {
  const head = html`<meta name="robots" content="noindex"><link rel="icon" href="data:,">${script && html`<script defer src="/pages/${script}.js"></script>`}`;
  return htmlDocument({ title, css: GUEST_CSS + css, head, body: html`<main>${body}</main>` });
}

/** Labels with their values opposite. One without a value is left out. */
export function factList(facts: readonly (readonly [label: Content, value: Content])[]): Content {
  const rows = facts.flatMap(([label, value]) => (value ? html`<div><dt>${label}</dt><dd>${value}</dd></div>` : []));
  return rows.length > 0 && html`<dl>${rows}</dl>`;
}

export function messagePage(title: string, message: string): string {
  return guestPage({ title, body: html`<h1>${title}</h1><p>${message}</p>` });
}
