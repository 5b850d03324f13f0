import { dateIn, formatDate, linkExpiry, type Release, releaseName, type Shoot, type Workspace } from '@shootday/core';
import { type MailContent, mail } from '../layout';

export function releaseLinkMail({ settings }: Workspace, shoot: Shoot, release: Release, url: string): MailContent {
  const whose = release.isMinor ? `a release for ${release.signerName ?? 'your child'}` : 'a release';
  return mail(`Please sign a release for ${shoot.title}`, shoot.title, [
    `${settings.name} asks you to read and sign ${whose}, for the shoot on ${formatDate(shoot.date, 'long')}. It takes about a minute, and needs no account.`,
    { button: 'Read and sign', url },
    {
      small: `This link is for you alone. It works for one signature, until ${formatDate(dateIn(linkExpiry(shoot), shoot.timeZone), 'long')}.`,
    },
  ]);
}

export function releaseCopyMail({ settings }: Workspace, shoot: Shoot, release: Release): MailContent {
  return mail(`Your signed release for ${shoot.title}`, 'Thank you for signing', [
    'Your copy is attached. Please keep it.',
    {
      facts: [
        ['For', releaseName(release)],
        ['Production', shoot.title],
        ['Producer', settings.name],
        ['Shoot date', formatDate(shoot.date, 'long')],
      ],
    },
    {
      small: `If you did not sign this, or have a question, reply to this mail. To prove that a copy is unchanged, keep this fingerprint (SHA-256): ${release.pdfSha256}.`,
    },
  ]);
}
