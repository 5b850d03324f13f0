import { mail } from '@shootday/documents';
import type { Mailer, SmsProvider } from '@shootday/server';

/** Shows the demo's texts in the local inbox, beside its mail. */
export function localTexts(inbox: Mailer): SmsProvider {
  return {
    local: true,
    send({ to, body }) {
      const [url] = /http\S+$/.exec(body) ?? [];
      const content = mail(`Text: ${body}`, `Text to ${to}`, [body, !!url && { link: 'Open its link', url }]);
      return inbox.send({ ...content, to: `${to}@texts.test` });
    },
  };
}
