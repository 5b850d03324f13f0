import assert from 'node:assert/strict';
import { cp, mkdir, mkdtemp, readFile, writeFile } from 'node:fs/promises';
import { glob } from 'tinyglobby';

/** A copy of the build with pieces of its code replaced. It stays inside the project, where its packages are. */
export async function alteredBuild(replacements) {
  await mkdir('.cache', { recursive: true });
  const root = await mkdtemp('.cache/altered-');
  for (const part of ['bin', 'dist']) await cp(part, `${root}/${part}`, { recursive: true });
  const missing = new Set(Object.keys(replacements));
  for (const file of await glob(`${root}/dist/*.js`)) {
    let code = await readFile(file, 'utf8');
    for (const [piece, replacement] of Object.entries(replacements)) {
      if (code.includes(piece)) missing.delete(piece);
      code = code.replace(piece, replacement);
    }
    await writeFile(file, code);
  }
  assert.deepEqual([...missing], [], 'Some code to replace was not found.');
  return root;
}
