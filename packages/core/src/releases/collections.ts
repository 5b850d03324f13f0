export { releases } from './release';
export { releaseTerms } from './terms';
