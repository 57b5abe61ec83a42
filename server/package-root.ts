import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const require = createRequire(import.meta.url);
// The package refers to itself by name, which holds from the sources and from the bundle alike.
const manifest = require.resolve('pay-per-use-vehicle/package.json');
const root = dirname(manifest);

export const packageVersion = (require(manifest) as { version: string }).version;

/** The path of a file that ships with the package. */
export function packagePath(...segments: string[]): string {
  return join(root, ...segments);
}
