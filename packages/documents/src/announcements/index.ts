import { type Day, line, type SentAnnouncement, type WorkspaceSettings } from '@shootday/core';
import { guestPage, html, type MailContent, mail, multiline, paperMoment } from '../layout';

export function announcementMail({ shoot }: Day, { message: { text } }: SentAnnouncement, url: string): MailContent {
  return mail(line(text, shoot.title), shoot.title, [
    { alert: text },
    { button: 'Let us know that you have this', url },
  ]);
}

/** It stands alone, since they may not have been sent the callsheet. */
export function announcementPage(
  settings: WorkspaceSettings,
  { shoot }: Day,
  { message, receipt }: SentAnnouncement,
): string {
  const body = [
    html`<p class="soft">${line(shoot.title, paperMoment(settings, shoot)(message.sentAt))}</p><h1 dir="auto">${multiline(message.text)}</h1>`,
    receipt.acknowledgedAt
      ? html`<p class="panel good" role="status">✓ We know that you have this. Thank you.</p>`
      : html`<form method="post"><button>Got it</button></form>`,
  ];
  return guestPage({ title: line('Message', shoot.title), body });
}
