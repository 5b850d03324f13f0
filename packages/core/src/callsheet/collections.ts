export { callsheetSends } from './callsheet-send';
export { callsheetNotes } from './notes';
export { callsheetRevisions } from './revision';
export { callMoves } from './slip';
