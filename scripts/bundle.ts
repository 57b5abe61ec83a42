import { readdirSync } from 'node:fs';
import type { BuildOptions } from 'esbuild';

/** Split into chunks, so that each subcommand loads only the libraries that it uses. */
export const commandBundle: BuildOptions = {
  entryPoints: { cli: 'cli/main.ts' },
  outdir: 'dist',
  chunkNames: 'cli/[name]-[hash]',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  packages: 'external',
  logLevel: 'warning',
};

/** Every file at the top of `sandbox/browser` is an entry. */
export const sandboxBundle: BuildOptions = {
  entryPoints: readdirSync('sandbox/browser')
    .filter((name) => /(?<!\.test|\.d)\.ts$/.test(name))
    .map((name) => `sandbox/browser/${name}`),
  outdir: 'dist/sandbox',
  bundle: true,
  format: 'esm',
  target: 'es2022',
  logLevel: 'warning',
};
