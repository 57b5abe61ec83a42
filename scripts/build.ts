import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { commandBundle, sandboxBundle } from './bundle';

const SOURCES = [
  'src',
  'server',
  'sandbox',
  'cli',
  'public',
  'scripts',
  'index.html',
  'vite.config.ts',
  'tsconfig.json',
  'package.json',
  'package-lock.json',
];
/** What the last complete build was made from. */
const STAMP = 'dist/.sources';
const COMPRESSIBLE = /\.(js|css|html|svg|json|webmanifest)$/;

function filesUnder(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path).flatMap((name) => filesUnder(join(path, name)));
}

function sourcesHash(): string {
  const hash = createHash('sha256');
  for (const path of SOURCES.filter((source) => existsSync(source)).flatMap(filesUnder)) {
    if (!/\.test\.tsx?$/.test(path)) hash.update(path).update(readFileSync(path));
  }
  return hash.digest('hex');
}

async function precompress(path: string): Promise<void> {
  const bytes = await readFile(path);
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  // At the best quality, the HEIC decoder alone would add five seconds to every build.
  const params = { [constants.BROTLI_PARAM_QUALITY]: bytes.length > 1e6 ? 9 : 11 };
  await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes, { params }));
}

async function build(sources: string): Promise<void> {
  // On stderr, since `npm pack` prints its result on stdout.
  console.error('Building…');
  for (const path of [STAMP, 'dist/cli', 'dist/sandbox']) {
    rmSync(path, { recursive: true, force: true });
  }
  const [esbuild, vite] = await Promise.all([import('esbuild'), import('vite')]);
  await Promise.all([esbuild.build(commandBundle), esbuild.build(sandboxBundle)]);
  // A test runner's own NODE_ENV would otherwise bring in React's development build.
  process.env.NODE_ENV = 'production';
  await vite.build({ logLevel: 'warn' });
  const compressible = filesUnder('dist/app').filter((path) => COMPRESSIBLE.test(path));
  await Promise.all(compressible.map(precompress));
  writeFileSync(STAMP, sources);
}

const sources = sourcesHash();
const isCurrent = existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sources;
if (!isCurrent || !process.argv.includes('--if-stale')) await build(sources);
