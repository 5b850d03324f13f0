export const TERMS_KINDS = ['adult', 'minor', 'location'] as const;
export type TermsKind = (typeof TERMS_KINDS)[number];

export const TERMS_TITLES: Record<TermsKind, string> = {
  adult: 'Appearance release',
  minor: 'Appearance release for a minor',
  location: 'Location release',
};

const USES =
  'in the production and in its advertising and publicity, in any medium, anywhere, with no time limit, and to pass these rights on to its client and to others who distribute or show the production';

export const STARTING_TERMS: Record<TermsKind, string> = {
  adult: [
    'I allow {company} (“the Producer”) to film, photograph and record me for “{production}” {days}.',
    `I allow the Producer to edit those recordings, to use them and my name, likeness and voice ${USES}.`,
    'The Producer owns the recordings and need not use them. I will not be asked to approve how they are used, and I am owed no payment beyond any that we have agreed in writing.',
    'I will make no claim against the Producer, or those it passes these rights to, for a use that this release allows. This does not take away rights that the law says I cannot give up.',
    'The Producer keeps this release, with my details, as proof of my permission.',
    'I am 18 or older, and I agree to sign electronically.',
  ].join('\n\n'),
  minor: [
    'I am the parent or legal guardian of the minor named in this release, and I have the right to sign for them.',
    'I allow {company} (“the Producer”) to film, photograph and record the minor for “{production}” {days}.',
    `I allow the Producer to edit those recordings, to use them and the minor’s likeness and voice ${USES}.`,
    'The Producer owns the recordings and need not use them. Neither of us will be asked to approve how they are used, and we are owed no payment beyond any that has been agreed in writing.',
    'For myself and the minor, I will make no claim against the Producer, or those it passes these rights to, for a use that this release allows. This does not take away rights that the law says cannot be given up.',
    'The Producer keeps this release, with our details, as proof of my permission.',
    'I am 18 or older, and I agree to sign electronically.',
  ].join('\n\n'),
  location: [
    'I own the property named in this release, or I have the owner’s authority to sign.',
    'I allow {company} (“the Producer”) to enter it with people and equipment {days}, and to film, photograph and record there for “{production}”.',
    `I allow the Producer to edit those recordings, to use them ${USES}.`,
    'The Producer will leave the property as it found it, apart from ordinary wear, and will put right any damage that it causes.',
    'The Producer owns the recordings and need not use them. I am owed no payment beyond any that we have agreed in writing.',
    'I am 18 or older, and I agree to sign electronically.',
  ].join('\n\n'),
};
