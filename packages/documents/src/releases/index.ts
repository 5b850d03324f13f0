export * from './release-mails';
export * from './release-paperwork';
export * from './signing-page';
