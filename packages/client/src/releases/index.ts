export * from './prune-drafts';
export * from './signing-draft';
export * from './signing-drafts';
