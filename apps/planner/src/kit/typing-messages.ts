export const NOT_SAVED_YET = 'You typed this earlier, and it is not saved yet.';

export function changedMeanwhile(theirs: string, key = 'Enter'): string {
  const change = theirs ? `changed this to “${theirs}”` : 'cleared this';
  return `Someone ${change} while you typed. ${key} replaces that with yours, and Esc keeps theirs.`;
}
