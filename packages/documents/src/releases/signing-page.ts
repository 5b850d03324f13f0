import {
  CONSENT,
  type Day,
  formatDate,
  line,
  SIGNING_LABELS,
  type Signer,
  TERMS_TITLES,
  type TermsKind,
  termsFor,
  termsKindOf,
  type Workspace,
} from '@shootday/core';
import { type Content, guestPage, Html, html, paragraphs } from '../layout';

const CSS = `
[hidden] { display: none !important; }
canvas { display: block; width: 100%; aspect-ratio: 2; border: 1px solid var(--soft); border-radius: 8px; background: #fff; touch-action: none; }
.tick { display: flex; gap: 12px; align-items: center; min-height: 48px; }
.tick input { flex: none; width: 26px; height: 26px; margin: 0; }
.pad { display: flex; justify-content: space-between; align-items: center; margin: 16px 0 4px; font-weight: 600; }
.pad button { width: auto; min-height: 48px; margin: 0; padding: 8px 16px; }
summary { margin-top: 12px; padding: 12px 0; color: var(--accent); font-weight: 600; cursor: pointer; }
#problem { margin-top: 16px; }
button:disabled { opacity: 0.5; }
`;

type Typed = Extract<keyof Signer, keyof typeof SIGNING_LABELS>;

function pad(name: 'signature' | 'guardianSignature'): Content {
  const label = SIGNING_LABELS[name];
  return html`<div class="pad">${label}<button type="button" class="quiet" data-clears="${name}" aria-label="Clear: ${label}">Clear</button></div><canvas id="${name}" role="img" aria-label="${label}"></canvas>`;
}

/** The form behind a QR code or a mailed link. `hashOf` names the terms that it shows, for the submit to quote. */
export function signingPage(workspace: Workspace, day: Day, signer: Signer, hashOf: (terms: string) => string): string {
  const person = signer.kind === 'person';
  const title = TERMS_TITLES[termsKindOf(signer)];
  const field = (name: Typed, attributes: string, hint?: string): Content =>
    html`<label for="${name}">${SIGNING_LABELS[name]}${hint && html` <span class="soft">${hint}</span>`}</label><input id="${name}" name="${name}" value="${signer[name]}" ${new Html(attributes)}>`;
  const terms = (kind: TermsKind): Content => {
    const text = termsFor(workspace, day, kind);
    return html`<div class="panel" data-terms="${hashOf(text)}" data-for="${kind === 'minor' ? 'minor' : 'adult'}"${(kind === 'minor') !== signer.isMinor && ' hidden'}>${paragraphs(text)}</div>`;
  };
  const contact = 'inputmode="email" autocapitalize="none" maxlength="254"';
  const address = 'autocomplete="street-address" maxlength="500"';

  const body = html`<h1>${title}</h1><p class="soft">${line(day.shoot.title, workspace.settings.name, formatDate(day.shoot.date))}</p>
<noscript><p class="error">Signing needs JavaScript. Or ask the crew to let you sign on their phone.</p></noscript>
<form method="post">
${field('signerName', 'required autocomplete="name" maxlength="200"', person ? 'of the person on camera' : undefined)}
${field('signerContact', `autocomplete="email" ${contact}`, '(an email address gets a copy)')}
${
  person
    ? html`<label class="tick"><input type="checkbox" name="isMinor"${signer.isMinor && ' checked disabled'}>This person is under 18</label>
<details><summary>Add a photo, address or date of birth</summary><label for="photo">Photo</label><input id="photo" type="file" accept="image/*">${field('address', address)}${field('birthDate', 'type="date"')}</details>`
    : field('address', `required ${address}`, 'of the property')
}
<h2>Terms</h2>${person ? [!signer.isMinor && terms('adult'), terms('minor')] : terms('location')}
<label class="tick"><input type="checkbox" name="consent" required autocomplete="off">${CONSENT}</label>
${pad('signature')}
${person && html`<div data-for="minor"${!signer.isMinor && ' hidden'}><h2>Parent or guardian</h2><p class="soft">For a child too young to sign, the guardian signs both boxes.</p>${field('guardianName', 'maxlength="200"')}${field('guardianContact', contact)}${pad('guardianSignature')}</div>`}
<p id="problem" class="error" role="alert"></p><button id="finish">Sign the release</button></form>
<div id="done" tabindex="-1" hidden><p class="figure good">Signed ✓</p><p id="thanks"></p></div>`;
  return guestPage({ title: `${title}: ${day.shoot.title}`, body, css: CSS, script: 'signing' });
}
