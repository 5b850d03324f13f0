import type { DataFolder } from './data-folder';

export class LostKeys extends Error {
  constructor(folder: DataFolder) {
    super(`The keys of this installation are missing from ${folder.path('keys')}. Its data is untouched. Do one of these:
  Put that folder back.
  Restore a backup, which holds the server’s key: shootday restore FILE --replace
  Start with --new-keys. Everyone then signs in again, and links that were mailed stop working.`);
  }
}
