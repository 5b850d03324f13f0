export const RELEASE_TEXT = {
  search: 'Search releases',
  unsignedTalent: 'Talent with no release',
  mailLink: 'Send a link',
  sendLink: 'Send the link',
  sendCopy: 'Send the copy',
} as const;
