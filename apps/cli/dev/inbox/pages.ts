import { type Content, guestPage, html } from '@shootday/documents';
import type { ParsedMail } from 'mailparser';

export interface Listed {
  id: string;
  to: string;
  subject: string;
  date?: Date;
}

const CSS = `main { max-width: 760px; } iframe { width: 100%; height: 70vh; border: 1px solid var(--rule); background: #fff; }
.mail { display: block; padding: 10px 0; border-top: 1px solid var(--rule); color: inherit; text-decoration: none; } .mail span { display: block; font-size: 15px; }`;

export function listed(id: string, { to, subject = '', date }: ParsedMail): Listed {
  return {
    id,
    subject,
    date,
    to: [to ?? []]
      .flat()
      .map(({ text }) => text)
      .join(', '),
  };
}

const envelopeLine = ({ to, date }: Listed): Content =>
  html`<span class="soft">To ${to} · ${date?.toLocaleString()}</span>`;

export function listPage(mails: Listed[]): string {
  const rows = mails.map(
    (mail) => html`<a class="mail" href="${mail.id}/"><b>${mail.subject}</b>${envelopeLine(mail)}</a>`,
  );
  const intro = html`<h1>Local inbox</h1><p class="soft">All that Shootday sends lands here, and goes no further until you set SMTP_URL. <a href="./">Refresh</a></p>`;
  return guestPage({
    title: 'Local inbox',
    css: CSS,
    body: [intro, rows.length > 0 ? rows : html`<p class="panel">No mail yet.</p>`],
  });
}

export function mailPage(id: string, mail: ParsedMail): string {
  const { subject = '', attachments } = mail;
  const files = attachments.map(({ filename }, index) => html`<p class="panel"><a href="${index}">${filename}</a></p>`);
  const body = `<base target="_top">${mail.html || mail.textAsHtml}`;
  return guestPage({
    title: subject,
    css: CSS,
    body: html`<p><a href="../">Inbox</a></p><h1>${subject}</h1><p>${envelopeLine(listed(id, mail))}</p>${files}<iframe title="The mail" sandbox="allow-top-navigation-by-user-activation" srcdoc="${body}"></iframe>`,
  });
}
