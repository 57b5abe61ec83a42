import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

// The package refers to itself by name, which holds from the sources and from the bundle alike.
const root = dirname(createRequire(import.meta.url).resolve('pay-per-use-vehicle/package.json'));

/** The path of a file that ships with the package. */
export function packagePath(...segments: string[]): string {
  return join(root, ...segments);
}
