import { step } from '../actions/step';
import { announcementsByHand } from '../announcements/standing';
import { callsByHand, type HandText } from '../callsheet/hand-texts';
import { composeText } from '../deliveries/text-message';
import type { WorkspaceSettings } from '../members/workspace';
import { sortBy } from '../records/lists';
import type { Day } from '../records/scopes';
import type { Shoot } from '../shoots/shoot';
import { type Release, releaseName } from './release';

export function releaseLinkText({ name }: WorkspaceSettings, shoot: Shoot, { isMinor }: Release, url = ''): string {
  return composeText([
    { typed: name, after: ': ' },
    `Please sign ${isMinor ? 'your child’s' : 'a'} release`,
    { before: ' for ', typed: shoot.title },
    `. ${url}`,
  ]);
}

export function releasesToTextByHand(day: Day): Release[] {
  return day.releases
    .where('textByHand', true)
    .filter(({ status, invitedPhone, invitedAt }) => status === 'pending' && invitedPhone && !invitedAt);
}

function signingLinksByHand(settings: WorkspaceSettings, day: Day): HandText[] {
  return sortBy(releasesToTextByHand(day), releaseName).map((release) => {
    const { id, invitedPhone: phone = '', linkGeneration: generation = 0 } = release;
    return {
      id,
      phone,
      name: releaseName(release),
      needsLink: true,
      body: (url) => releaseLinkText(settings, day.shoot, release, url),
      done: step('release.markTexted', { id, generation }),
    };
  });
}

/** All that waits for a member's phone, the most urgent kind first. */
export function textsByHand(settings: WorkspaceSettings, day: Day): HandText[] {
  return [announcementsByHand, callsByHand, signingLinksByHand].flatMap((list) => list(settings, day));
}
