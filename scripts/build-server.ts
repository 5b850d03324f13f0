import { cp, readFile, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename } from 'node:path';
import { build } from 'esbuild';
import { glob } from 'tinyglobby';
import { FONTS } from '../apps/server/src/pdf/fonts';

const require = createRequire(import.meta.url);

// Bundled CommonJS libraries expect these, and an ES module has none.
const COMMON_JS = `import { createRequire as __createRequire } from 'node:module';
const require = __createRequire(import.meta.url), __filename = import.meta.filename, __dirname = import.meta.dirname;`;

export async function buildServer(): Promise<void> {
  await Promise.all((await glob('dist/*.{js,map}')).map((file) => rm(file)));
  const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));
  const pageScripts = await glob('apps/server/src/**/*.page.ts');
  await Promise.all([
    build({
      entryPoints: {
        cli: 'apps/cli/src/main.ts',
        guardian: 'apps/cli/src/mongod/guardian.ts',
        'image-worker': 'apps/server/src/files/image-worker.ts',
        'mail-worker': 'apps/server/src/mail/mail-worker.ts',
        'pdf-worker': 'apps/server/src/pdf/pdf-worker.ts',
      },
      outdir: 'dist',
      bundle: true,
      splitting: true,
      format: 'esm',
      platform: 'node',
      target: 'node20',
      // The root package's dependencies are those with binary parts, which cannot be bundled.
      external: Object.keys(dependencies),
      loader: { '.csv': 'text' },
      banner: { js: COMMON_JS },
      logLevel: 'error',
    }),
    build({
      entryPoints: Object.fromEntries(pageScripts.map((file) => [basename(file, '.page.ts'), file])),
      outdir: 'dist/pages',
      bundle: true,
      minify: true,
      target: 'es2019',
    }),
    ...FONTS.map(({ source, file }) => cp(require.resolve(source), `dist/fonts/${file}`)),
  ]);
}
