import {
  CONSENT,
  formatDate,
  isolate,
  METHOD_LABELS,
  type PictureField,
  type Release,
  releaseName,
  type Shoot,
  TERMS_TITLES,
  termsKindOf,
  type WorkspaceSettings,
} from '@shootday/core';
import { type Content, factTable, html, masthead, type Paperwork, paperMoment, paperwork, paragraphs } from '../layout';

/** Data URIs, because iOS prints no image that is given as a file. */
export type ReleaseImages = Partial<Record<PictureField, string>>;

/** What only the server can say. */
export interface ReleaseAudit {
  termsSha256: string;
  certificateSha256: string;
}

const CSS = `
.sheet .terms p { font-size: 11px; line-height: 1.45; margin-bottom: 7px; }
.sheet .beside { display: flex; gap: 14px; align-items: flex-start; }
.sheet .share { flex: 1 1 0; min-width: 0; }
.sheet .photo { width: 130px; height: 130px; object-fit: contain; }
.sheet .ink { display: block; width: 240px; height: 100px; object-fit: contain; }
.sheet .signed { border-top: 1px solid #000; padding-top: 3px; max-width: 340px; }
.sheet .audit { break-before: page; }
.sheet .note { margin-top: 10px; }
`;

const WITNESS_LABELS: Record<Release['method'], string> = {
  on_device: 'Member present',
  qr: 'Member who showed the code',
  link: 'Member who sent the link',
};

export function releaseTitle(shoot: Pick<Shoot, 'title'>, release: Partial<Release>): string {
  return `Release: ${releaseName(release)}, ${shoot.title}`;
}

function auditPage(
  shoot: Shoot,
  release: Release,
  images: ReleaseImages,
  audit: ReleaseAudit,
  when: (at?: string) => string,
): Content {
  const { signedAt, deviceTime = signedAt, receivedAt, gpsLat, gpsLng, photo } = release;
  return html`<div class="audit">${masthead(release.signedFor?.company, { title: 'Audit page' }, 'Record of signing', release.id)}${factTable(
    [
      ['Signer', isolate(releaseName(release))],
      ['Method', METHOD_LABELS[release.method]],
      [WITNESS_LABELS[release.method], release.witness && isolate(release.witness.name)],
      ['Link mailed to', release.method === 'link' && release.invitedEmail],
      ['Signed, by the device', `${when(deviceTime)} · ${deviceTime}`],
      ['Received, by the server', `${when(receivedAt)} · ${receivedAt}`],
      ['Time zone on set', shoot.timeZone],
      ['Network address', release.ipAddress],
      ['Browser', release.browser],
      ['Position (GPS)', gpsLat === undefined ? 'Not recorded' : `${gpsLat.toFixed(5)}, ${gpsLng?.toFixed(5)}`],
      ['Consent', `The signer ticked: “${CONSENT}”`],
    ],
  )}<h2>SHA-256</h2>${factTable([
    ['Terms, as UTF-8', audit.termsSha256],
    ['Signature', release.signature?.sha256],
    ['Guardian’s signature', release.guardianSignature?.sha256],
    ['Photo, as it was sent', photo && (images.photo ? photo.sha256 : 'Left out: the file was not a readable image.')],
    ['Sealing certificate', audit.certificateSha256],
  ])}<p class="note">Names and contact details are as they were typed. Nobody’s identity was verified.</p><p class="note">This file is sealed with the certificate of the producer’s own Shootday installation, which no authority has vouched for. The seal shows whether the file has changed since it was made.</p></div>`;
}

/** Without `audit`, it is the copy that a phone makes before the server has sealed one. */
export function releasePaperwork(
  settings: WorkspaceSettings,
  shoot: Shoot,
  release: Release,
  images: ReleaseImages,
  audit?: ReleaseAudit,
): Paperwork {
  const { company = settings.name, production = shoot.title, date = shoot.date } = release.signedFor ?? {};
  const when = paperMoment(settings, shoot);
  const signed = (image: string | undefined, role: string, name = ''): Content =>
    image &&
    html`<div class="share"><img class="ink" alt="" src="${image}"><div class="signed"><p><b>${isolate(name)}</b>, ${role}</p><p>${when(release.signedAt)}</p></div></div>`;
  const details = factTable([
    [release.isMinor ? 'Minor' : 'Name', html`<b>${isolate(releaseName(release))}</b>`],
    ['Contact', release.signerContact],
    [release.kind === 'location' ? 'Property' : 'Address', release.address],
    ['Date of birth', release.birthDate],
    ['Parent or guardian', release.guardianName && isolate(release.guardianName)],
    ['Guardian’s contact', release.guardianContact],
  ]);
  return paperwork(
    settings,
    releaseTitle({ title: production }, release),
    [
      masthead(company, { title: TERMS_TITLES[termsKindOf(release)] }, production, formatDate(date, 'long')),
      html`<div class="beside"><div class="share">${details}</div>${images.photo && html`<img class="photo" alt="" src="${images.photo}">`}</div>`,
      html`<h2>Terms</h2><div class="terms">${paragraphs(release.terms ?? '')}</div>`,
      html`<div class="together"><div class="terms"><p><b>${CONSENT}</b></p></div><div class="beside">${signed(images.signature, release.isMinor ? 'minor' : 'signer', release.signerName)}${signed(images.guardianSignature, 'parent or guardian', release.guardianName)}</div>${!audit && html`<p class="note">This copy was made on a crew phone. The producer holds the sealed record, ${release.id}.</p>`}</div>`,
      audit && auditPage(shoot, release, images, audit, when),
    ],
    CSS,
  );
}
