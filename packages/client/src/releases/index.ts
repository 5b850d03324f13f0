export * from './signing-draft';
export * from './signing-drafts';
