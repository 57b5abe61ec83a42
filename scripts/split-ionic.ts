import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseSync, Visitor, type ESTree, type Plugin } from 'vite';

const ENTRY = /\/@ionic\/react\/dist\/index\.js(\?part=\w+)?$/;
const ELEMENTS = /\/(@ionic\/core|ionicons)\/components\//;
const SHARED = 'shared';
/** The split reads the package's own code, so each new version needs the browser tests run on it. */
const TRIED_VERSIONS = ['9.0.4'];

type Statement = ESTree.Program['body'][number];

function declaredBy(statement: Statement): string | undefined {
  const declaration =
    statement.type === 'VariableDeclaration' ? statement.declarations[0] : statement;
  return declaration && 'id' in declaration && declaration.id?.type === 'Identifier'
    ? declaration.id.name
    : undefined;
}

function namesIn(program: ESTree.Program, statement: Statement): Set<string> {
  const names = new Set<string>();
  new Visitor({ Identifier: ({ name }) => void names.add(name) }).visit({
    ...program,
    body: [statement],
  });
  return names;
}

/** The module's code by part. The part named '' is what remains at its own address. */
export function splitIntoParts(path: string): Map<string, string> {
  const manifest = readFileSync(join(path, '../../package.json'), 'utf8');
  const { version } = JSON.parse(manifest) as { version: string };
  if (!TRIED_VERSIONS.includes(version)) {
    throw new Error(
      `Splitting @ionic/react ${version} has not been tried. Add it to TRIED_VERSIONS in scripts/split-ionic.ts, then run npm test.`,
    );
  }
  const code = readFileSync(path, 'utf8');
  const { program } = parseSync(path, code);
  const text = (statements: Statement[]) =>
    statements.map(({ start, end }) => code.slice(start, end)).join('\n');

  const imports = program.body.filter((node) => node.type === 'ImportDeclaration');
  const exports = program.body.filter((node) => node.type === 'ExportNamedDeclaration');
  const body = program.body
    .filter(({ type }) => type !== 'ImportDeclaration' && type !== 'ExportNamedDeclaration')
    .map((node) => ({ node, name: declaredBy(node), uses: namesIn(program, node) }));

  // Last first, so that what only one part uses can follow it there.
  const partOf = new Map<(typeof body)[number], string>();
  let following = SHARED;
  for (const own of body.toReversed()) {
    const users = body.filter((other) => other !== own && other.uses.has(own.name ?? ''));
    const [part = own.name, ...others] = new Set(users.map((user) => partOf.get(user) ?? SHARED));
    // A bare statement belongs to what follows it. One defines a dummy <ion-tabs> if it runs early.
    if (part) following = others.length === 0 ? part : SHARED;
    partOf.set(own, following);
  }

  const members = (part: string) => body.filter((own) => partOf.get(own) === part);
  const names = (part: string) =>
    `{ ${members(part)
      .flatMap(({ name }) => name ?? [])
      .join(', ')} }`;
  const importOf = (part: string) =>
    `import ${names(part)} from ${JSON.stringify(`${path}?part=${part}`)};`;
  function codeOf(part: string): string {
    const own = members(part);
    const needed = imports.filter(({ specifiers }) =>
      specifiers.some(({ local }) => own.some(({ uses }) => uses.has(local.name))),
    );
    const statements = text([...needed, ...own.map(({ node }) => node)]);
    return `${part === SHARED ? '' : importOf(SHARED)}\n${statements}\nexport ${names(part)};`;
  }

  const parts = [...new Set(partOf.values())];
  return new Map([
    ['', [...parts.map(importOf), text(exports)].join('\n')],
    ...parts.map((part) => [part, codeOf(part)] as const),
  ]);
}

/**
 * `@ionic/react` is one module, and a bundler puts a module in one chunk, so every component that
 * any screen uses would load with the first. This gives each component a module of its own, which
 * then follows the screens that import it.
 */
export function splitIonic(): Plugin {
  let parts: Map<string, string> | undefined;
  return {
    name: 'split-ionic',
    apply: 'build',
    enforce: 'pre',
    load: {
      filter: { id: ENTRY },
      handler(id) {
        const [path = '', part = ''] = id.split('?part=');
        parts ??= splitIntoParts(path);
        return { code: parts.get(part) ?? '', moduleSideEffects: false };
      },
    },
    // An element is defined when its component asks for that, not by being imported.
    transform: { filter: { id: ELEMENTS }, handler: () => ({ moduleSideEffects: false }) },
  };
}
